import { type Language, LIMITS, type SpotType } from '@gingham/contract';
import { Inject, Injectable } from '@nestjs/common';

import { getTranslator } from '../i18n/translator.ts';
import { resolveServerPath } from '../server-root.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { renderTemplate, type TemplateName } from '../templates/render-template.ts';
import { type Mail, MailSender } from './mail-sender.ts';
import { SmsSender } from './sms-sender.ts';

/** Embedded, because mail clients often block remote images. */
const LOGO_ATTACHMENT = { cid: 'logo@gingham', path: resolveServerPath('public/logo.png') };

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
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  get canSendSms(): boolean {
    return this.smsSender.isConfigured;
  }

  async sendCode({ address, purpose, code, language }: CodeMessage): Promise<void> {
    const t = getTranslator(language);
    const { subject, title, instruction } = t(`mail.${purpose}`, { returnObjects: true, code });
    const warning = t('mail.codeWarning');
    if (address.kind === 'phone') {
      // The code is the only number in the text, so that autofill cannot pick another.
      await this.smsSender.sendSms({ to: address.value, text: `${subject}. ${warning}` });
      return;
    }
    const note = `${warning} ${t('mail.codeExpiry', { minutes: LIMITS.signInCodeLifetimeMinutes })}`;
    await this.mailSender.sendMail({
      to: address.value,
      subject,
      text: [instruction, code, note].join('\n\n'),
      ...this.renderHtmlPart('codeMail', language, { title, instruction, code, note }),
    });
  }

  async sendSpotHiddenNotice({ email, language, spot }: SpotHiddenMessage): Promise<void> {
    const t = getTranslator(language);
    const { subject, body, instruction } = t('mail.spotHidden', { returnObjects: true });
    const typeLabel = t(`spotTypes.${spot.type}`);
    const spotLabel = spot.name ? `${spot.name} (${typeLabel})` : typeLabel;
    await this.mailSender.sendMail({
      to: email,
      subject,
      text: [body, spotLabel, instruction].join('\n\n'),
      ...this.renderHtmlPart('spotHiddenMail', language, {
        title: subject,
        body,
        spotLabel,
        note: instruction,
      }),
    });
  }

  private renderHtmlPart(
    template: TemplateName,
    language: Language,
    content: object,
  ): Pick<Mail, 'html' | 'attachments'> {
    const html = renderTemplate(template, {
      ...content,
      language,
      logoCid: LOGO_ATTACHMENT.cid,
      contactEmail: this.settings.CONTACT_EMAIL,
    });
    return { html, attachments: [LOGO_ATTACHMENT] };
  }
}
