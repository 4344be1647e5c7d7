import { z } from 'zod';

export const LANGUAGES = ['en', 'de', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'en';

export const idSchema = z.guid('must be a UUID').toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });

export const pageQuerySchema = z.strictObject({ cursor: z.string().max(200).optional() });
export type PageQuery = z.output<typeof pageQuerySchema>;
