import { useMutation } from '@tanstack/react-query';
import { useEffect, useId, useRef } from 'react';

import { ensureOnline } from '@/services/network.service';
import { requireSignIn } from '@/services/session.service';
import { dismissToast, showErrorToast } from '@/services/toast.service';
import { type SignInReason, useSessionStore } from '@/stores/session.store';
import { hasErrorCode } from '@/utils/request-error';

interface WriteActionOptions<Input, Result> {
  write: (input: Input) => Promise<Result>;
  /** Null for a write that needs no account. */
  signInReason?: SignInReason | null;
  /** Asked before the write, and again after a sign-in interrupted it. */
  confirm?: (input: Input) => Promise<boolean>;
  onSuccess?: (result: Result, input: Input) => void;
  /** Returns true if it has shown the error, which suppresses the toast. */
  onError?: (error: unknown) => boolean;
  /** Replaces repeating the same input, for a form that may have been edited since. */
  onRetry?: () => void;
  /** Writes with this key run one after another. Without one, a run during another is ignored. */
  queueKey?: string;
}

export interface WriteAction<Input = void> {
  run: (input: Input) => void;
  isPending: boolean;
}

/**
 * The rules that every write follows: it is refused offline, leads through Sign in when there is no
 * valid session, and shows a failure as a toast with Retry.
 */
export function useWriteAction<Input = void, Result = void>(
  options: WriteActionOptions<Input, Result>,
): WriteAction<Input> {
  const {
    write,
    signInReason = 'general',
    confirm,
    onSuccess,
    onError,
    onRetry,
    queueKey,
  } = options;
  const toastId = useId();
  const isRunningRef = useRef(false);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => write(input),
    ...(queueKey && { mutationKey: [queueKey], scope: { id: queueKey } }),
  });
  useEffect(() => () => dismissToast(toastId), [toastId]);

  /** An action that one user started does not resume for another. */
  async function ensureSignedIn(initiatorId: string | undefined): Promise<boolean> {
    if (signInReason === null) return true;
    const user = await requireSignIn(signInReason);
    return user !== null && (initiatorId === undefined || initiatorId === user.id);
  }

  async function attemptWrite(input: Input, initiatorId: string | undefined): Promise<void> {
    if (!ensureOnline() || !(await ensureSignedIn(initiatorId))) return;
    if (confirm && !((await confirm(input)) && ensureOnline())) return;
    try {
      const result = await mutateAsync(input);
      onSuccess?.(result, input);
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) await attemptWrite(input, initiatorId);
      else if (!onError?.(error)) showErrorToast(error, onRetry ?? (() => run(input)), toastId);
    }
  }

  function run(input: Input): void {
    if (isRunningRef.current && !queueKey) return;
    isRunningRef.current = true;
    dismissToast(toastId);
    void attemptWrite(input, useSessionStore.getState().user?.id).finally(() => {
      isRunningRef.current = false;
    });
  }

  return { run, isPending };
}
