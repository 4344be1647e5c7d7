import type { Spot } from '@gingham/contract';
import type { TFunction } from 'i18next';

export function getSpotTitle({ name, type }: Spot, t: TFunction): string {
  return name ?? t(`spotTypes.${type}`);
}
