import { Keyboard } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { getPlatform } from '@/platform/platform';
import { type Dialog, type DialogButton, useDialogStore } from '@/stores/dialog.store';

type DialogText = Pick<Dialog, 'title' | 'message' | 'cancelLabel'>;

/** Resolves to the value of the pressed button, or to null on cancel. */
export function askChoice<const Value>(
  text: DialogText,
  buttons: (DialogButton & { value: Value })[],
): Promise<Value | null> {
  useDialogStore.getState().dialog?.onClose(null);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const onClose = (buttonIndex: number | null): void => {
      useDialogStore.setState({ dialog: null });
      resolve(buttonIndex === null ? null : (buttons[buttonIndex]?.value ?? null));
    };
    useDialogStore.setState({ dialog: { ...text, buttons, onClose } });
  });
}

export async function confirmDestructiveAction(text: DialogText, label: string): Promise<boolean> {
  return (await askChoice(text, [{ value: true, label, variant: 'danger' }])) ?? false;
}

/** Explains a missing permission and offers the system settings. */
export async function offerSettings(text: DialogText): Promise<void> {
  const isAccepted = await askChoice(text, [{ value: true, label: i18n.t('common.openSettings') }]);
  if (isAccepted) await getPlatform().openSettings();
}
