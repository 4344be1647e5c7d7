import type { Spot } from '@gingham/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/useNow';
import { useConfirmSpot } from '@/hooks/useSpotActions';
import { formatDaysAgo } from '@/utils/dates';

interface ConfirmationNoticeProps {
  spot: Spot;
}

export function ConfirmationNotice({ spot }: ConfirmationNoticeProps): ReactNode {
  const { t, i18n } = useTranslation();
  const now = useNow(millisecondsInMinute);
  const confirmSpot = useConfirmSpot(spot.id);
  const confirmButton = (
    <Button
      variant="secondary"
      size="small"
      label={t('confirmation.action')}
      isBusy={confirmSpot.isPending}
      onPress={confirmSpot.run}
    />
  );

  if (spot.lastConfirmedOn === null) {
    return (
      <Notice icon="help-circle-outline" message={t('confirmation.never')}>
        {confirmButton}
      </Notice>
    );
  }
  const timeAgo = formatDaysAgo(spot.lastConfirmedOn, now, i18n.language);
  if (timeAgo === null) return <Notice icon="checkmark-circle" message={t('confirmation.today')} />;
  return (
    <Notice icon="checkmark-circle" message={t('confirmation.earlier', { timeAgo })}>
      {confirmButton}
    </Notice>
  );
}
