import { createTransport } from "nodemailer";

import type { Mailer } from "./Mailer";

interface SmtpSettings {
  smtpUrl: string;
  fromAddress: string;
}

/** `getSettings` runs per message, because a secret has no value while the module loads. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail({ to, ...content }) {
      const { smtpUrl, fromAddress } = getSettings();
      // As a string, `to` would be parsed as a list of recipients.
      const recipient = { name: "", address: to };
      await createTransport(smtpUrl).sendMail({ ...content, from: fromAddress, to: recipient });
    },
  };
}
