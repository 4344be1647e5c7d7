import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardFrame } from './KeyboardFrame';

interface ScreenProps {
  children: ReactNode;
}

/** Keeps a screen's content clear of the status bar and the keyboard. */
export function Screen({ children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardFrame>
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
        {children}
      </View>
    </KeyboardFrame>
  );
}
