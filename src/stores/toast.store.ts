import { create } from 'zustand';

export interface Toast {
  /** Lets whoever showed the toast dismiss it without affecting a later one. */
  id?: string;
  message: string;
  tone: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

/** One toast shows at a time, and a new one replaces it. */
export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));
