import { createTransport } from 'nodemailer';

// Shorter than the app's 10-second timeout, so that the user learns that delivery failed.
const SMTP_TIMEOUT_MS = 8_000;

export type Mail = { to: string; subject: string; text: string };

export type Mailer = {
  /** Rejects unless the SMTP server accepted the mail. */
  sendMail: (mail: Mail) => Promise<void>;
};

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
