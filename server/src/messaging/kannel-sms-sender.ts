import { Inject, Injectable } from '@nestjs/common';

import { SETTINGS, type Settings } from '../settings/settings.ts';
import type { Sms, SmsSender } from './sms-sender.ts';

/** Matches a character that the Latin part of the GSM 03.38 alphabet lacks. */
const NON_GSM_CHARACTER = /[^\n -_a-~¡£¤¥§¿ÄÅÆÇÉÑÖØÜßàäåæèéìñòöøùü€]/;
const UCS2_CODING = '2';

/** Calls Kannel's `sendsms` interface. SMS_GATEWAY_URL carries `username`, `password` and `from`. */
@Injectable()
export class KannelSmsSender implements SmsSender {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  get isConfigured(): boolean {
    return this.settings.SMS_GATEWAY_URL !== undefined;
  }

  async sendSms({ to, text }: Sms): Promise<void> {
    const { SMS_GATEWAY_URL, DELIVERY_TIMEOUT_MS } = this.settings;
    if (SMS_GATEWAY_URL === undefined) throw new Error('SMS_GATEWAY_URL is not set');

    const url = new URL(SMS_GATEWAY_URL);
    url.searchParams.set('to', to);
    url.searchParams.set('text', text);
    url.searchParams.set('charset', 'UTF-8');
    // Kannel's default coding replaces such a character with "?". UCS-2 fits less into a message.
    if (NON_GSM_CHARACTER.test(text)) url.searchParams.set('coding', UCS2_CODING);
    const response = await fetch(url, { signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS) });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway responded with status ${response.status}`);
  }
}
