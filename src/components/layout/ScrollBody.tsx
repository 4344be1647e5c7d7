import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScrollBodyProps {
  /** True when no footer or tab bar lies between this view and the home indicator. */
  reachesBottomEdge?: boolean;
  children: ReactNode;
}

export function ScrollBody({ reachesBottomEdge = false, children }: ScrollBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: reachesBottomEdge ? insets.bottom : 0 }}
    >
      <View className="gap-5 px-4 pb-8 pt-2">{children}</View>
    </ScrollView>
  );
}
