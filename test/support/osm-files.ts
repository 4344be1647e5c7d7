// Encoders for the two import formats. Field numbers follow osmformat.proto and fileformat.proto.
import { deflateSync } from 'node:zlib';

export interface TestElement {
  type: 'node' | 'way' | 'relation';
  id: number;
  tags?: Record<string, string>;
  lat?: number;
  lng?: number;
  /** A way's node ids, or a relation's way ids. */
  refs?: number[];
}

const BLOB_FIELDS = { raw: 1, zlib: 3, lz4: 6, zstd: 7 };
const WAY_MEMBER_TYPE = 1;

function encodeVarints(values: number[]) {
  const bytes: number[] = [];
  for (let value of values) {
    for (; value >= 128; value = Math.floor(value / 128)) bytes.push((value % 128) + 128);
    bytes.push(value);
  }
  return Buffer.from(bytes);
}

function encodeDeltas(values: number[]) {
  const deltas = values.map((value, index) => value - (values[index - 1] ?? 0));
  return encodeVarints(deltas.map((delta) => (delta < 0 ? -2 * delta - 1 : 2 * delta)));
}

function encodeField(fieldNumber: number, value: number | string | Buffer) {
  if (typeof value === 'number') return encodeVarints([fieldNumber * 8, value]);
  const bytes = Buffer.from(value);
  return Buffer.concat([encodeVarints([fieldNumber * 8 + 2, bytes.length]), bytes]);
}

/** An array value is a repeated field. */
function encodeMessage(fields: Record<number, number | string | Buffer | (string | Buffer)[]>) {
  return Buffer.concat(
    Object.entries(fields).flatMap(([fieldNumber, values]) =>
      [values].flat().map((value) => encodeField(Number(fieldNumber), value)),
    ),
  );
}

function encodeFileBlock(
  type: string,
  content: Buffer,
  compression: keyof typeof BLOB_FIELDS = 'zlib',
) {
  const data = compression === 'zlib' ? deflateSync(content) : content;
  const blob = encodeMessage({ 2: content.length, [BLOB_FIELDS[compression]]: data });
  const header = encodeMessage({ 1: type, 3: blob.length });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

/** A compression other than zlib is declared but not applied. */
export function encodePbfHeader({
  extraFeatures = [] as string[],
  compression = 'zlib' as keyof typeof BLOB_FIELDS,
} = {}) {
  const header = encodeMessage({ 4: ['OsmSchema-V0.6', 'DenseNodes', ...extraFeatures] });
  return encodeFileBlock('OSMHeader', header, compression);
}

/** Encodes elements of one type. */
export function encodePbfBlock(elements: TestElement[]) {
  const tagStrings = elements.flatMap(({ tags = {} }) => Object.entries(tags).flat());
  const strings = ['', ...new Set(tagStrings)];
  const indexByString = new Map(strings.map((text, index) => [text, index]));
  const toIndexes = (texts: string[]) => texts.map((text) => indexByString.get(text));

  const encodeNodes = () =>
    encodeMessage({
      1: encodeDeltas(elements.map(({ id }) => id)),
      8: encodeDeltas(elements.map(({ lat }) => Math.round(lat * 1e7))),
      9: encodeDeltas(elements.map(({ lng }) => Math.round(lng * 1e7))),
      10: encodeVarints(
        elements.flatMap(({ tags = {} }) => [...toIndexes(Object.entries(tags).flat()), 0]),
      ),
    });
  const getCommonFields = ({ id, tags = {} }: TestElement) => ({
    1: id,
    2: encodeVarints(toIndexes(Object.keys(tags))),
    3: encodeVarints(toIndexes(Object.values(tags))),
  });
  const encodeWay = (way: TestElement) =>
    encodeMessage({ ...getCommonFields(way), 8: encodeDeltas(way.refs) });
  const encodeRelation = (relation: TestElement) =>
    encodeMessage({
      ...getCommonFields(relation),
      8: encodeVarints(relation.refs.map(() => 0)),
      9: encodeDeltas(relation.refs),
      10: encodeVarints(relation.refs.map(() => WAY_MEMBER_TYPE)),
    });
  const getGroupFields = {
    node: () => ({ 2: encodeNodes() }),
    way: () => ({ 3: elements.map(encodeWay) }),
    relation: () => ({ 4: elements.map(encodeRelation) }),
  }[elements[0].type];

  const block = encodeMessage({
    1: encodeMessage({ 1: strings }),
    2: encodeMessage(getGroupFields()),
  });
  return encodeFileBlock('OSMData', block);
}

export function encodePbf(elements: TestElement[]) {
  const blocks = ['node', 'way', 'relation']
    .map((type) => elements.filter((element) => element.type === type))
    .filter((group) => group.length > 0)
    .map(encodePbfBlock);
  return Buffer.concat([encodePbfHeader(), ...blocks]);
}

/** A feature as Overpass Turbo exports it. */
export function createFeature(
  { type, id, tags, lat, lng }: TestElement,
  geometry: unknown = { type: 'Point', coordinates: [lng, lat] },
) {
  const elementId = `${type}/${id}`;
  return { type: 'Feature', properties: { '@id': elementId, ...tags }, geometry, id: elementId };
}

export function encodeGeoJson(features: unknown[]) {
  return JSON.stringify(
    { type: 'FeatureCollection', generator: 'overpass-turbo', features },
    null,
    2,
  );
}
