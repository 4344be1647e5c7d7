import { idSchema, photoSchema, spotFieldsSchema } from '@gingham/contract';
import { z } from 'zod';

export const FORM_STEPS = ['position', 'details', 'attributes', 'photos'] as const;
export type FormStep = (typeof FORM_STEPS)[number];

const draftPhotoSchema = photoSchema.pick({ id: true, uploadState: true }).extend({
  /** True for a photo picked on this device, false for one that the spot already had. */
  isLocal: z.boolean(),
});
export type DraftPhoto = z.output<typeof draftPhotoSchema>;

export const spotDraftSchema = z.object({
  /** Generated on the device for a new spot, which makes a repeated save idempotent. */
  spotId: idSchema,
  userId: idSchema,
  mode: z.enum(['create', 'edit']),
  step: z.enum(FORM_STEPS),
  /** The form's input as typed, which may be incomplete or too long. */
  values: spotFieldsSchema
    .partial({ type: true })
    .extend({ name: z.string().nullable(), description: z.string().nullable() }),
  /** An edit sends only these, so that it does not revert changes made on another device. */
  editedFields: z.array(spotFieldsSchema.keyof()),
  photos: z.array(draftPhotoSchema),
  removedPhotoIds: z.array(idSchema),
  isModified: z.boolean(),
  /** Whether a save has stored the fields. `unconfirmed` means that a request got no answer. */
  publishState: z.enum(['unsent', 'unconfirmed', 'published']),
});
export type SpotDraft = z.output<typeof spotDraftSchema>;
