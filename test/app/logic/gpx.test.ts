import { IMPORT_ACCOUNT_ID } from '@gingham/contract';
import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { i18n } from '@/i18n/i18n';
import { buildGpx } from '@/utils/gpx';

import { buildSpot } from '../support/builders';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (name) => name === 'wpt',
});

function exportAndParse(...spots) {
  const xml = buildGpx(spots, 'https://gingham.example.com', i18n.t);
  expect(XMLValidator.validate(xml)).toBe(true);
  return parser.parse(xml).gpx;
}

test('a spot becomes a waypoint that links to its page', () => {
  const spot = buildSpot({ name: 'Café 🌳', description: 'Line 1\nLine 2', type: 'table' });
  expect(exportAndParse(spot).wpt).toEqual([
    {
      lat: '48.1370000',
      lon: '11.5750000',
      name: 'Café 🌳',
      desc: 'Line 1\nLine 2',
      link: { href: `https://gingham.example.com/s/${spot.id}` },
      type: 'Picnic table',
    },
  ]);
});

test('a spot without a name is named after its type', () => {
  expect(exportAndParse(buildSpot({ type: 'fountain' })).wpt[0].name).toBe('Drinking fountain');
});

test('markup in a name or a description stays text', () => {
  const fragments = [
    '</title><script>',
    '</name>',
    '<![CDATA[',
    ']]>',
    '<!--',
    '&amp;',
    '&',
    '"',
    '$&',
  ];
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...fragments), minLength: 1 }), (text) => {
      const { wpt } = exportAndParse(buildSpot({ name: text, description: text }));
      expect(wpt).toMatchObject([{ name: text, desc: text }]);
    }),
    { examples: [['</title><script>']] },
  );
});

test('code points that XML cannot represent are dropped', () => {
  expect(exportAndParse(buildSpot({ name: 'A\uFFFEB\uFFFF' })).wpt[0].name).toBe('AB');
});

test.each([
  [180, '-180.0000000'],
  [179.99999999, '-180.0000000'],
  [1e-7, '0.0000001'],
])('longitude %d is written as %s, as the GPX schema requires', (lng, expected) => {
  expect(exportAndParse(buildSpot({ lng })).wpt[0].lon).toBe(expected);
});

test('OpenStreetMap is credited in the file and on each imported spot', () => {
  const credit = '© OpenStreetMap contributors';
  const { metadata, wpt } = exportAndParse(buildSpot(), buildSpot({ ownerId: IMPORT_ACCOUNT_ID }));
  expect(metadata.copyright).toEqual({
    author: credit,
    license: 'https://www.openstreetmap.org/copyright',
  });
  expect(wpt.map(({ src }) => src)).toEqual([undefined, credit]);
});

test('a file without imported spots has no credit', () => {
  expect(exportAndParse(buildSpot()).metadata).toBeUndefined();
});
