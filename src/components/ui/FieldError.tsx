import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" className="shrink font-bold text-danger">
      {message}
    </Text>
  );
}
