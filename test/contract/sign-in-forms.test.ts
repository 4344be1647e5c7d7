import { emailSchema, phoneSchema, requestCodeSchema, signInCodeSchema } from '@gingham/contract';
import { describe, expect, test } from 'vitest';

describe('email', () => {
  test.each([' Ada@Example.COM\n', '\u202Aada@example.com\u202C', 'ａｄａ＠example.com'])(
    '%j is read as ada@example.com',
    (email) => {
      expect(emailSchema.parse(email)).toBe('ada@example.com');
    },
  );

  test.each([
    'ada.l+picnic@mail.example.com',
    "o'neil@example.com",
    'r&d@example.com',
    'ada=l/x@example.com',
    'ada@münchen.example',
    'ada@उदाहरण.example',
    'ada@example.xn--zckzah',
  ])('%s is kept', (email) => {
    expect(emailSchema.parse(email)).toBe(email);
  });

  test.each([
    '',
    'ada',
    'ada@example',
    'ada@example..com',
    'ada@192.0.2.10',
    'ada..l@example.com',
    '.ada@example.com',
    '<ada@example.com>',
    'bob,ada@example.com',
    'ada@example.com@example.org',
    'ada l@example.com',
    'ada@example.com,bob@example.com',
    'ada@example.com\r\nBcc: bob@example.com',
  ])('%j is refused', (email) => {
    expect(() => emailSchema.parse(email)).toThrow('must be an email address');
  });

  test('more than 254 characters are refused', () => {
    expect(() => emailSchema.parse(`${'a'.repeat(243)}@example.com`)).toThrow('254');
  });
});

describe('phone', () => {
  test.each([
    '+1 (415) 555-0123',
    '001 415.555.0123',
    '\u202A+1\u00A0415\u2011555\u20110123\u202C',
    '＋１４１５５５５０１２３',
  ])('%j is read as +14155550123', (phone) => {
    expect(phoneSchema.parse(phone)).toBe('+14155550123');
  });

  test.each(['415 555 0123', '+1415', '+1 415 CALL NOW', '+14155550123 +14155550124'])(
    '%j is refused',
    (phone) => {
      expect(() => phoneSchema.parse(phone)).toThrow('with its country code');
    },
  );
});

describe('code', () => {
  test.each(['012345', ' 012 345\n', '012-345', '\u200E012345', '０１２３４５'])(
    '%j is read as 012345',
    (code) => {
      expect(signInCodeSchema.parse(code)).toBe('012345');
    },
  );

  test.each(['12345', '1234567', '12345a'])('%j is refused', (code) => {
    expect(() => signInCodeSchema.parse(code)).toThrow('must be 6 digits');
  });
});

test.each([{}, { email: 'ada@example.com', phone: '+14155550123' }])(
  'a code request for %j is refused',
  (request) => {
    expect(() => requestCodeSchema.parse(request)).toThrow('exactly one of email and phone');
  },
);
