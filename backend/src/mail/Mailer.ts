export interface MailMessage {
  /** One address. */
  to: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
}

export interface Mailer {
  /** Rejects when an address is invalid, or the mail server does not accept `message`. */
  sendMail(message: MailMessage): Promise<void>;
}
