import { pipeline, type TransformCallback } from 'node:stream';
import { inflateSync } from 'node:zlib';

import { OSMTransform, parse } from 'osm-pbf-parser-node';

import type { OsmElement, OsmTags, OsmType } from './osm-element.ts';
import type { Progress } from './progress.ts';
import { readChunks, type SourceFile } from './source-file.ts';

type Primitive = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: OsmType; ref: number }[] }
);
type PrimitiveOfType<Type extends OsmType> = Extract<Primitive, { type: Type }>;

interface FileHeader {
  required_features: string[];
}

const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
const UNSUPPORTED_COMPRESSION_MESSAGE = /^inflating (raw|lz4|lzma|zstd)/;

/** Its message completes a sentence that starts with the file's path. */
class PbfError extends Error {}

/** OSMTransform throws instead of calling back, which would be an uncaught exception. */
class BlockSplitter extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error as Error);
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch {
      callback(new PbfError('is truncated: it ends in the middle of a block'));
    }
  }
}

function assertSupportedFeatures(header: FileHeader): void {
  const feature = header.required_features.find((name) => !SUPPORTED_FEATURES.includes(name));
  if (feature) {
    throw new PbfError(`requires the unsupported PBF feature ${JSON.stringify(feature)}`);
  }
}

function describeFailure(error: Error): string {
  if (error instanceof PbfError) return error.message;
  const compression = UNSUPPORTED_COMPRESSION_MESSAGE.exec(error.message)?.[1];
  if (!compression) return `has a damaged block (${error.message})`;
  return `has ${compression} blocks, but only zlib compression is supported: convert it with "osmium cat"`;
}

function toElement(primitive: Primitive): OsmElement {
  const { type, id, tags = {} } = primitive;
  switch (type) {
    case 'node': {
      const { lat, lon } = primitive;
      return { type, id, tags, bounds: { west: lon, south: lat, east: lon, north: lat } };
    }
    case 'way':
      return { type, id, tags, wayIds: [id] };
    case 'relation': {
      const memberWays = primitive.members.filter((member) => member.type === 'way');
      return { type, id, tags, wayIds: memberWays.map(({ ref }) => ref) };
    }
  }
}

/** Reads a PBF file block by block, any number of times. */
export class PbfReader {
  /** Filled by the first pass, so that a later pass decodes only the blocks that it needs. */
  private readonly typesByBlockIndex: Set<OsmType>[] = [];

  constructor(
    private readonly file: SourceFile,
    private readonly progress: Progress,
  ) {}

  async *readElements(): AsyncGenerator<OsmElement[]> {
    for await (const primitives of this.readBlocks()) yield primitives.map(toElement);
  }

  async *readPrimitives<Type extends OsmType>(type: Type): AsyncGenerator<PrimitiveOfType<Type>[]> {
    for await (const primitives of this.readBlocks(type)) {
      yield primitives.filter(
        (primitive): primitive is PrimitiveOfType<Type> => primitive.type === type,
      );
    }
  }

  private async *readBlocks(requiredType?: OsmType): AsyncGenerator<Primitive[]> {
    const splitter = new BlockSplitter({ writeRaw: true });
    // A failure in either stage also rejects the iteration below.
    pipeline(readChunks(this.file, this.progress), splitter, () => {});
    let blockIndex = 0;
    try {
      for await (const block of splitter as AsyncIterable<Buffer | [FileHeader]>) {
        if (Array.isArray(block)) {
          assertSupportedFeatures(block[0]);
        } else if (
          !requiredType ||
          (this.typesByBlockIndex[blockIndex]?.has(requiredType) ?? true)
        ) {
          const primitives = parse(inflateSync(block), splitter) as Primitive[];
          this.typesByBlockIndex[blockIndex] = new Set(primitives.map(({ type }) => type));
          yield primitives;
        }
        blockIndex += 1;
      }
    } catch (cause) {
      throw new Error(`${this.file.path} ${describeFailure(cause as Error)}.`, { cause });
    }
  }
}
