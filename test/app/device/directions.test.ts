import { Linking, Platform } from 'react-native';

import { openWalkingDirections } from '@/services/links.service';
import { useToastStore } from '@/stores/toast.store';

const DESTINATION = { lat: 51.5, lng: -0.12 };

function listOpenedUrls() {
  return jest.mocked(Linking.openURL).mock.calls.flat();
}

afterEach(() => jest.mocked(Linking.openURL).mockReset());

if (Platform.OS === 'ios') {
  const legacyUrl = 'https://maps.apple.com/?daddr=51.500000,-0.120000&dirflg=w';
  const unifiedUrl =
    'https://maps.apple.com/directions?destination=51.500000,-0.120000&mode=walking';

  test.each([
    ['17.6', legacyUrl],
    ['18.3.2', legacyUrl],
    ['18.4', unifiedUrl],
    ['18.10', unifiedUrl],
    ['26.0', unifiedUrl],
  ])('iOS %s opens %s', async (version, expectedUrl) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    await openWalkingDirections(DESTINATION);
    expect(listOpenedUrls()).toEqual([expectedUrl]);
  });
}

if (Platform.OS === 'android') {
  test('Android starts walking navigation', async () => {
    await openWalkingDirections(DESTINATION);
    expect(listOpenedUrls()).toEqual(['google.navigation:q=51.500000,-0.120000&mode=w']);
  });

  test('Android falls back to the web URL, and then to any maps app', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found'));
    await openWalkingDirections(DESTINATION);
    expect(listOpenedUrls().slice(1)).toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=51.500000%2C-0.120000&travelmode=walking',
      'geo:0,0?q=51.500000,-0.120000',
    ]);
  });
}

test('the user is told when no app opens directions', async () => {
  useToastStore.setState({ toast: null });
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
  await openWalkingDirections(DESTINATION);
  expect(useToastStore.getState().toast.message).toBe('No app on this device can open that.');
});
