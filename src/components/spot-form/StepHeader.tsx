import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { FORM_STEPS, type FormStep } from '@/types/draft.types';
import { mergeClasses } from '@/utils/class-names';

interface StepHeaderProps {
  step: FormStep;
  onClose: () => unknown;
}

export function StepHeader({ step, onClose }: StepHeaderProps): ReactNode {
  const { t } = useTranslation();
  const stepNumber = FORM_STEPS.indexOf(step) + 1;
  const title = t(`form.steps.${step}`);
  const progressLabel = t('form.progress', { number: stepNumber, total: FORM_STEPS.length });
  useAnnouncement(`${progressLabel}. ${title}`);

  return (
    <View className="gap-3 px-4 pb-3 pt-2">
      <View className="flex-row items-center gap-2">
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <Text headingLevel={1} variant="row" className="flex-1 text-center font-extrabold">
          {title}
        </Text>
        <View
          aria-hidden
          className="min-h-11 min-w-11 items-center justify-center rounded-full bg-primary-tint px-2"
        >
          <Text variant="caption" className="font-extrabold text-primary">
            {stepNumber}/{FORM_STEPS.length}
          </Text>
        </View>
      </View>
      <View accessible role="progressbar" aria-label={progressLabel} className="flex-row gap-2">
        {FORM_STEPS.map((formStep, index) => (
          <View
            key={formStep}
            className={mergeClasses(
              'h-1.5 flex-1 rounded-full',
              index < stepNumber ? 'bg-accent' : 'bg-line',
            )}
          />
        ))}
      </View>
    </View>
  );
}
