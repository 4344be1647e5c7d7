import { EMPTY_SPOT_FILTERS, LIMITS, type SpotFields } from '@gingham/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { askChoice } from '@/services/dialog.service';
import { fetchSpots } from '@/services/spots.service';
import { useNetworkStore } from '@/stores/network.store';
import type { SpotDraft } from '@/types/draft.types';

import { useBlockedUserIds } from './useBlocks';
import { useRootNavigation } from './useRootNavigation';

interface DuplicateCheck {
  /** Resolves to true if the form may go on. */
  checkForDuplicate: (fields: SpotFields, signal: AbortSignal) => Promise<boolean>;
  isChecking: boolean;
}

export function useDuplicateCheck(draft: SpotDraft): DuplicateCheck {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const blockedUserIds = useBlockedUserIds();
  const acceptedKeyRef = useRef<string>(null);
  const { mutateAsync: fetchNeighbours, isPending } = useMutation({
    mutationFn: ({ type, lat, lng, signal }: SpotFields & { signal: AbortSignal }) =>
      fetchSpots(
        {
          ...EMPTY_SPOT_FILTERS,
          types: [type],
          circle: { center: { lat, lng }, radiusM: LIMITS.duplicateRadiusM },
          limit: LIMITS.spotsPerQuery,
        },
        signal,
      ),
  });

  async function warnAboutDuplicate(spotId: string): Promise<boolean> {
    const choice = await askChoice(
      { title: t('duplicate.title'), message: t('duplicate.message') },
      [
        { value: 'view', label: t('duplicate.view') },
        { value: 'add', label: t('duplicate.add'), variant: 'secondary' },
      ],
    );
    if (choice === 'view') navigation.push('SpotDetail', { spotId });
    return choice === 'add';
  }

  async function checkForDuplicate(fields: SpotFields, signal: AbortSignal): Promise<boolean> {
    const key = `${fields.type}@${fields.lat},${fields.lng}`;
    const isNewSpot = draft.mode === 'create' && draft.publishState !== 'published';
    if (!isNewSpot || acceptedKeyRef.current === key || useNetworkStore.getState().isOffline)
      return true;

    // The warning is advice, so a failed check does not stop the form. Saving checks again.
    const neighbours = await fetchNeighbours({ ...fields, signal }).catch(() => null);
    if (!neighbours) return !signal.aborted;
    const duplicate = neighbours.items.find(
      ({ id, ownerId }) => id !== draft.spotId && !blockedUserIds.has(ownerId),
    );
    if (duplicate && !(await warnAboutDuplicate(duplicate.id))) return false;
    acceptedKeyRef.current = key;
    return true;
  }

  return { checkForDuplicate, isChecking: isPending };
}
