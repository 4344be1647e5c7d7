import { useTranslation } from 'react-i18next';

import { confirmDestructiveAction } from '@/services/dialog.service';
import { discardDraft } from '@/services/drafts.service';
import { triggerHaptic } from '@/services/haptics.service';
import { restartQueries, SPOT_LISTS_KEY } from '@/services/query-client';
import { confirmSpot, deleteSpot } from '@/services/spots.service';
import { showToast } from '@/services/toast.service';

import { useWriteAction, type WriteAction } from './useWriteAction';

export function useDeleteSpot(spotId: string, onDeleted: () => void): WriteAction {
  const { t } = useTranslation();
  return useWriteAction({
    write: () => deleteSpot(spotId),
    confirm: () => confirmDestructiveAction({ title: t('spot.deleteQuestion') }, t('spot.delete')),
    onSuccess: () => {
      triggerHaptic();
      discardDraft(spotId);
      void restartQueries([SPOT_LISTS_KEY]);
      showToast({ tone: 'success', message: t('spot.deleted') });
      onDeleted();
    },
  });
}

export function useConfirmSpot(spotId: string): WriteAction {
  const { t } = useTranslation();
  return useWriteAction({
    signInReason: 'confirm',
    write: () => confirmSpot(spotId),
    onSuccess: () => showToast({ tone: 'success', message: t('confirmation.thanks') }),
  });
}
