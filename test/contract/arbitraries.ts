import fc from 'fast-check';

const latitudeArbitrary = fc.integer({ min: -90e6, max: 90e6 }).map((value) => value / 1e6);
const longitudeArbitrary = fc.integer({ min: -180e6, max: 180e6 }).map((value) => value / 1e6);

export const coordinatesArbitrary = fc.record({ lat: latitudeArbitrary, lng: longitudeArbitrary });

/** About half of these cross the antimeridian. */
export const boundsArbitrary = fc
  .tuple(coordinatesArbitrary, coordinatesArbitrary)
  .map(([first, second]) => ({
    west: first.lng,
    south: Math.min(first.lat, second.lat),
    east: second.lng,
    north: Math.max(first.lat, second.lat),
  }));
