import { useCallback, useState } from 'react';

import { LIST_SNAP_INDEXES } from '@/constants/map';
import { requestCameraMove, selectSpot } from '@/stores/explore.store';
import type { SpotCluster } from '@/utils/cluster-spots';

interface SheetState {
  snapIndex: number;
  /** Restricts the list to the spots of a cluster that cannot split. */
  clusterSpotIds: string[] | null;
}

interface ExploreSelection extends SheetState {
  isListOpen: boolean;
  setSnapIndex: (snapIndex: number) => void;
  /** Shows a spot's preview card, or none for null, and collapses the list. */
  previewSpot: (spotId: string | null) => void;
  openCluster: (cluster: SpotCluster) => void;
}

const COLLAPSED_LIST: SheetState = { snapIndex: LIST_SNAP_INDEXES.collapsed, clusterSpotIds: null };

/** What a press on the map does. The callbacks are stable, so that markers do not re-render. */
export function useExploreSelection(): ExploreSelection {
  const [sheetState, setSheetState] = useState(COLLAPSED_LIST);

  const setSnapIndex = useCallback((snapIndex: number) => {
    setSheetState((state) =>
      snapIndex > LIST_SNAP_INDEXES.collapsed ? { ...state, snapIndex } : COLLAPSED_LIST,
    );
  }, []);

  const previewSpot = useCallback((spotId: string | null) => {
    selectSpot(spotId);
    setSheetState(COLLAPSED_LIST);
  }, []);

  const openCluster = useCallback(({ lat, lng, spots, expansionZoom }: SpotCluster) => {
    selectSpot(null);
    if (expansionZoom !== null) requestCameraMove({ center: { lat, lng }, zoom: expansionZoom });
    else
      setSheetState({
        snapIndex: LIST_SNAP_INDEXES.half,
        clusterSpotIds: spots.map(({ id }) => id),
      });
  }, []);

  const isListOpen = sheetState.snapIndex > LIST_SNAP_INDEXES.collapsed;
  return { ...sheetState, isListOpen, setSnapIndex, previewSpot, openCluster };
}
