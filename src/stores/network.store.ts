import { create } from 'zustand';

export const useNetworkStore = create(() => ({ isOffline: false }));
