import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { getSystemErrorMap } from 'node:util';

import type { Progress } from './progress.ts';

export interface SourceFile {
  path: string;
  byteCount: number;
  format: 'pbf' | 'geojson';
}

const SIGNATURE_BYTE_COUNT = 1024;

/** A PBF file starts with a 4-byte length and a block header whose first field is this string. */
const PBF_SIGNATURE = { text: 'OSMHeader', offset: 6 };

async function readSignature(path: string): Promise<{ signature: Buffer; byteCount: number }> {
  try {
    const stats = await stat(path);
    if (!stats.isFile()) throw new Error('not a regular file');
    const signature = await buffer(createReadStream(path, { end: SIGNATURE_BYTE_COUNT - 1 }));
    return { signature, byteCount: stats.size };
  } catch (cause) {
    const { errno = 0, message } = cause as NodeJS.ErrnoException;
    const description = getSystemErrorMap().get(errno)?.[1] ?? message;
    throw new Error(`${path} cannot be read: ${description}.`, { cause });
  }
}

/** Identifies the format by the file's content, so its name does not matter. */
export async function inspectSourceFile(path: string): Promise<SourceFile> {
  const { signature, byteCount } = await readSignature(path);
  if (byteCount === 0) throw new Error(`${path} is empty.`);
  if (signature.indexOf(PBF_SIGNATURE.text) === PBF_SIGNATURE.offset) {
    return { path, byteCount, format: 'pbf' };
  }
  if (new TextDecoder().decode(signature).trimStart().startsWith('{')) {
    return { path, byteCount, format: 'geojson' };
  }
  throw new Error(
    `${path} is neither an OpenStreetMap PBF extract nor a GeoJSON FeatureCollection in UTF-8.`,
  );
}

export async function* readChunks(file: SourceFile, progress: Progress): AsyncGenerator<Buffer> {
  for await (const chunk of createReadStream(file.path) as AsyncIterable<Buffer>) {
    progress.advanceStep(chunk.length);
    yield chunk;
  }
}
