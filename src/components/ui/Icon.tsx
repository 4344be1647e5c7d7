import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactNode {
  const { palette } = useTheme();
  return typeof name === 'string' ? (
    <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
  ) : (
    <MaterialCommunityIcons aria-hidden name={name.material} size={size} color={palette[color]} />
  );
}
