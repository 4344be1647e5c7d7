import type { SpotFields } from '@gingham/contract';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ZOOM } from '@/constants/map';
import { askChoice } from '@/services/dialog.service';
import type { UploadProgress } from '@/services/draft-publishing.service';
import { discardDraft, updateDraft } from '@/services/drafts.service';
import { triggerHaptic } from '@/services/haptics.service';
import { requestCameraMove, selectSpot } from '@/stores/explore.store';
import { resetFilters } from '@/stores/filters.store';
import { FORM_STEPS, type SpotDraft } from '@/types/draft.types';

import { useAbortSignal } from './useAbortSignal';
import { useAndroidBack } from './useAndroidBack';
import { useDraftForm } from './useDraftForm';
import { useDraftPublishing } from './useDraftPublishing';
import { useDuplicateCheck } from './useDuplicateCheck';
import { useOwnRoute } from './useOwnRoute';

interface SpotFormController {
  form: UseFormReturn<SpotFields>;
  isBusy: boolean;
  uploadProgress: UploadProgress | null;
  goToPreviousStep: () => void;
  goToNextStep: () => Promise<void>;
  saveSpot: () => void;
  closeForm: () => Promise<void>;
}

/** Moves Explore to the spot. A new spot also clears the filters, which might exclude it. */
function revealOnMap({ spotId, mode }: SpotDraft, { lat, lng }: SpotFields): void {
  if (mode === 'create') resetFilters();
  requestCameraMove({ center: { lat, lng }, zoom: ZOOM.spot });
  selectSpot(spotId);
}

export function useSpotForm(draft: SpotDraft): SpotFormController {
  const { t } = useTranslation();
  const { closeScreen, replaceWithSpotDetail } = useOwnRoute();
  const { getSignal, abortPendingWork } = useAbortSignal();
  const { spotId } = draft;
  const stepIndex = FORM_STEPS.indexOf(draft.step);
  const form = useDraftForm(draft);
  const { checkForDuplicate, isChecking } = useDuplicateCheck(draft);
  const publishing = useDraftPublishing({ spotId, onPublished: openSavedSpot, onRetry: saveSpot });
  const isBusy = isChecking || publishing.isPending;

  function moveStep(offset: 1 | -1): void {
    Keyboard.dismiss();
    updateDraft(spotId, ({ step }) => ({ step: FORM_STEPS[stepIndex + offset] ?? step }));
  }

  async function goToNextStep(): Promise<void> {
    if (draft.step === 'details') {
      const isValid = await form.trigger();
      if (!isValid || !(await checkForDuplicate(form.getValues(), getSignal()))) return;
    }
    moveStep(1);
  }

  function saveSpot(): void {
    const signal = getSignal();
    void form.handleSubmit(async (fields) => {
      if (await checkForDuplicate(fields, signal)) publishing.run({ fields, signal });
    })();
  }

  function openSavedSpot(fields: SpotFields): void {
    triggerHaptic();
    revealOnMap(draft, fields);
    replaceWithSpotDetail(spotId);
    discardDraft(spotId);
  }

  async function closeForm(): Promise<void> {
    abortPendingWork();
    const message = t(`draft.leaveMessages.${draft.publishState}`);
    const choice = draft.isModified
      ? await askChoice(
          { title: t('draft.leaveQuestion'), message, cancelLabel: t('draft.keepEditing') },
          [
            { value: 'keep', label: t('draft.keep') },
            { value: 'discard', label: t('draft.discard'), variant: 'danger' },
          ],
        )
      : 'discard';
    if (choice === null) return;
    closeScreen();
    if (choice === 'discard') discardDraft(spotId);
  }

  useAndroidBack(true, () => (stepIndex > 0 && !isBusy ? moveStep(-1) : void closeForm()));

  return {
    form,
    isBusy,
    uploadProgress: publishing.uploadProgress,
    goToPreviousStep: () => moveStep(-1),
    goToNextStep,
    saveSpot,
    closeForm,
  };
}
