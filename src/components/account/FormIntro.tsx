import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface FormIntroProps {
  title: string;
  message: string;
}

export function FormIntro({ title, message }: FormIntroProps): ReactNode {
  return (
    <View className="gap-1">
      <Text headingLevel={1} variant="heading">
        {title}
      </Text>
      <Text className="text-muted">{message}</Text>
    </View>
  );
}
