import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/services/http-client';

type RouteHandler = (request: InternalAxiosRequestConfig) => { status?: number; data?: unknown };

export function throwNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Answers requests from `routes`, keyed as "GET /spots". Any other request is a network error. */
export function stubApi(routes: Record<string, RouteHandler>) {
  httpClient.defaults.adapter = async (config) => {
    const handleRoute = routes[`${config.method.toUpperCase()} ${config.url}`] ?? throwNetworkError;
    return { status: 200, statusText: '', headers: {}, data: null, config, ...handleRoute(config) };
  };
}
