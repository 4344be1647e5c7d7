import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface TabHeaderProps {
  title: string;
  /** Actions beside the title. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Text headingLevel={1} variant="title" className="max-w-full">
        {title}
      </Text>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-3">{children}</View>
    </View>
  );
}
