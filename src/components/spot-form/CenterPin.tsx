import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A pin whose tip marks the centre of its parent. */
export function CenterPin(): ReactNode {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View className="h-2 w-4 rounded-full bg-scrim opacity-50" />
      <View className="absolute bottom-1/2 items-center">
        <View className="h-10 w-10 items-center justify-center rounded-full border-[3px] border-background bg-primary">
          <View className="h-3 w-3 rounded-full bg-on-primary" />
        </View>
        <View className="-mt-1 h-5 w-[3px] rounded-full bg-primary" />
      </View>
    </View>
  );
}
