import { z } from 'zod';

import { idSchema, timestampSchema } from './common.ts';
import { LIMITS } from './limits.ts';
import { createTextSchema, normalizeLine } from './text.ts';

export const USER_ROLES = ['user', 'moderator'] as const;
export type UserRole = (typeof USER_ROLES)[number];

/** Returned to its own user only, because it contains their addresses. */
export const userSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: z.enum(USER_ROLES),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  hasPassword: z.boolean(),
  isSuspended: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.output<typeof userSchema>;

export const updateUserSchema = z.strictObject({
  displayName: createTextSchema({
    minLength: LIMITS.displayNameMinLength,
    maxLength: LIMITS.displayNameMaxLength,
    normalize: normalizeLine,
  }),
});
export type UpdateUser = z.output<typeof updateUserSchema>;

// Keyboards differ in how they encode accents. Spaces are part of a password, so none is trimmed.
const normalizePassword = (password: string): string => password.normalize('NFC');

/** A password to verify: a short one is incorrect, not invalid. */
export const existingPasswordSchema = createTextSchema({
  minLength: 1,
  maxLength: LIMITS.passwordMaxLength,
  normalize: normalizePassword,
});

export const setPasswordSchema = z.strictObject({
  password: createTextSchema({
    minLength: LIMITS.passwordMinLength,
    maxLength: LIMITS.passwordMaxLength,
    normalize: normalizePassword,
  }),
  currentPassword: existingPasswordSchema.optional(),
});
export type SetPassword = z.output<typeof setPasswordSchema>;

export const blockListSchema = z.object({
  items: z.array(
    z.object({ userId: idSchema, displayName: z.string(), createdAt: timestampSchema }),
  ),
});
export type BlockList = z.output<typeof blockListSchema>;
export type Block = BlockList['items'][number];
