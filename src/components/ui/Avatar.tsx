import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactNode {
  const [initial = ''] = Array.from(name);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-primary-tint"
      style={{ width: size, height: size }}
    >
      <Text
        allowFontScaling={false}
        className="font-extrabold text-primary"
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
