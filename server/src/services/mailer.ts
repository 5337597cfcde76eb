import { createTransport } from 'nodemailer';

import type { Config } from '../config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport(config.SMTP_URL);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.MAIL_FROM });
    },
  };
}
