import type { Coordinates, Spot } from '@gingham/contract';

import { APP_CONFIG } from '@/constants/app-config';
import { i18n } from '@/i18n/i18n';
import { askChoice } from '@/services/dialog.service';
import {
  createBlankDraft,
  createEditDraft,
  discardDraft,
  findDraft,
} from '@/services/drafts.service';
import { requireWriteAccess } from '@/services/write-access.service';
import { useDraftsStore } from '@/stores/drafts.store';
import { useExploreStore } from '@/stores/explore.store';
import { useLocationStore } from '@/stores/location.store';
import type { SpotDraft } from '@/types/draft.types';

import { useRootNavigation } from './useRootNavigation';

interface SpotFormLauncher {
  openAddForm: () => Promise<void>;
  openEditForm: (spot: Spot) => Promise<void>;
}

function getDefaultPinPosition(): Coordinates {
  return (
    useLocationStore.getState().position ??
    useExploreStore.getState().center ??
    APP_CONFIG.defaultCenter
  );
}

/** Resolves to the draft to open, or to null if the user cancels. */
async function chooseDraft(
  existingDraft: SpotDraft | undefined,
  createDraft: () => SpotDraft,
): Promise<SpotDraft | null> {
  if (existingDraft?.isModified) {
    const choice = await askChoice({ title: i18n.t('draft.resumeQuestion') }, [
      { value: 'resume', label: i18n.t('draft.resume') },
      { value: 'restart', label: i18n.t('draft.restart'), variant: 'secondary' },
    ]);
    if (choice === null) return null;
    if (choice === 'resume') return existingDraft;
  }
  if (existingDraft) discardDraft(existingDraft.spotId);
  return createDraft();
}

export function useSpotFormLauncher(): SpotFormLauncher {
  const navigation = useRootNavigation();

  function openDraft(draft: SpotDraft | null): void {
    if (draft) navigation.navigate('SpotForm', { spotId: draft.spotId });
  }

  async function openAddForm(): Promise<void> {
    const user = await requireWriteAccess('addSpot');
    if (!user) return;
    const { drafts } = useDraftsStore.getState();
    const existingDraft = drafts.find(
      ({ userId, mode }) => userId === user.id && mode === 'create',
    );
    openDraft(
      await chooseDraft(existingDraft, () => createBlankDraft(user.id, getDefaultPinPosition())),
    );
  }

  async function openEditForm(spot: Spot): Promise<void> {
    const user = await requireWriteAccess('general');
    if (user?.id !== spot.ownerId) return;
    openDraft(await chooseDraft(findDraft(spot.id), () => createEditDraft(spot)));
  }

  return { openAddForm, openEditForm };
}
