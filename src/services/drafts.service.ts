import { type Coordinates, type Spot, spotFieldsSchema } from '@gingham/contract';
import { randomUUID } from 'expo-crypto';

import { getPlatform } from '@/platform/platform';
import { useDraftsStore } from '@/stores/drafts.store';
import type { SpotDraft } from '@/types/draft.types';

const FIELD_NAMES = spotFieldsSchema.keyof().options;

const BLANK_VALUES = {
  name: null,
  description: null,
  sunExposure: 'unknown',
  wheelchairAccessible: false,
  parkingNearby: false,
  niceView: false,
  calm: false,
  covered: false,
  backrest: null,
  fee: null,
  changingTable: null,
} as const;

function addDraft(
  content: Pick<SpotDraft, 'spotId' | 'userId' | 'mode' | 'values' | 'photos'>,
): SpotDraft {
  const draft: SpotDraft = {
    ...content,
    step: 'position',
    editedFields: [],
    removedPhotoIds: [],
    isModified: false,
    publishState: 'unsent',
  };
  useDraftsStore.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
  return draft;
}

export function createBlankDraft(userId: string, { lat, lng }: Coordinates): SpotDraft {
  const values = { ...BLANK_VALUES, lat, lng };
  return addDraft({ spotId: randomUUID(), userId, mode: 'create', values, photos: [] });
}

export function createEditDraft(spot: Spot): SpotDraft {
  return addDraft({
    spotId: spot.id,
    userId: spot.ownerId,
    mode: 'edit',
    values: spotFieldsSchema.strip().parse(spot),
    photos: spot.photos.map(({ id, uploadState }) => ({ id, uploadState, isLocal: false })),
  });
}

export function findDraft(spotId: string): SpotDraft | undefined {
  return useDraftsStore.getState().drafts.find((draft) => draft.spotId === spotId);
}

export function updateDraft(
  spotId: string,
  getChanges: (draft: SpotDraft) => Partial<SpotDraft>,
): void {
  useDraftsStore.setState(({ drafts }) => ({
    drafts: drafts.map((draft) =>
      draft.spotId === spotId ? { ...draft, ...getChanges(draft) } : draft,
    ),
  }));
}

export function updateDraftValues(spotId: string, values: SpotDraft['values']): void {
  updateDraft(spotId, (draft) => {
    const editedFields = FIELD_NAMES.filter(
      (name) => draft.editedFields.includes(name) || values[name] !== draft.values[name],
    );
    return editedFields.length > 0 ? { values: { ...values }, editedFields, isModified: true } : {};
  });
}

function retainDrafts(drafts: SpotDraft[]): void {
  useDraftsStore.setState({ drafts });
  const photoIds = drafts.flatMap(({ photos }) => photos.map(({ id }) => id));
  getPlatform().photoFileStore.deletePhotosExcept(photoIds);
}

export function discardDraft(spotId: string): void {
  retainDrafts(useDraftsStore.getState().drafts.filter((draft) => draft.spotId !== spotId));
}

export function discardAllDrafts(): void {
  retainDrafts([]);
}
