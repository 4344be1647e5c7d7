import { blockListSchema, favouriteSchema, userSchema } from '@gingham/contract';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { i18n } from '@/i18n/i18n';
import { useBlocksStore } from '@/stores/blocks.store';
import { useDraftsStore } from '@/stores/drafts.store';
import { useFavouritesStore } from '@/stores/favourites.store';
import { THEME_PREFERENCES, usePreferencesStore } from '@/stores/preferences.store';
import { useSessionStore } from '@/stores/session.store';
import { spotDraftSchema } from '@/types/draft.types';
import { UNIT_SYSTEMS } from '@/utils/distance';

import { readStoredValues, writeStoredValues } from './device-storage.service';
import { showToast } from './toast.service';

/** Loads the stored part of a store's state, then writes that part on every change. */
async function persistStore<State, Stored extends Partial<State>>(
  key: string,
  store: StoreApi<State>,
  schema: z.ZodType<Stored>,
  selectStored: (state: State) => Stored,
): Promise<void> {
  const [storedState] = await readStoredValues([key], schema);
  if (storedState) store.setState(storedState);
  store.subscribe((state) => {
    writeStoredValues([[key, selectStored(state)]]).catch(() =>
      showToast({ tone: 'error', message: i18n.t('errors.deviceStorage') }),
    );
  });
}

export async function restorePersistedStores(): Promise<void> {
  await Promise.all([
    persistStore(
      'session',
      useSessionStore,
      z.object({ user: userSchema.nullable() }),
      ({ user }) => ({
        user,
      }),
    ),
    persistStore(
      'preferences',
      usePreferencesStore,
      z.object({ theme: z.enum(THEME_PREFERENCES), unitSystem: z.enum(UNIT_SYSTEMS) }),
      (state) => state,
    ),
    persistStore(
      'favourites',
      useFavouritesStore,
      z.object({
        favourites: z.array(
          favouriteSchema.omit({ spot: true }).extend({ isRemoved: z.boolean() }),
        ),
      }),
      (state) => state,
    ),
    persistStore(
      'blocks',
      useBlocksStore,
      z.object({ blocks: blockListSchema.shape.items }),
      (state) => state,
    ),
    persistStore(
      'drafts',
      useDraftsStore,
      z.object({ drafts: z.array(spotDraftSchema) }),
      ({ drafts }) => ({ drafts: drafts.filter((draft) => draft.isModified) }),
    ),
  ]);
}
