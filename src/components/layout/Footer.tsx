import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '@/components/ui/ButtonRow';

const MIN_BOTTOM_PADDING = 12;

interface FooterProps {
  children: ReactNode;
}

/** A bar of buttons that stays above the home indicator. */
export function Footer({ children }: FooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-line bg-background px-4 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}
