import { Module } from '@nestjs/common';

import { KannelSmsSender } from './kannel-sms-sender.ts';
import { MailSender } from './mail-sender.ts';
import { MessagesService } from './messages.service.ts';
import { SmsSender } from './sms-sender.ts';
import { SmtpMailSender } from './smtp-mail-sender.ts';

@Module({
  providers: [
    { provide: MailSender, useClass: SmtpMailSender },
    { provide: SmsSender, useClass: KannelSmsSender },
    MessagesService,
  ],
  exports: [MessagesService],
})
export class MessagingModule {}
