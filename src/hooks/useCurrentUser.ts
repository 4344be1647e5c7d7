import type { User } from '@gingham/contract';

import { useSessionStore } from '@/stores/session.store';

export function useCurrentUser(): User | null {
  return useSessionStore((state) => state.user);
}
