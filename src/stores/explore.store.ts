import type { Coordinates } from '@gingham/contract';
import { create } from 'zustand';

import type { MapCamera } from '@/types/map.types';

interface ExploreState {
  /** A camera move that another screen requested. The map clears it once applied. */
  requestedCamera: MapCamera | null;
  /** Where the camera last stopped. */
  center: Coordinates | null;
  selectedSpotId: string | null;
}

/** Never persisted: the app keeps no history of views. */
export const useExploreStore = create<ExploreState>(() => ({
  requestedCamera: null,
  center: null,
  selectedSpotId: null,
}));

export function requestCameraMove(requestedCamera: MapCamera): void {
  useExploreStore.setState({ requestedCamera });
}

export function selectSpot(selectedSpotId: string | null): void {
  useExploreStore.setState({ selectedSpotId });
}
