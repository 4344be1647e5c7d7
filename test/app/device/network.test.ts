import { onlineManager } from '@tanstack/react-query';
import { DeviceEventEmitter } from 'react-native';

import { ensureOnline, startNetworkMonitor } from '@/services/network.service';

jest.useFakeTimers();

function emitNetworkState(isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'other', isConnected });
}

beforeEach(() => startNetworkMonitor());

test('NetInfo sends no reachability probe to Google', async () => {
  emitNetworkState(true);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetch).not.toHaveBeenCalled();
});

test('a lost connection blocks writes and pauses queries', () => {
  emitNetworkState(false);
  expect([ensureOnline(), onlineManager.isOnline()]).toEqual([false, false]);
});

test.each([true, null])('isConnected %s counts as online', (isConnected) => {
  emitNetworkState(false);
  emitNetworkState(isConnected);
  expect([ensureOnline(), onlineManager.isOnline()]).toEqual([true, true]);
});
