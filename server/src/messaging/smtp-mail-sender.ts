import { Inject, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';

import { SETTINGS, type Settings } from '../settings/settings.ts';
import type { Mail, MailSender } from './mail-sender.ts';

@Injectable()
export class SmtpMailSender implements MailSender {
  private readonly transport: Transporter;

  constructor(@Inject(SETTINGS) { SMTP_URL, MAIL_FROM, DELIVERY_TIMEOUT_MS }: Settings) {
    this.transport = createTransport(
      {
        url: SMTP_URL,
        dnsTimeout: DELIVERY_TIMEOUT_MS,
        connectionTimeout: DELIVERY_TIMEOUT_MS,
        greetingTimeout: DELIVERY_TIMEOUT_MS,
        socketTimeout: DELIVERY_TIMEOUT_MS,
      },
      { from: MAIL_FROM },
    );
  }

  async sendMail(mail: Mail): Promise<void> {
    await this.transport.sendMail(mail);
  }
}
