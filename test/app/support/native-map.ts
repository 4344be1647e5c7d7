import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const MAP_VIEW_NAME = Platform.select({ ios: 'RNMapsGoogleMapView', android: 'RNMapsMapView' });
const MARKER_NAME = Platform.select({ ios: 'RNMapsGoogleMarker', android: 'RNMapsMarker' });

export function queryNativeMap() {
  return screen.UNSAFE_queryByType(MAP_VIEW_NAME);
}

export function listNativeMarkers() {
  return screen.UNSAFE_queryAllByType(MARKER_NAME);
}

/** Calls the handler that the native view holds, so the library's own event code runs too. */
export async function emitNativeEvent(view, handlerName: string, nativeEvent = {}) {
  await act(async () => view.props[handlerName]({ nativeEvent }));
}

export function emitMapEvent(handlerName: string, nativeEvent = {}) {
  return emitNativeEvent(queryNativeMap(), handlerName, nativeEvent);
}
