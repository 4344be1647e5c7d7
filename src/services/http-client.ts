import axios, {
  type AxiosRequestConfig,
  CanceledError,
  type InternalAxiosRequestConfig,
  isAxiosError,
  isCancel,
} from 'axios';

import { APP_CONFIG } from '@/constants/app-config';
import { i18n } from '@/i18n/i18n';
import { useSessionStore } from '@/stores/session.store';
import { hasErrorCode, toRequestError } from '@/utils/request-error';

import { expireSession } from './session.service';

const REQUEST_TIMEOUT_MS = 15_000;

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

/** True if the request carried a token that is no longer the current one. */
function isFromEndedSession(config: InternalAxiosRequestConfig | undefined): boolean {
  const sentAuthorization = config?.headers.Authorization;
  const { token } = useSessionStore.getState();
  return Boolean(sentAuthorization) && sentAuthorization !== formatAuthorization(token ?? '');
}

// No default Content-Type: axios would serialise a photo's FormData as JSON.
export const httpClient = axios.create({ baseURL: APP_CONFIG.apiUrl, timeout: REQUEST_TIMEOUT_MS });

httpClient.interceptors.request.use((config) => {
  const { token } = useSessionStore.getState();
  if (token) config.headers.Authorization ??= formatAuthorization(token);
  config.headers['Accept-Language'] = i18n.language;
  return config;
});

// The outcome of a request from an ended session is dropped, so that it cannot reach the next user.
httpClient.interceptors.response.use(
  (response) => {
    if (isFromEndedSession(response.config)) throw new CanceledError();
    return response;
  },
  async (error: unknown) => {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    const requestError = toRequestError(error);
    const isStale = isFromEndedSession(error.config);
    if (requestError.code !== 'unauthenticated') throw isStale ? new CanceledError() : requestError;

    if (!isStale && error.config?.headers.Authorization) await expireSession();
    throw requestError;
  },
);

export async function fetchJson<Body>(path: string, config?: AxiosRequestConfig): Promise<Body> {
  return (await httpClient.get<Body>(path, config)).data;
}

/** Treats a 404 as success: an earlier attempt whose response was lost already deleted it. */
export async function deleteIfPresent(path: string, signal?: AbortSignal): Promise<void> {
  try {
    await httpClient.delete(path, { signal });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
