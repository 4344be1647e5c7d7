import type { Spot } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';

interface SpotStatusProps {
  spot: Spot;
  showsReasons?: boolean;
}

/** The moderation state that a spot's owner and moderators see. */
export function SpotStatus({ spot, showsReasons = true }: SpotStatusProps): ReactNode {
  const { t } = useTranslation();
  const openReportCount = spot.openReportCount ?? 0;
  const reasonLabels = (spot.reportReasons ?? []).map((reason) => t(`report.reasons.${reason}`));
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        {spot.hiddenReason ? (
          <Badge color="warning" icon="eye-off" label={t('status.hidden')} />
        ) : (
          <Badge icon="checkmark-circle" label={t('status.active')} />
        )}
        {openReportCount > 0 && (
          <Badge
            color="warning"
            icon="flag"
            label={t('status.openReports', { count: openReportCount })}
          />
        )}
      </View>
      {spot.hiddenReason && (
        <Text variant="caption">{t(`status.hiddenReasons.${spot.hiddenReason}`)}</Text>
      )}
      {showsReasons && reasonLabels.length > 0 && (
        <Text variant="caption">
          {t('status.reportedAs', { reasons: reasonLabels.join(', ') })}
        </Text>
      )}
    </View>
  );
}
