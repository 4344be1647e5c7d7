import fc from 'fast-check';

/** Uniform, unlike fc.double, which draws mostly values near zero. */
function createDegreesArbitrary(limit: number) {
  return fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((units) => units / 1e5);
}

export const coordinatesArbitrary = fc.record({
  lat: createDegreesArbitrary(90),
  lng: createDegreesArbitrary(180),
});
