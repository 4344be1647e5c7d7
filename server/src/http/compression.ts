import { constants } from 'node:zlib';

import compression from 'compression';

/** Holds a whole compressed map response, which then takes one thread pool task. */
const CHUNK_BYTES = 64 * 1024;

/** Compared with the default levels, these take half the CPU time or less for 12% more bytes. */
export const compressResponses = compression({
  level: 2,
  chunkSize: CHUNK_BYTES,
  brotli: { chunkSize: CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});
