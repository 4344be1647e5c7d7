import type { AuthMethods } from '@gingham/contract';
import { useQuery } from '@tanstack/react-query';

import { fetchAuthMethods } from '@/services/auth.service';

export function useAuthMethods(): AuthMethods {
  const { data } = useQuery({
    queryKey: ['auth-methods'],
    queryFn: fetchAuthMethods,
    meta: { isOptional: true },
  });
  return data ?? { sms: false };
}
