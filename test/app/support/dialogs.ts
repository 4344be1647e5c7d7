import { type Dialog, useDialogStore } from '@/stores/dialog.store';

function waitForDialog(): Promise<Dialog> {
  return new Promise((resolve) => {
    const unsubscribe = useDialogStore.subscribe(({ dialog }) => {
      unsubscribe();
      resolve(dialog);
    });
  });
}

/** Answers the current or the next dialog without rendering it, and returns that dialog. */
export async function pressDialogButton(label: string): Promise<Dialog> {
  const dialog = useDialogStore.getState().dialog ?? (await waitForDialog());
  const labels = dialog.buttons.map((button) => button.label);
  expect(labels).toContain(label);
  dialog.onClose(labels.indexOf(label));
  return dialog;
}
