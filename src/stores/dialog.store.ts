import { create } from 'zustand';

import type { IconName } from '@/types/icon.types';

export interface DialogButton {
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
}

export interface Dialog {
  title: string;
  message?: string;
  buttons: DialogButton[];
  cancelLabel?: string;
  /** Receives the index of the pressed button, or null on cancel. */
  onClose: (buttonIndex: number | null) => void;
}

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));
