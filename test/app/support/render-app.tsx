import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';

import { phonePlatform } from '@/platform/phone/phone-platform';
import { queryClient } from '@/services/query-client';
import { erasePersonalData, startSession } from '@/services/session.service';
import { useDialogStore } from '@/stores/dialog.store';
import { selectSpot } from '@/stores/explore.store';

import { createApp } from '../../../app/create-app';
import { stubApi } from './api-stub';
import { buildSpot, buildUser } from './builders';

configure({ asyncUtilTimeout: 30_000 });

export const SPOT = buildSpot({ name: 'Sunset bench' });
const USER = buildUser();
const App = createApp(phonePlatform);

beforeEach(() => {
  stubApi({
    'GET /spots': ({ params }) => ({
      data: { items: params.bbox ? [SPOT] : [], truncated: false },
    }),
    [`GET /spots/${SPOT.id}`]: () => ({ data: SPOT }),
    [`GET /spots/${SPOT.id}/around`]: () => ({ data: { items: [] } }),
    'GET /me': () => ({ data: USER }),
    'GET /me/blocks': () => ({ data: { items: [] } }),
    'GET /me/spots': () => ({ data: { items: [], nextCursor: null } }),
    'GET /favourites': () => ({ data: { items: [] } }),
  });
});

afterEach(async () => {
  await erasePersonalData();
  selectSpot(null);
  useDialogStore.setState({ dialog: null });
  queryClient.clear();
});

export async function launchApp({ initialUrl = null, isSignedIn = false } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  render(<App />);
  await screen.findAllByRole('button');
  if (isSignedIn) await act(() => startSession({ token: 'token', user: USER, isNew: false }));
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
