import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';

import { APP_CONFIG } from '@/constants/app-config';
import { i18n } from '@/i18n/i18n';
import { useSessionStore } from '@/stores/session.store';
import { hasErrorCode, toRequestError } from '@/utils/request-error';

import { expireSession } from './session.service';

const REQUEST_TIMEOUT_MS = 15_000;

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

// No default Content-Type: axios would serialise a photo's FormData as JSON.
export const httpClient = axios.create({ baseURL: APP_CONFIG.apiUrl, timeout: REQUEST_TIMEOUT_MS });

httpClient.interceptors.request.use((config) => {
  const { token } = useSessionStore.getState();
  if (token) config.headers.Authorization ??= formatAuthorization(token);
  config.headers['Accept-Language'] = i18n.language;
  return config;
});

httpClient.interceptors.response.use(undefined, async (error: unknown) => {
  if (!isAxiosError(error) || isCancel(error)) throw error;
  const requestError = toRequestError(error);
  const { token } = useSessionStore.getState();
  // A late 401 for an earlier token must not end the current session.
  const usedCurrentToken =
    token && error.config?.headers.Authorization === formatAuthorization(token);
  if (requestError.code === 'unauthenticated' && usedCurrentToken) await expireSession();
  throw requestError;
});

export async function fetchJson<Body>(path: string, config?: AxiosRequestConfig): Promise<Body> {
  return (await httpClient.get<Body>(path, config)).data;
}

/** Treats a 404 as success: an earlier attempt whose response was lost already deleted it. */
export async function deleteIfPresent(path: string): Promise<void> {
  try {
    await httpClient.delete(path);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
