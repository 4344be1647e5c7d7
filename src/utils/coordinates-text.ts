import { type Coordinates, latitudeSchema, longitudeSchema } from '@gingham/contract';
import { z } from 'zod';

const degreesSchema = z
  .string()
  .regex(/^[+-]?\d+([.,]\d+)?$/)
  .transform((degrees) => Number(degrees.replace(',', '.')));

const pairSchema = z.tuple([
  degreesSchema.pipe(latitudeSchema),
  degreesSchema.pipe(longitudeSchema),
]);

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Parses "48.137, 11.575" or, with decimal commas, "48,137 11,575". Returns null otherwise. */
export function parseCoordinates(text: string): Coordinates | null {
  const pair = text.replace(/[()°]/g, '').replace(/−/g, '-').trim();
  const separator = /[\s;]/.test(pair) ? /\s*;\s*|\s*,\s+|\s+,?/ : ',';
  const result = pairSchema.safeParse(pair.split(separator));
  return result.success ? { lat: result.data[0], lng: result.data[1] } : null;
}
