import { type Coordinates, getDistanceM } from '@gingham/contract';
import { useTranslation } from 'react-i18next';

import { useLocationStore } from '@/stores/location.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { formatDistance } from '@/utils/distance';

/** Formats metres in the user's units and language. */
export function useDistanceFormatter(): (distanceM: number, minimumFractionDigits?: 0) => string {
  const { language } = useTranslation().i18n;
  const unitSystem = usePreferencesStore((state) => state.unitSystem);
  return (distanceM, minimumFractionDigits) =>
    formatDistance(distanceM, { unitSystem, language, minimumFractionDigits });
}

/** The distance from the device, or null while its position is unknown. */
export function useDistanceLabel(target: Coordinates): string | null {
  const position = useLocationStore((state) => state.position);
  const formatMetres = useDistanceFormatter();
  return position && formatMetres(getDistanceM(position, target));
}
