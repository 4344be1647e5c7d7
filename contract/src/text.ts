import { z } from 'zod';

// Control characters other than tab and line feed. Under the `u` flag the surrogate range
// matches unpaired surrogates only, which UTF-8 cannot encode.
const UNSTORABLE_CHARACTER = /[\u0000-\u0008\u000B-\u001F\u007F\uD800-\uDFFF]/u;

// Category Cf holds the invisible format characters, such as the zero-width space.
const BLANK_TEXT = /^[\s\p{Cf}]*$/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Composes accents, converts line endings to LF and trims. Invisible text becomes empty. */
export function normalizeText(text: string): string {
  if (BLANK_TEXT.test(text)) return '';
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Like `normalizeText`, and collapses each run of whitespace into one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

interface TextRules {
  minLength?: number;
  maxLength: number;
  normalize: (text: string) => string;
}

export function createTextSchema({ minLength = 0, maxLength, normalize }: TextRules): z.ZodString {
  return z
    .string()
    .overwrite(normalize)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'must not contain control characters or unpaired surrogates',
    )
    .refine(
      (text) => countCodePoints(text) >= minLength,
      `must have at least ${minLength} characters`,
    )
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `must have at most ${maxLength} characters`,
    )
    .meta({ minLength, maxLength });
}

/** Text that may be absent: a blank string parses to null. */
export function createNullableTextSchema(
  rules: TextRules,
): z.ZodType<string | null, string | null> {
  return createTextSchema(rules)
    .nullable()
    .overwrite((text) => (text === '' ? null : text));
}
