import {
  type CreateReport,
  createReportSchema,
  LIMITS,
  REPORT_REASONS,
  type ReportReason,
} from '@gingham/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footer } from '@/components/layout/Footer';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { RadioCard } from '@/components/ui/RadioCard';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { createReport } from '@/services/reports.service';
import type { IconName } from '@/types/icon.types';

const REASON_ICONS: Record<ReportReason, IconName> = {
  not_exist: 'close-circle-outline',
  wrong_location: 'location-outline',
  wrong_info: 'information-circle-outline',
  inappropriate_photo: 'image-outline',
  other: 'ellipsis-horizontal',
};

interface ReportFormProps {
  spotId: string;
  onSubmitted: () => void;
}

export function ReportForm({ spotId, onSubmitted }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<CreateReport>({
    resolver: zodResolver(createReportSchema),
    mode: 'onChange',
  });
  const { control } = form;
  const { field: reasonField } = useController({ control, name: 'reason' });
  const { submitForm, isSubmitting } = useFormSubmit(form, {
    signInReason: 'report',
    write: (report) => createReport(spotId, report),
    onSuccess: onSubmitted,
  });
  useDiscardConfirmation(Boolean(useWatch({ control, name: 'comment' })));

  return (
    <>
      <ScrollBody>
        <View role="radiogroup" aria-label={t('report.reason')} className="gap-2">
          {REPORT_REASONS.map((reason) => (
            <RadioCard
              key={reason}
              icon={REASON_ICONS[reason]}
              label={t(`report.reasons.${reason}`)}
              isChecked={reasonField.value === reason}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </View>
        <FormTextField
          control={control}
          name="comment"
          multiline
          label={t('report.comment')}
          placeholder={t('report.commentPlaceholder')}
          lengthLimit={LIMITS.reportCommentLength}
          invalidMessage={t('fields.invalidText', { limit: LIMITS.reportCommentLength })}
        />
      </ScrollBody>
      <Footer>
        <Button
          label={t('report.submit')}
          isDisabled={!form.formState.isValid}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      </Footer>
    </>
  );
}
