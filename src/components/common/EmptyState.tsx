import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/types/icon.types';

import { GinghamPattern } from './GinghamPattern';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-2 px-6 py-8"
    >
      <View className="mb-3 h-28 w-28 items-center justify-center self-center overflow-hidden rounded-xl">
        <GinghamPattern checkSize={16} />
        <View className="h-16 w-16 items-center justify-center rounded-full bg-background">
          <Icon name={icon} size={30} color="primary" />
        </View>
      </View>
      <Text
        headingLevel={1}
        variant="subheading"
        className="w-[15rem] max-w-full self-center text-center"
      >
        {title}
      </Text>
      {message !== undefined && <Text className="text-center text-muted">{message}</Text>}
      <View className="mt-3 min-w-52 max-w-full gap-2.5 self-center">{children}</View>
    </ScrollView>
  );
}
