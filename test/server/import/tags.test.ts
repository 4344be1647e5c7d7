import { LIMITS, spotFieldsSchema } from '@gingham/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { classifyTags } from '../../../server/src/import/classify-tags.ts';
import { cleanName } from '../../../server/src/import/clean-name.ts';

const classifyTagText = (text: string) =>
  classifyTags(Object.fromEntries(text.split(' ').map((tag) => tag.split('='))));

describe('classifyTags', () => {
  test.each([
    ['amenity=bench', 'bench'],
    ['amenity=toilets', 'toilet'],
    ['amenity=waste_basket', 'bin'],
    ['amenity=drinking_water', 'fountain'],
    ['tourism=viewpoint', 'viewpoint'],
    ['leisure=picnic_table', 'table'],
    ['tourism=picnic_site picnic_table=yes', 'table'],
    ['tourism=picnic_site', undefined],
    ['amenity=fountain', undefined],
    ['amenity=toilets leisure=picnic_table', 'toilet'],
    ['amenity=drinking_water leisure=picnic_table', 'fountain'],
    ['tourism=viewpoint leisure=picnic_table', 'table'],
    ['amenity=bench tourism=viewpoint', 'viewpoint'],
    ['amenity=drinking_water drinking_water=no tourism=viewpoint', 'viewpoint'],
  ])('gives %s the type %s', (tagText, expectedType) => {
    expect(classifyTagText(tagText).spot?.type).toBe(expectedType);
  });

  test.each(['yes', 'public', 'permissive', 'designated'])('accepts access=%s', (access) => {
    expect(classifyTags({ amenity: 'bench', access }).spot.type).toBe('bench');
  });

  test.each(['private', 'no', 'customers', 'unknown'])('skips access=%s', (access) => {
    expect(classifyTags({ amenity: 'bench', access })).toEqual({ skipReason: 'notPublic' });
  });

  test('skips a tap marked undrinkable', () => {
    expect(classifyTagText('amenity=drinking_water drinking_water=no')).toEqual({
      skipReason: 'notDrinkable',
    });
  });

  test.each([
    [
      'amenity=bench',
      { wheelchairAccessible: false, covered: false, niceView: false, backrest: null },
    ],
    ['amenity=bench wheelchair=yes', { wheelchairAccessible: true }],
    ['amenity=bench wheelchair=designated', { wheelchairAccessible: true }],
    ['amenity=bench wheelchair=limited', { wheelchairAccessible: false }],
    ['amenity=bench covered=yes', { covered: true }],
    ['amenity=bench shelter=yes', { covered: true }],
    ['tourism=viewpoint', { niceView: true }],
    ['amenity=bench backrest=no', { backrest: false }],
    ['amenity=bench backrest=yes fee=yes', { backrest: true, fee: null }],
    ['amenity=toilets fee=no changing_table=yes', { fee: false, changingTable: true }],
    ['amenity=toilets fee=0.50€ changing_table=limited', { fee: null, changingTable: null }],
  ])('maps %s to %o', (tagText, expectedFields) => {
    expect(classifyTagText(tagText).spot).toMatchObject(expectedFields);
  });

  test.each(['park', 'garden', 'nature_reserve'])(
    'takes a named leisure=%s as a park',
    (leisure) => {
      expect(classifyTags({ leisure, name: 'Oak Green' }).parkName).toBe('Oak Green');
    },
  );

  test.each(['leisure=park', 'leisure=garden name=Mine access=private', 'leisure=pitch name=Oval'])(
    'does not take %s as a park',
    (tagText) => {
      expect(classifyTagText(tagText).parkName).toBeFalsy();
    },
  );
});

describe('cleanName', () => {
  test.each([
    ['collapses whitespace and control characters', ' Old\u0000 \r\noak ', 'Old oak'],
    ['composes accents', 'Cafe\u0301', 'Café'],
    ['treats a blank name as none', ' \t', null],
    ['keeps a name of the maximum length', '0123456789', '0123456789'],
    ['shortens a longer name', '0123456789A', '012345678…'],
    ['does not cut inside a grapheme', '01234567🇫🇷🇫🇷', '01234567…'],
  ])('%s', (_behaviour, tagValue, expectedName) => {
    expect(cleanName(tagValue, 10)).toBe(expectedName);
  });

  test('always returns a name that the contract accepts unchanged', () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom(' ', '\n', '\u0000', '\uD800', '\u0301', '\u200B', 'e'),
    );
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (tagValue) => {
        const name = cleanName(tagValue, LIMITS.spotNameLength);
        expect(spotFieldsSchema.shape.name.parse(name)).toBe(name);
      }),
    );
  });
});
