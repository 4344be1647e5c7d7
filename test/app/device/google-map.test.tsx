import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import MapView from 'react-native-maps';
import NativeMapsModule from 'react-native-maps/src/specs/NativeAirMapsModule';

import { GoogleMapMarker } from '@/platform/phone/GoogleMapMarker';
import { GoogleMapView } from '@/platform/phone/GoogleMapView';
import type { MapHandle } from '@/platform/platform';
import { GOOGLE_MAP_STYLES } from '@/theme/map-styles';

import {
  emitMapEvent,
  emitNativeEvent,
  listNativeMarkers,
  queryNativeMap,
} from '../support/native-map';

const TARGET = { center: { lat: 52, lng: 13 }, zoom: 13 };
const GOOGLE_TARGET = { center: { latitude: 52, longitude: 13 }, zoom: 13, heading: 0, pitch: 0 };
const REGION = { latitude: 50, longitude: 13, latitudeDelta: 20, longitudeDelta: 10 };

const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();
const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();

function renderMap(overrides = {}) {
  const props = {
    ref: createRef<MapHandle>(),
    initialCamera: { center: { lat: 48, lng: 11 }, zoom: 16 },
    colorScheme: 'light' as const,
    isAnimated: true,
    userPosition: null,
    onCameraIdle: jest.fn(),
    onGestureStart: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<GoogleMapView {...props} />);
  return props;
}

async function renderReadyMap(overrides = {}) {
  const props = renderMap(overrides);
  await emitMapEvent('onMapReady');
  return props;
}

function startMove({ isGesture }) {
  return emitMapEvent('onRegionChangeStart', { region: REGION, isGesture });
}

describe('the native map', () => {
  test('starts at the initial camera and is not controlled', () => {
    renderMap();
    const { initialCamera, camera, region } = queryNativeMap().props;
    expect(initialCamera).toMatchObject({ center: { latitude: 48, longitude: 11 }, zoom: 16 });
    expect([camera, region]).toEqual([undefined, undefined]);
  });

  test("has rotation, tilt and Google's own controls turned off", () => {
    renderMap();
    expect(queryNativeMap().props).toMatchObject({
      rotateEnabled: false,
      pitchEnabled: false,
      toolbarEnabled: false,
      moveOnMarkerPress: false,
      showsMyLocationButton: false,
    });
  });

  test("keeps Google's logo above the bottom inset", () => {
    renderMap({ bottomInset: 64 });
    expect(queryNativeMap().props.mapPadding).toEqual({ top: 0, right: 0, bottom: 64, left: 0 });
  });

  test('changes its style with the colour scheme', () => {
    const props = renderMap();
    screen.rerender(<GoogleMapView {...props} colorScheme="dark" />);
    expect(JSON.parse(queryNativeMap().props.customMapStyleString)).toEqual(GOOGLE_MAP_STYLES.dark);
  });

  test('shows the location layer, which prompts on iOS, only once a position is known', () => {
    const props = renderMap();
    expect(queryNativeMap().props.showsUserLocation).toBe(false);
    screen.rerender(<GoogleMapView {...props} userPosition={TARGET.center} />);
    expect(queryNativeMap().props.showsUserLocation).toBe(true);
  });
});

describe('a camera move', () => {
  test('is animated on a ready map', async () => {
    const { ref } = await renderReadyMap();
    ref.current.moveCamera(TARGET);
    expect(animateCamera.mock.calls).toEqual([[GOOGLE_TARGET]]);
  });

  test('is not animated when motion is reduced', async () => {
    const { ref } = await renderReadyMap({ isAnimated: false });
    ref.current.moveCamera(TARGET);
    expect(setCamera.mock.calls).toEqual([[GOOGLE_TARGET]]);
    expect(animateCamera).not.toHaveBeenCalled();
  });

  test('is deferred until the map is ready, and only the latest one is applied', async () => {
    const { ref } = renderMap();
    ref.current.moveCamera({ center: { lat: 1, lng: 1 }, zoom: 5 });
    ref.current.moveCamera(TARGET);
    expect(setCamera).not.toHaveBeenCalled();
    await emitMapEvent('onMapReady');
    expect(setCamera.mock.calls).toEqual([[GOOGLE_TARGET]]);
    expect(animateCamera).not.toHaveBeenCalled();
  });

  test('is applied again when the map is re-attached', async () => {
    const { ref } = await renderReadyMap();
    ref.current.moveCamera(TARGET);
    await emitMapEvent('onMapReady');
    expect(setCamera.mock.calls).toEqual([[GOOGLE_TARGET]]);
  });

  test('does not undo a later pan when the map is re-attached', async () => {
    const { ref } = await renderReadyMap();
    ref.current.moveCamera(TARGET);
    await startMove({ isGesture: true });
    await emitMapEvent('onMapReady');
    expect(setCamera).not.toHaveBeenCalled();
  });

  test.each([
    { isGesture: true, callCount: 1 },
    { isGesture: false, callCount: 0 },
  ])('with isGesture $isGesture reports $callCount gestures', async ({ isGesture, callCount }) => {
    const { onGestureStart } = await renderReadyMap();
    await startMove({ isGesture });
    expect(onGestureStart).toHaveBeenCalledTimes(callCount);
  });
});

