import { create } from 'zustand';

import type { SpotDraft } from '@/types/draft.types';

export const useDraftsStore = create<{ drafts: SpotDraft[] }>(() => ({ drafts: [] }));
