import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      <Text headingLevel={2} variant="section">
        {title}
      </Text>
      {children}
      {footnote !== undefined && <Text variant="caption">{footnote}</Text>}
    </View>
  );
}
