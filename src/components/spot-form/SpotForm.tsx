import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Footer } from '@/components/layout/Footer';
import { Button } from '@/components/ui/Button';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useSpotForm } from '@/hooks/useSpotForm';
import type { SpotDraft } from '@/types/draft.types';

import { AttributesStep } from './AttributesStep';
import { DetailsStep } from './DetailsStep';
import { PhotosStep } from './PhotosStep';
import { PositionStep } from './PositionStep';
import { StepHeader } from './StepHeader';

interface SpotFormProps {
  draft: SpotDraft;
}

export function SpotForm({ draft }: SpotFormProps): ReactNode {
  const { t } = useTranslation();
  const { step } = draft;
  const { form, isBusy, uploadProgress, goToPreviousStep, goToNextStep, saveSpot, closeForm } =
    useSpotForm(draft);
  const picker = usePhotoPicker(draft.spotId);
  const canSave = form.formState.isValid && !picker.isPreparing;

  return (
    <FormProvider {...form}>
      <StepHeader step={step} onClose={closeForm} />
      {step === 'position' && <PositionStep draft={draft} onNext={goToNextStep} />}
      {step === 'details' && <DetailsStep />}
      {step === 'attributes' && <AttributesStep />}
      {step === 'photos' && (
        <PhotosStep
          draft={draft}
          picker={picker}
          uploadProgress={uploadProgress}
          isSaving={isBusy}
          onRetry={saveSpot}
        />
      )}
      {step !== 'position' && (
        <Footer>
          <Button
            variant="secondary"
            label={t('common.back')}
            isDisabled={isBusy}
            onPress={goToPreviousStep}
          />
          {step === 'photos' ? (
            <Button
              label={t('common.save')}
              isDisabled={!canSave}
              isBusy={isBusy}
              onPress={saveSpot}
            />
          ) : (
            <Button label={t('form.next')} isBusy={isBusy} onPress={goToNextStep} />
          )}
        </Footer>
      )}
    </FormProvider>
  );
}
