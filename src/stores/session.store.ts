import type { User } from '@gingham/contract';
import { create } from 'zustand';

/** Selects the title of the Sign in screen. */
export type SignInReason = 'general' | 'favourite' | 'addSpot' | 'report' | 'confirm' | 'expired';

interface SessionState {
  token: string | null;
  user: User | null;
  /** True from a 401 response until the Sign in screen has been shown. */
  isExpired: boolean;
  /** The navigator shows the Sign in screen while this is set. */
  signInReason: SignInReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  user: null,
  isExpired: false,
  signInReason: null,
}));
