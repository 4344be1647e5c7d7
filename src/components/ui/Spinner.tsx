import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/theme/palette';

interface SpinnerProps {
  color?: ColorToken;
}

/** Decorative: the control that contains it reports the busy state. */
export function Spinner({ color = 'primary' }: SpinnerProps): ReactNode {
  return <ActivityIndicator aria-hidden color={useTheme().palette[color]} />;
}
