import { latitudeSchema, longitudeSchema } from '@gingham/contract';
import Constants from 'expo-constants';
import { z } from 'zod';

const appConfigSchema = z.object({
  version: z.string(),
  apiUrl: z.string(),
  contactEmail: z.string(),
  defaultCenter: z.object({ lat: latitudeSchema, lng: longitudeSchema }),
  hasMapKey: z.object({ ios: z.boolean(), android: z.boolean() }),
});

/** Build-time settings from app.config.ts. */
export const APP_CONFIG = appConfigSchema.parse({
  version: Constants.expoConfig?.version,
  ...Constants.expoConfig?.extra,
});
