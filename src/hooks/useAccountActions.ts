import { useTranslation } from 'react-i18next';

import { deleteAccount } from '@/services/account.service';
import { signOut } from '@/services/auth.service';
import { confirmDestructiveAction } from '@/services/dialog.service';
import { triggerHaptic } from '@/services/haptics.service';
import { showToast } from '@/services/toast.service';
import { useDraftsStore } from '@/stores/drafts.store';

import { useCurrentUser } from './useCurrentUser';
import { useWriteAction, type WriteAction } from './useWriteAction';

/** Signing out deletes drafts, so it asks first if there is one. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return async () => {
    const { drafts } = useDraftsStore.getState();
    const hasDraft = drafts.some(({ userId, isModified }) => userId === user?.id && isModified);
    const text = { title: t('profile.signOutQuestion'), message: t('profile.signOutMessage') };
    if (!hasDraft || (await confirmDestructiveAction(text, t('profile.signOut')))) await signOut();
  };
}

export function useDeleteAccount(): WriteAction {
  const { t } = useTranslation();
  return useWriteAction({
    write: deleteAccount,
    confirm: () =>
      confirmDestructiveAction(
        { title: t('profile.deleteQuestion'), message: t('profile.deleteMessage') },
        t('profile.deleteAccount'),
      ),
    onSuccess: () => {
      triggerHaptic();
      showToast({ tone: 'success', message: t('profile.deleted') });
    },
  });
}
