import { emailSchema } from "@paytide/shared";
import { createTransport } from "nodemailer";

import type { Mailer } from "./Mailer";

interface SmtpSettings {
  smtpUrl: string;
  fromAddress: string;
}

/** `getSettings` runs per message, because a secret has no value while the module loads. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail({ to, replyTo, ...content }) {
      const { smtpUrl, fromAddress } = getSettings();
      await createTransport(smtpUrl).sendMail({
        ...content,
        from: fromAddress,
        // Nodemailer would parse any other text as a list of addresses.
        to: emailSchema.parse(to),
        replyTo: emailSchema.optional().parse(replyTo),
      });
    },
  };
}
