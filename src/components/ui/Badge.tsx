import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { TintedColorToken } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: TintedColorToken;
}

export function Badge({ label, icon, color = 'primary' }: BadgeProps): ReactNode {
  const { palette } = useTheme();
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-lg px-2.5 py-1"
      style={{ backgroundColor: palette[`${color}-tint`] }}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="caption" className="shrink font-bold" style={{ color: palette[color] }}>
        {label}
      </Text>
    </View>
  );
}
