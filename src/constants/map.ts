export const ZOOM = { min: 2, town: 13, street: 16, spot: 17, pin: 18, max: 20 } as const;

export const VIEW_DEBOUNCE_MS = 400;

/** The queried area relative to the visible one, so that a short pan reveals no empty edge. */
export const OVERSCAN_FACTOR = 1.2;

/** Each marker is a native view drawn into a bitmap, so their number is bounded. */
export const MAX_MARKER_COUNT = 80;

export const NEARBY_RADII_KM = [1, 2, 5, 10] as const;
export const DEFAULT_NEARBY_RADIUS_KM = 2;

export const LIST_SNAP_INDEXES = { collapsed: 0, half: 1 };
