import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';

interface ChipSectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function ChipSection({ title, footnote, children }: ChipSectionProps): ReactNode {
  return (
    <Section title={title} footnote={footnote}>
      <View role="group" aria-label={title} className="flex-row flex-wrap gap-x-2 gap-y-1">
        {children}
      </View>
    </Section>
  );
}
