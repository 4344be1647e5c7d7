import type { Block } from '@gingham/contract';
import { create } from 'zustand';

export const useBlocksStore = create<{ blocks: Block[] }>(() => ({ blocks: [] }));
