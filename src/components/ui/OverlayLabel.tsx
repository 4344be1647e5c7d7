import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface OverlayLabelProps {
  text: string;
}

/** A short text that stays legible over a map or a photo. */
export function OverlayLabel({ text }: OverlayLabelProps): ReactNode {
  return (
    <View className="rounded-lg bg-inverse px-3 py-1.5">
      <Text variant="caption" className="text-center font-bold text-on-inverse">
        {text}
      </Text>
    </View>
  );
}
