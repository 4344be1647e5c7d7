import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

/** The fade continues below the status bar, so that the bar itself is in its denser part. */
const HEIGHT_FACTOR = 1.5;

/** Keeps the status bar legible over a photo, and over text that scrolls beneath it. */
export function StatusBarScrim(): ReactNode {
  const gradientId = useId();
  const { background } = useTheme().palette;
  const height = useSafeAreaInsets().top * HEIGHT_FACTOR;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0" style={{ height }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.2" stopColor={background} stopOpacity={0.8} />
            <Stop offset="1" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
