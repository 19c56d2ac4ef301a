import { appendFile, mkdir } from "node:fs/promises";
import { dirname } from "node:path";

import type { Mailer } from "../../backend/src/mail/Mailer";

/** Prints each message, and appends it to `outputPath` as a line of JSON for tests to read. */
export function createDevMailer(outputPath: string): Mailer {
  return {
    async sendMail(message) {
      console.log(`Mail to ${message.to}: ${message.subject}\n${message.text}`);
      await mkdir(dirname(outputPath), { recursive: true });
      await appendFile(outputPath, `${JSON.stringify(message)}\n`);
    },
  };
}
