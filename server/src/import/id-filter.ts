/** Primes just below 2^26, so that each bitmap takes 8 MB. */
const MODULI = [67_108_859, 67_108_837, 67_108_819];

/**
 * A Bloom filter of element ids. Its size is fixed whatever the size of the extract. A false
 * positive (0.04% at five million ids) only stages a row that no join matches.
 */
export class IdFilter {
  private readonly bitmaps = MODULI.map((modulus) => ({
    modulus,
    bytes: Buffer.alloc(Math.ceil(modulus / 8)),
  }));

  addId(id: number): void {
    for (const { modulus, bytes } of this.bitmaps) {
      const bitIndex = Math.abs(id) % modulus;
      bytes[bitIndex >> 3] = bytes.readUInt8(bitIndex >> 3) | (1 << (bitIndex & 7));
    }
  }

  mayContainId(id: number): boolean {
    return this.bitmaps.every(({ modulus, bytes }) => {
      const bitIndex = Math.abs(id) % modulus;
      return (bytes.readUInt8(bitIndex >> 3) & (1 << (bitIndex & 7))) !== 0;
    });
  }
}
