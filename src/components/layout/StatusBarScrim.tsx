import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps the status bar legible over a photo, and over text that scrolls beneath it. */
export function StatusBarScrim(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-0 top-0 bg-background opacity-70"
      style={{ height: insets.top }}
    />
  );
}
