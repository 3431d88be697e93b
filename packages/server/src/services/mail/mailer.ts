import { createTransport } from 'nodemailer';

// Below the phone's 15 s request timeout, so that sign-in reports a mail failure as such.
const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text. No message has an HTML part, so user input is never interpreted as markup. */
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `message`. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // The object form keeps nodemailer from parsing `to` as an address list.
      await transport.sendMail({
        from: fromAddress,
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
