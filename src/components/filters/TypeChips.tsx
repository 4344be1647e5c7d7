import type { SpotType } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { SPOT_TYPE_ICONS } from '@/constants/spot-icons';
import { toggleItem } from '@/utils/filters';

interface TypeChipsProps<Type extends SpotType> {
  options: readonly Type[];
  selection: Type[];
  isFloating?: boolean;
  getLabel?: (type: Type) => string;
  onChange: (selection: Type[]) => void;
}

export function TypeChips<Type extends SpotType>({
  options,
  selection,
  isFloating,
  getLabel,
  onChange,
}: TypeChipsProps<Type>): ReactNode {
  const { t } = useTranslation();
  const getTypeName = (type: SpotType): string => t(`spotTypes.${type}`);
  return options.map((type) => (
    <Chip
      key={type}
      icon={SPOT_TYPE_ICONS[type]}
      iconColor={type}
      label={(getLabel ?? getTypeName)(type)}
      isChecked={selection.includes(type)}
      isFloating={isFloating}
      onPress={() => onChange(toggleItem(selection, type))}
    />
  ));
}
