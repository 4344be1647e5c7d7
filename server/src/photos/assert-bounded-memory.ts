import type { Metadata } from 'sharp';

const MAX_INPUT_EDGE_PX = 16_384;
const MAX_PROGRESSIVE_BUFFER_BYTES = 300_000_000;

/** The pixel count alone does not bound memory: a 5,000,000 by 10 px PNG takes over 3 GB. */
export function assertBoundedMemory({
  width,
  height,
  channels,
  depth,
  format,
  isProgressive,
}: Metadata): void {
  if (Math.max(width, height) > MAX_INPUT_EDGE_PX) {
    throw new RangeError(`An edge of the image exceeds ${MAX_INPUT_EDGE_PX} px`);
  }
  // A progressive image is buffered whole; a JPEG as 16-bit coefficients.
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  if (isProgressive && width * height * channels * bytesPerSample > MAX_PROGRESSIVE_BUFFER_BYTES) {
    throw new RangeError(`Decoding needs more than ${MAX_PROGRESSIVE_BUFFER_BYTES} bytes`);
  }
}
