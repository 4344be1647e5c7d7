import { z } from 'zod';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Stricter than `Number`, which reads an empty string as 0 and accepts hexadecimal. */
export const decimalParameterSchema = z
  .string()
  .trim()
  .regex(DECIMAL_PATTERN, 'must be a decimal number')
  .transform(Number);

/** Parses a comma-separated subset of `options`, ignoring case, spaces and repeats. */
export function createListParameterSchema<Option extends string>(
  options: readonly Option[],
): z.ZodType<Option[], string | undefined> {
  const findOption = (item: string): string =>
    options.find((option) => option.toLowerCase() === item.toLowerCase()) ?? item;
  return z
    .string()
    .describe(`Comma-separated: ${options.join(', ')}`)
    .default('')
    .transform((list) => list.split(',').map((item) => findOption(item.trim())))
    .transform((items) => [...new Set(items)].filter((item) => item !== ''))
    .pipe(z.array(z.enum(options)));
}
