import { selectLanguage } from '@/i18n/i18n';
import { de } from '@/i18n/locales/de';
import { en } from '@/i18n/locales/en';
import { fr } from '@/i18n/locales/fr';

import { findUsedTranslationKeys } from '../support/translation-usage';

function listMessages(resource, prefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(resource) {
  return Object.fromEntries(
    listMessages(resource).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

test.each(Object.entries({ de, fr }))(
  '%s has the keys and placeholders of en',
  (_name, resource) => {
    expect(getPlaceholdersByKey(resource)).toEqual(getPlaceholdersByKey(en));
  },
);

describe('the source', () => {
  const definedKeys = listMessages(en).map(([key]) => key.replace(/_(one|other)$/, ''));
  let usedKeys;

  beforeAll(() => {
    usedKeys = findUsedTranslationKeys();
  });

  test('uses no key that is missing', () => {
    expect([...usedKeys].filter((key) => !definedKeys.includes(key))).toEqual([]);
  });

  test('uses every key', () => {
    expect(definedKeys.filter((key) => !usedKeys.has(key))).toEqual([]);
  });
});

test.each([
  [['it', 'fr', 'de'], 'fr'],
  [['ja'], 'en'],
])('a device that prefers %j gets %s', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expected);
});
