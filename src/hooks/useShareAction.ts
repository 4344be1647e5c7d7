import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/services/toast.service';

/** Sharing needs neither an account nor a connection, so it is not a write action. */
export function useShareAction(share: () => Promise<void>): {
  startSharing: () => void;
  isSharing: boolean;
} {
  const { mutate, isPending } = useMutation({ mutationFn: share });

  function startSharing(): void {
    mutate(undefined, { onError: (error) => showErrorToast(error, startSharing) });
  }

  return { startSharing, isSharing: isPending };
}
