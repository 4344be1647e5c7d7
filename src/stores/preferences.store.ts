import { create } from 'zustand';

import type { UnitSystem } from '@/utils/distance';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

interface PreferencesState {
  theme: (typeof THEME_PREFERENCES)[number];
  unitSystem: UnitSystem;
}

export const usePreferencesStore = create<PreferencesState>(() => ({
  theme: 'system',
  unitSystem: 'metric',
}));
