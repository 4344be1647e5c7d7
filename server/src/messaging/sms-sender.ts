export interface Sms {
  /** E.164 */
  to: string;
  text: string;
}

export abstract class SmsSender {
  abstract readonly isConfigured: boolean;
  abstract sendSms(sms: Sms): Promise<void>;
}
