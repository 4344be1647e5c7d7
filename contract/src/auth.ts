import { z } from 'zod';

import { existingPasswordSchema, userSchema } from './account.ts';
import { LIMITS } from './limits.ts';

/**
 * Contact and mail apps wrap copied text in invisible direction marks (category Cf), and East Asian
 * keyboards type full-width forms of ASCII characters.
 */
function normalizeIdentifier(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

// Zod's default pattern rejects "r&d" and non-ASCII domains, and its others accept "ada@example".
/** An RFC 5322 dot-atom. A non-ASCII local part needs SMTPUTF8, which many mail servers lack. */
const LOCAL_PART_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const DOMAIN_PATTERN = /^([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

function isEmailAddress(text: string): boolean {
  const [localPart = '', domain = '', ...extraParts] = text.split('@');
  return (
    extraParts.length === 0 && LOCAL_PART_PATTERN.test(localPart) && DOMAIN_PATTERN.test(domain)
  );
}

/** Checks the form only. The server converts a Punycode domain to Unicode. */
export const emailSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength)
  .refine(isEmailAddress, 'must be an email address')
  .meta({ format: 'idn-email' });

/** Checks the form only. The server checks the numbering plan and converts to E.164. */
export const phoneSchema = z
  .string()
  .max(LIMITS.phoneLength)
  .overwrite(normalizeIdentifier)
  .overwrite((phone) => phone.replace(/[\s./()\p{Pd}]/gu, '').replace(/^00/, '+'))
  .regex(/^\+\d{6,16}$/, 'must be a phone number with its country code, such as +14155550123');

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .overwrite((code) => code.replace(/[\s\p{Pd}]/gu, ''))
  .regex(
    new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`),
    `must be ${LIMITS.signInCodeLength} digits`,
  );

const addressShape = { email: emailSchema.optional(), phone: phoneSchema.optional() };
const ONE_ADDRESS_MESSAGE = 'exactly one of email and phone is required';

function hasOneAddress({ email, phone }: { email?: string; phone?: string }): boolean {
  return (email === undefined) !== (phone === undefined);
}

export const requestCodeSchema = z
  .strictObject(addressShape)
  .refine(hasOneAddress, ONE_ADDRESS_MESSAGE);
export type RequestCode = z.output<typeof requestCodeSchema>;

export const verifyCodeSchema = z
  .strictObject({ ...addressShape, code: signInCodeSchema })
  .refine(hasOneAddress, ONE_ADDRESS_MESSAGE);
export type VerifyCode = z.output<typeof verifyCodeSchema>;

export const loginSchema = z.strictObject({ email: emailSchema, password: existingPasswordSchema });
export type Login = z.output<typeof loginSchema>;

export const signInResultSchema = z.object({
  token: z.string(),
  user: userSchema,
  isNew: z.boolean(),
});
export type SignInResult = z.output<typeof signInResultSchema>;

export const authMethodsSchema = z.object({ sms: z.boolean() });
export type AuthMethods = z.output<typeof authMethodsSchema>;
