import { dictionary } from '@zxcvbn-ts/language-common';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

const CHARACTER_SEQUENCES = [
  '01234567890123456789',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
];

/** A unit of up to eight characters, repeated: "aaaaaaaaaaaa" or "passwordpassword". */
const REPETITION_PATTERN = /^(.{1,8})\1+$/su;

/** The digits and punctuation that pad a short password: "iloveyou2024!". */
const PADDING_PATTERN = /\P{L}{1,6}$/u;

/** Few listed passwords reach the minimum length, so the usual ways to lengthen one count too. */
export function isCommonPassword(password: string): boolean {
  const lowerCasePassword = password.toLowerCase();
  return (
    COMMON_PASSWORDS.has(lowerCasePassword) ||
    COMMON_PASSWORDS.has(lowerCasePassword.replace(PADDING_PATTERN, '')) ||
    REPETITION_PATTERN.test(lowerCasePassword) ||
    CHARACTER_SEQUENCES.some((sequence) => sequence.includes(lowerCasePassword))
  );
}
