import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

interface HiddenHeadingProps {
  title: string;
}

/** Names a screen that has no visible title for screen readers. */
export function HiddenHeading({ title }: HiddenHeadingProps): ReactNode {
  return (
    <Text headingLevel={1} className="absolute h-px w-px overflow-hidden">
      {title}
    </Text>
  );
}
