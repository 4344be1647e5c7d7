import type { Coordinates } from '@gingham/contract';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/useNow';
import { getMinutesUntilSunset } from '@/utils/sunset';

interface SunsetNoticeProps {
  position: Coordinates;
}

export function SunsetNotice({ position }: SunsetNoticeProps): ReactNode {
  const { t } = useTranslation();
  const totalMinutes = getMinutesUntilSunset(position, useNow(millisecondsInMinute));
  if (totalMinutes === null) return null;

  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  const message =
    hours > 0 ? t('sunset.inHours', { hours, minutes }) : t('sunset.inMinutes', { minutes });
  return <Notice icon={{ material: 'weather-sunset-down' }} message={message} />;
}
