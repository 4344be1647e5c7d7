import { expect, test } from 'vitest';

import { de } from '../../../server/src/i18n/locales/de.ts';
import { en } from '../../../server/src/i18n/locales/en.ts';
import { fr } from '../../../server/src/i18n/locales/fr.ts';

/** Replaces each text in a translation tree with the list of its placeholders. */
function extractPlaceholders(node: object | string) {
  if (typeof node === 'string') return (node.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

test.each([
  ['German', de],
  ['French', fr],
])('%s has the keys, paragraphs and placeholders of English', (_name, translation) => {
  expect(extractPlaceholders(translation)).toEqual(extractPlaceholders(en));
});
