import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { TintedColorToken } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: TintedColorToken;
  size?: number;
}

export function IconTile({ icon, color = 'primary', size = 40 }: IconTileProps): ReactNode {
  const { palette } = useTheme();
  return (
    <View
      className="items-center justify-center rounded-md"
      style={{ width: size, height: size, backgroundColor: palette[`${color}-tint`] }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
