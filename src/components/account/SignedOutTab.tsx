import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabHeader } from '@/components/layout/TabHeader';

import { SignInPrompt, type SignInPromptProps } from './SignInPrompt';

interface SignedOutTabProps extends SignInPromptProps {
  title: string;
}

export function SignedOutTab({ title, ...promptProps }: SignedOutTabProps): ReactNode {
  return (
    <>
      <View className="px-4 pt-2">
        <TabHeader title={title} />
      </View>
      <SignInPrompt {...promptProps} />
    </>
  );
}
