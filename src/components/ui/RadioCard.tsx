import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TintedColorToken } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';
import { mergeClasses } from '@/utils/class-names';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioCardProps {
  label: string;
  icon: IconName;
  color?: TintedColorToken;
  isChecked: boolean;
  onPress: () => void;
}

export function RadioCard({ label, icon, color, isChecked, onPress }: RadioCardProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      containerClassName="grow"
      className={mergeClasses(
        'flex-row items-center gap-2.5 rounded-lg border-[1.5px] p-2.5',
        isChecked ? 'border-primary bg-primary-tint' : 'border-line bg-card',
      )}
    >
      <IconTile icon={icon} color={color} />
      <Text className="shrink font-bold">{label}</Text>
      {isChecked && (
        <View className="absolute right-1 top-1">
          <Icon name="checkmark-circle" size={18} color="primary" />
        </View>
      )}
    </Touchable>
  );
}
