import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { AttributesStep } from '@/components/spot-form/AttributesStep';
import { useDraftsStore } from '@/stores/drafts.store';

import { emitMapEvent, emitNativeEvent, listNativeMarkers } from '../support/native-map';
import { launchApp, pressControl, pressHardwareBack, SPOT } from '../support/render-app';

jest.mock('@/components/spot-form/AttributesStep', () => ({ AttributesStep: jest.fn() }));
jest.useFakeTimers();

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function pressFirstMarker() {
  await emitMapEvent('onMapReady');
  await waitFor(() => expect(listNativeMarkers()).toHaveLength(1));
  await emitNativeEvent(listNativeMarkers()[0], 'onPress', { action: 'marker-press' });
}

async function openAddForm() {
  await launchApp({ isSignedIn: true });
  await pressControl('button', 'Add spot');
  await findHeading('Where is it?');
}

async function enterDetails(name: string) {
  await pressControl('button', 'Next');
  await pressControl('radio', /Picnic table/);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name (optional)'), name));
}

test('the app opens on the map, where a marker leads through its preview to the spot', async () => {
  await launchApp();
  await pressFirstMarker();
  await pressControl('button', /Sunset bench/);
  expect(await findHeading('Sunset bench')).toBeOnTheScreen();
});

test.each([
  ['Favourites', 'No favourites yet. Tap the heart on a spot.'],
  ['My spots', 'Add your first spot'],
  ['Profile', 'Delete account'],
])('the %s tab renders', async (tabLabel, expectedText) => {
  await launchApp({ isSignedIn: true });
  await act(async () => fireEvent.press(screen.getByText(tabLabel)));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the Filters sheet disables "Nearby only" while location is refused', async () => {
  await launchApp();
  await pressControl('button', /Filters/);
  expect(await screen.findByRole('switch', { name: /Nearby only/ })).toBeDisabled();
});

test.each(['gingham://s/', 'https://gingham.example.com/s/'])(
  'a %s link opens its spot from a cold start, and Back leads to the map',
  async (urlPrefix) => {
    await launchApp({ initialUrl: urlPrefix + SPOT.id });
    expect(await findHeading('Sunset bench')).toBeOnTheScreen();
    await pressControl('button', 'Back');
    expect(await findHeading('Explore')).toBeOnTheScreen();
    expect(screen.queryByText('Directions')).toBeNull();
  },
);

test('a crash in the form offers Back and keeps the draft', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(AttributesStep).mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await openAddForm();
  await enterDetails('Oak table');
  await pressControl('button', 'Next');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  jest.mocked(AttributesStep).mockReset();
  consoleError.mockRestore();

  await pressControl('button', 'Back');
  await pressControl('button', 'Add spot');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Back');
  expect(await screen.findByDisplayValue('Oak table')).toBeOnTheScreen();
});

test('a position that arrives after the pin step has closed does not move the spot', async () => {
  let deliverFix;
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValueOnce({ status: 'granted' });
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockReturnValueOnce(new Promise((resolve) => (deliverFix = resolve)));
  await openAddForm();
  const [{ values: initialValues }] = useDraftsStore.getState().drafts;

  await pressControl('button', 'Locate me');
  await pressControl('button', 'Next');
  await act(async () => deliverFix({ coords: { latitude: 1, longitude: 2, accuracy: 5 } }));

  expect(useDraftsStore.getState().drafts[0].values).toEqual(initialValues);
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test("returns to the form's previous step", async () => {
      await openAddForm();
      await pressControl('button', 'Next');
      await findHeading('What is here?');
      await pressHardwareBack();
      expect(await findHeading('Where is it?')).toBeOnTheScreen();
    });

    test('closes an unchanged form without asking', async () => {
      await openAddForm();
      await pressHardwareBack();
      expect(await findHeading('Explore')).toBeOnTheScreen();
      expect(screen.queryByText('Where is it?')).toBeNull();
    });

    test('asks before closing a changed form, and then cancels only the question', async () => {
      await openAddForm();
      await enterDetails('Oak table');
      await pressHardwareBack();
      await pressHardwareBack();
      expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
      await pressHardwareBack();
      expect(screen.queryByText('Leave without saving?')).toBeNull();
      expect(await findHeading('Where is it?')).toBeOnTheScreen();
    });

    test('closes the preview card on the map', async () => {
      await launchApp();
      await pressFirstMarker();
      await screen.findByText('Sunset bench');
      await pressHardwareBack();
      expect(screen.queryByText('Sunset bench')).toBeNull();
    });
  });
}