describe('a camera stop', () => {
  test("reports the camera's centre and zoom with the region's bounds", async () => {
    const { onCameraIdle } = await renderReadyMap();
    NativeMapsModule.getCamera.mockResolvedValueOnce(GOOGLE_TARGET);
    await emitMapEvent('onRegionChangeComplete', { region: REGION });
    expect(onCameraIdle).toHaveBeenCalledWith({
      ...TARGET,
      bounds: { west: 8, south: 40, east: 18, north: 60 },
    });
  });

  test('wraps the centre and the bounds across the antimeridian', async () => {
    const { onCameraIdle } = await renderReadyMap();
    const center = { latitude: 50, longitude: 182 };
    NativeMapsModule.getCamera.mockResolvedValueOnce({ center, zoom: 5 });
    await emitMapEvent('onRegionChangeComplete', { region: { ...REGION, ...center } });
    expect(onCameraIdle).toHaveBeenCalledWith({
      center: { lat: 50, lng: -178 },
      zoom: 5,
      bounds: { west: 177, south: 40, east: -173, north: 60 },
    });
  });

  test('is ignored when the native map no longer exists', async () => {
    const { onCameraIdle } = await renderReadyMap();
    NativeMapsModule.getCamera.mockRejectedValueOnce(new Error('E_MAP_CAMERA'));
    await emitMapEvent('onRegionChangeComplete', { region: REGION });
    expect(onCameraIdle).not.toHaveBeenCalled();
  });

  test('is ignored when another gesture starts before the camera has been read', async () => {
    const { onCameraIdle } = await renderReadyMap();
    let resolveCamera;
    NativeMapsModule.getCamera.mockReturnValueOnce(
      new Promise((resolve) => (resolveCamera = resolve)),
    );
    await emitMapEvent('onRegionChangeComplete', { region: REGION });
    await startMove({ isGesture: true });
    await act(async () => resolveCamera(GOOGLE_TARGET));
    expect(onCameraIdle).not.toHaveBeenCalled();
  });
});

describe('a press', () => {
  test('on the map reaches its handler', async () => {
    const { onPress } = await renderReadyMap();
    await emitMapEvent('onPress', { action: 'press' });
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test("that bubbles up from a marker does not reach the map's handler", async () => {
    const { onPress } = await renderReadyMap();
    await emitMapEvent('onPress', { action: 'marker-press' });
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('a marker', () => {
  async function renderMarker(onPress = jest.fn()) {
    const children = (
      <GoogleMapMarker lat={48} lng={11} size={44} zIndex={2} testID="marker" onPress={onPress}>
        <Text>Icon</Text>
      </GoogleMapMarker>
    );
    await renderReadyMap({ children });
    return listNativeMarkers()[0];
  }

  afterEach(() => jest.useRealTimers());

  test('is centred on its coordinates', async () => {
    const { props } = await renderMarker();
    expect(props.coordinate).toEqual({ latitude: 48, longitude: 11 });
    expect(props.anchor).toEqual({ x: 0.5, y: 0.5 });
  });

  test('has a root view of fixed size that cannot be flattened', async () => {
    const marker = await renderMarker();
    const rootView = marker.findByProps({ collapsable: false });
    expect(rootView.props.style).toEqual({ width: 44, height: 44 });
  });

  test('reports a press', async () => {
    const onPress = jest.fn();
    await emitNativeEvent(await renderMarker(onPress), 'onPress', { action: 'marker-press' });
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('is redrawn until shortly after its layout', async () => {
    jest.useFakeTimers();
    const marker = await renderMarker();
    act(() => jest.advanceTimersByTime(5000));
    expect(marker.props.tracksViewChanges).toBe(true);
    fireEvent(screen.getByText('Icon'), 'layout');
    act(() => jest.advanceTimersByTime(1000));
    expect(marker.props.tracksViewChanges).toBe(false);
  });
});
