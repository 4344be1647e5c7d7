import type { RequestCode } from '@gingham/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { createValidationError } from '../http/api-error.ts';
import type { Address } from '../messaging/messages.service.ts';

export function parseAddress({ email, phone = '' }: RequestCode): Address {
  if (email !== undefined) return { kind: 'email', value: email };

  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber?.isPossible()) {
    throw createValidationError({ phone: 'has an unknown country code or the wrong length' });
  }
  return { kind: 'phone', value: phoneNumber.number };
}
