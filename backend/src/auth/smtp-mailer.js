import nodemailer from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from './sign-in-codes.service.js';

const SMTP_TIMEOUT_MS = 10_000;

/** Returns the mailer adapter that sends sign-in codes through `SMTP_URL`. */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from: MAIL_FROM,
        to: email,
        subject: 'Your Kinora sign-in code',
        text: [
          `Your Kinora sign-in code is ${code}.`,
          `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
          "If you didn't ask for it, you can ignore this email.",
        ].join('\n\n'),
      });
    },
  };
}
