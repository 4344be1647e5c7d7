import {
  countCodePoints,
  createReportSchema,
  normalizeLine,
  normalizeText,
  setPasswordSchema,
  spotFieldsSchema,
  updateUserSchema,
} from '@gingham/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const { name: nameSchema, description: descriptionSchema } = spotFieldsSchema.shape;
const { comment: commentSchema } = createReportSchema.shape;
const { displayName: displayNameSchema } = updateUserSchema.shape;
const { password: passwordSchema } = setPasswordSchema.shape;

describe('normalisation', () => {
  test.each([
    ['trims surrounding whitespace', '\u00A0 Oak bench\t\n', 'Oak bench'],
    ['composes accents', 'Cafe\u0301', 'Caf\u00E9'],
    ['converts CRLF and CR to LF', 'one\r\ntwo\rthree', 'one\ntwo\nthree'],
    ['keeps blank lines between paragraphs', 'one\n\ntwo', 'one\n\ntwo'],
  ])('normalizeText %s', (_description, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  test('normalizeLine collapses line breaks and runs of spaces', () => {
    expect(normalizeLine('Oak \r\n\t bench')).toBe('Oak bench');
  });

  test.each([normalizeText, normalizeLine])('%o is idempotent', (normalize) => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(normalize(normalize(text))).toBe(normalize(text));
      }),
    );
  });

  test.each(['👨‍👩‍👧 picnic', '木陰のベンチ', 'نیمکت‌ها', 'बेंच', '</title><script>'])(
    'the name %s is kept as written',
    (name) => {
      expect(nameSchema.parse(name)).toBe(name);
    },
  );

  test.each(['', '  ', '\r\n', '\u200B', ' \u200E\uFEFF '])('the blank text %j is null', (text) => {
    expect(descriptionSchema.parse(text)).toBeNull();
  });

  test.each(['a\u0000b', 'a\u001Bb', 'a\uD83Eb'])('the text %j is refused', (text) => {
    expect(() => descriptionSchema.parse(text)).toThrow('must not contain control characters');
  });

  test('a display name of invisible characters is too short', () => {
    expect(() => displayNameSchema.parse('\u200B\u200B\u200B')).toThrow('at least 2 characters');
  });

  test('a password keeps its surrounding spaces', () => {
    expect(passwordSchema.parse(' lemonade in june ')).toBe(' lemonade in june ');
  });
});

describe('length', () => {
  test.each([
    ['abc', 3],
    ['🧺', 1],
    ['👨‍👩‍👧', 5],
  ])('%s has %i code points', (text, expectedCount) => {
    expect(countCodePoints(text)).toBe(expectedCount);
  });

  describe.each([
    ['name', 60, nameSchema],
    ['description', 500, descriptionSchema],
    ['comment', 300, commentSchema],
    ['displayName', 30, displayNameSchema],
    ['password', 128, passwordSchema],
  ])('%s', (_field, maxLength, schema) => {
    test(`accepts ${maxLength} code points outside the Basic Multilingual Plane`, () => {
      expect(schema.parse('🧺'.repeat(maxLength))).toBe('🧺'.repeat(maxLength));
    });

    test(`refuses ${maxLength + 1} code points`, () => {
      expect(() => schema.parse('a'.repeat(maxLength + 1))).toThrow(`at most ${maxLength}`);
    });
  });

  test('length is measured after normalisation', () => {
    expect(nameSchema.parse(` ${'e\u0301'.repeat(60)} `)).toBe('\u00E9'.repeat(60));
  });

  test('a minimum length also counts code points', () => {
    expect(() => displayNameSchema.parse('🧺')).toThrow('at least 2 characters');
  });
});
