import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { useNetworkStore } from '@/stores/network.store';

import { dismissReadFailureToast } from './query-client';
import { dismissToast, showToast } from './toast.service';

const OFFLINE_TOAST_ID = 'offline';

function applyNetworkState({ isConnected }: NetInfoState): void {
  // `isConnected` is null while unknown, which is not offline.
  const isOffline = isConnected === false;
  useNetworkStore.setState({ isOffline });
  onlineManager.setOnline(!isOffline);
  if (isOffline) dismissReadFailureToast();
  else dismissToast(OFFLINE_TOAST_ID);
}

export async function startNetworkMonitor(): Promise<void> {
  // The reachability probe would poll Google. Configuring drops listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() => NetInfo.addEventListener(applyNetworkState));
  applyNetworkState(await NetInfo.fetch());
}

/** Returns false, and tells the user, when the device is offline. */
export function ensureOnline(): boolean {
  const { isOffline } = useNetworkStore.getState();
  if (isOffline)
    showToast({ id: OFFLINE_TOAST_ID, tone: 'error', message: i18n.t('offline.title') });
  return !isOffline;
}
