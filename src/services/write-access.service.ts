import type { User } from '@gingham/contract';

import { i18n } from '@/i18n/i18n';
import type { SignInReason } from '@/stores/session.store';

import { ensureOnline } from './network.service';
import { requireSignIn } from './session.service';
import { showToast } from './toast.service';

/** Call before opening a form. Resolves to null, after saying why, if it could not be submitted. */
export async function requireWriteAccess(reason: SignInReason): Promise<User | null> {
  if (!ensureOnline()) return null;
  const user = await requireSignIn(reason);
  if (!user?.isSuspended) return user;
  showToast({ tone: 'error', message: i18n.t('errors.account_suspended') });
  return null;
}
