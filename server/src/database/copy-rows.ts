import { pipeline } from 'node:stream/promises';

import type { ClientBase } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

export type CopyRow = (string | number | boolean | null | undefined)[];

const CHUNK_LENGTH = 64 * 1024;

function formatCsvField(value: CopyRow[number]): string {
  return typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : String(value ?? '');
}

/** Streams batches of rows into `target`, which is a table name with an optional column list. */
export async function copyRows(
  client: ClientBase,
  target: string,
  batches: Iterable<CopyRow[]> | AsyncIterable<CopyRow[]>,
): Promise<void> {
  async function* generateChunks(): AsyncGenerator<string> {
    let chunk = '';
    for await (const rows of batches) {
      for (const row of rows) chunk += `${row.map(formatCsvField).join(',')}\n`;
      if (chunk.length < CHUNK_LENGTH) continue;
      yield chunk;
      chunk = '';
    }
    yield chunk;
  }
  await pipeline(generateChunks, client.query(copyFrom(`COPY ${target} FROM STDIN (FORMAT csv)`)));
}
