import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmDestructiveAction } from '@/services/dialog.service';

import { useRootNavigation } from './useRootNavigation';

/** Asks before the screen closes while it holds typed text. */
export function useDiscardConfirmation(hasUnsavedText: boolean): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const text = { title: t('draft.leaveQuestion'), cancelLabel: t('draft.keepEditing') };
    if (await confirmDestructiveAction(text, t('draft.discard'))) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedText, ({ data }) => void confirmRemoval(data.action));
}
