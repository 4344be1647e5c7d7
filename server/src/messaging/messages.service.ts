import { type Language, LIMITS, type SpotType } from '@gingham/contract';
import { Injectable } from '@nestjs/common';

import { getTranslator } from '../i18n/translator.ts';
import { MailSender } from './mail-sender.ts';
import { SmsSender } from './sms-sender.ts';

/** A normalised email address or E.164 phone number. */
export interface Address {
  kind: 'email' | 'phone';
  value: string;
}

export type CodePurpose = 'signIn' | 'deleteAccount';

interface CodeMessage {
  address: Address;
  purpose: CodePurpose;
  code: string;
  language: Language;
}

interface SpotHiddenMessage {
  email: string;
  language: Language;
  spot: { name: string | null; type: SpotType };
}

@Injectable()
export class MessagesService {
  constructor(
    private readonly mailSender: MailSender,
    private readonly smsSender: SmsSender,
  ) {}

  get canSendSms(): boolean {
    return this.smsSender.isConfigured;
  }

  async sendCode({ address, purpose, code, language }: CodeMessage): Promise<void> {
    const t = getTranslator(language);
    const summary = t(`mail.${purpose}.subject`, { code });
    if (address.kind === 'phone') {
      await this.smsSender.sendSms({ to: address.value, text: summary });
      return;
    }
    const expiry = t('mail.codeExpiry', { minutes: LIMITS.signInCodeLifetimeMinutes });
    await this.mailSender.sendMail({
      to: address.value,
      subject: summary,
      text: `${summary}\n\n${expiry}`,
    });
  }

  async sendSpotHiddenNotice({ email, language, spot }: SpotHiddenMessage): Promise<void> {
    const t = getTranslator(language);
    await this.mailSender.sendMail({
      to: email,
      subject: t('mail.spotHidden.subject'),
      text: t('mail.spotHidden.body', { title: spot.name ?? spot.type }),
    });
  }
}
