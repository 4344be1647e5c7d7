import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { SpotMarkers } from '@/components/map/SpotMarkers';
import { ZOOM } from '@/constants/map';
import '@/i18n/i18n';
import { setPlatform } from '@/platform/platform';
import { clusterSpots } from '@/utils/cluster-spots';

import { coordinatesArbitrary } from '../support/arbitraries';
import { buildSpot, buildSpots } from '../support/builders';

const zoomArbitrary = fc
  .integer({ min: ZOOM.min * 10, max: ZOOM.max * 10 })
  .map((tenths) => tenths / 10);

/** Up to 300 spots, over an area from the whole world down to a few metres. Too slow to shrink. */
const spotsArbitrary = fc
  .tuple(fc.noShrink(fc.array(coordinatesArbitrary, { maxLength: 300, size: 'max' })), fc.nat(22))
  .map(([points, exponent]) =>
    points.map(({ lat, lng }) => buildSpot({ lat: lat / 2 ** exponent, lng: lng / 2 ** exponent })),
  );

function listSortedIds(spots) {
  return spots.map(({ id }) => id).sort();
}

describe('clustering', () => {
  test('leaves room for a selected spot within 80 markers', () => {
    fc.assert(
      fc.property(spotsArbitrary, zoomArbitrary, (spots, zoom) => {
        const { singleSpots, clusters } = clusterSpots(spots, zoom);
        expect(singleSpots.length + clusters.length).toBeLessThan(80);
      }),
    );
  });

  test('puts every spot in exactly one marker', () => {
    fc.assert(
      fc.property(spotsArbitrary, zoomArbitrary, (spots, zoom) => {
        const { singleSpots, clusters } = clusterSpots(spots, zoom);
        const shownSpots = [...singleSpots, ...clusters.flatMap((cluster) => cluster.spots)];
        expect(listSortedIds(shownSpots)).toEqual(listSortedIds(spots));
      }),
    );
  });

  test('keeps spots at the poles and on the antimeridian', () => {
    const spots = [buildSpot({ lat: 90, lng: 180 }), buildSpot({ lat: -90, lng: -180 })];
    expect(clusterSpots(spots, ZOOM.street).singleSpots).toEqual(spots);
  });

  test('gives the same keys whatever the order of the spots', () => {
    const listKeys = (spots, zoom) => clusterSpots(spots, zoom).clusters.map(({ key }) => key);
    fc.assert(
      fc.property(spotsArbitrary, zoomArbitrary, (spots, zoom) => {
        expect(listKeys([...spots].reverse(), zoom)).toEqual(listKeys(spots, zoom));
      }),
    );
  });

  test('splits a cluster at its expansion zoom', () => {
    const spots = [buildSpot({ lng: 11.575 }), buildSpot({ lng: 11.576 })];
    const [{ expansionZoom }] = clusterSpots(spots, ZOOM.town).clusters;
    expect(clusterSpots(spots, expansionZoom).singleSpots).toEqual(spots);
  });

  test.each([ZOOM.town, ZOOM.max])('gives stacked spots no expansion zoom at zoom %i', (zoom) => {
    const spots = buildSpots(3);
    expect(clusterSpots(spots, zoom).clusters).toMatchObject([{ expansionZoom: null, spots }]);
  });
});

test('selecting another pin renders only the two markers that change', () => {
  const MapMarker = jest.fn(() => null);
  setPlatform({ MapMarker });
  const singleSpots = ['First', 'Second', 'Third'].map((name, lng) => buildSpot({ name, lng }));
  const props = {
    spots: [...singleSpots, ...buildSpots(5)],
    zoom: ZOOM.street,
    onSpotPress() {},
    onClusterPress() {},
  };
  const listRenderedIds = () => MapMarker.mock.calls.map(([{ testID }]) => testID).sort();
  render(<SpotMarkers {...props} selectedSpot={singleSpots[0]} />);
  expect(listRenderedIds()).toEqual(['First', 'Second', 'Third', 'cluster-5']);

  MapMarker.mockClear();
  screen.rerender(<SpotMarkers {...props} selectedSpot={singleSpots[1]} />);
  expect(listRenderedIds()).toEqual(['First', 'Second']);
});
