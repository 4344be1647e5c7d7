import { isCancel } from 'axios';

import { i18n } from '@/i18n/i18n';
import { type Toast, useToastStore } from '@/stores/toast.store';
import { formatDelay } from '@/utils/dates';
import { isPermanentError, RequestError } from '@/utils/request-error';

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(toastId: string): void {
  if (useToastStore.getState().toast?.id === toastId) useToastStore.setState({ toast: null });
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof RequestError)) return i18n.t('errors.unexpected');
  if (error.code === 'rate_limited' && error.retryAfterSeconds) {
    const delay = formatDelay(error.retryAfterSeconds, i18n.language);
    return i18n.t('errors.rateLimitedUntil', { delay });
  }
  return i18n.t(`errors.${error.code}`);
}

export function showErrorToast(error: unknown, onRetry: () => void, toastId?: string): void {
  if (isCancel(error)) return;
  showToast({
    id: toastId,
    tone: 'error',
    message: getErrorMessage(error),
    action: isPermanentError(error)
      ? undefined
      : { label: i18n.t('common.retry'), onPress: onRetry },
  });
}
