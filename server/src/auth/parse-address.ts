import { domainToUnicode } from 'node:url';

import type { RequestCode } from '@gingham/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { createValidationError } from '../http/api-error.ts';
import type { Address } from '../messaging/messages.service.ts';

/** Browsers submit münchen.example as xn--mnchen-3ya.example, and both must name one account. */
export function parseEmailAddress(email: string): Address {
  const [localPart, typedDomain = ''] = email.split('@');
  const domain = domainToUnicode(typedDomain);
  if (domain === '') throw createValidationError({ email: 'has an invalid domain' });
  return { kind: 'email', value: `${localPart}@${domain}` };
}

function parsePhoneAddress(phone: string): Address {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber?.isPossible()) {
    throw createValidationError({ phone: 'has an unknown country code or the wrong length' });
  }
  return { kind: 'phone', value: phoneNumber.number };
}

export function parseAddress({ email, phone = '' }: RequestCode): Address {
  return email === undefined ? parsePhoneAddress(phone) : parseEmailAddress(email);
}
