import type { Page, Request, Route } from '@playwright/test';

import { API_URL, APP_URL } from './addresses.ts';

/** Chromium logs this for every response with an error status and for every failed request. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

export interface RequestMatcher {
  method?: string;
  path: RegExp;
}

export const MAP_REQUEST: RequestMatcher = { method: 'GET', path: /^\/spots\?bbox/ };
export const CREATE_SPOT_REQUEST: RequestMatcher = { method: 'POST', path: /^\/spots$/ };
export const UPLOAD_REQUEST: RequestMatcher = { method: 'POST', path: /\/photos$/ };
export const ANY_REQUEST: RequestMatcher = { path: /./ };

function matchesRequest(request: Request, { method, path }: RequestMatcher) {
  const { origin, pathname, search } = new URL(request.url());
  return (
    origin === API_URL && (!method || request.method() === method) && path.test(pathname + search)
  );
}

/** Records the page's requests and errors, and injects faults between the app and the server. */
export class NetworkMonitor {
  private readonly requests: Request[] = [];
  private readonly errorMessages: string[] = [];
  private allowsFailedRequests = false;

  constructor(private readonly page: Page) {
    page.on('request', (request) => this.requests.push(request));
    page.on('pageerror', (error) => this.errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error')
        this.errorMessages.push(`${message.text()} ${message.location().url}`);
    });
  }

  /** For a test in which a request is meant to fail. Any other console error still fails it. */
  allowFailedRequests() {
    this.allowsFailedRequests = true;
  }

  listProblems() {
    const foreignUrls = this.requests
      .map((request) => request.url())
      .filter(
        (url) => !url.startsWith('data:') && ![APP_URL, API_URL].includes(new URL(url).origin),
      );
    const unexpectedErrors = this.errorMessages.filter(
      (message) => !(this.allowsFailedRequests && FAILED_REQUEST_MESSAGE.test(message)),
    );
    return [...foreignUrls, ...unexpectedErrors];
  }

  listRequests(matcher: RequestMatcher) {
    return this.requests.filter((request) => matchesRequest(request, matcher));
  }

  /** The centre of the area that the map last asked for. */
  getLastQueriedCenter() {
    const request = this.listRequests(MAP_REQUEST).at(-1);
    if (!request) return undefined;
    const [west, south, east, north] = new URL(request.url()).searchParams
      .get('bbox')
      .split(',')
      .map(Number);
    return { lat: (south + north) / 2, lng: (west + east) / 2 };
  }

  async setOffline(isOffline: boolean) {
    this.allowFailedRequests();
    await this.page.context().setOffline(isOffline);
  }

  async interceptRequests(matcher: RequestMatcher, handleRoute: (route: Route) => unknown) {
    this.allowFailedRequests();
    await this.page.route(`${API_URL}/**`, (route, request) =>
      matchesRequest(request, matcher) ? handleRoute(route) : route.fallback(),
    );
  }

  failRequests(matcher: RequestMatcher) {
    return this.interceptRequests(matcher, (route) => route.abort('connectionrefused'));
  }

  respondWithError(matcher: RequestMatcher, statusCode: number, code: string) {
    return this.interceptRequests(matcher, (route) =>
      route.fulfill({ status: statusCode, json: { statusCode, code, message: code } }),
    );
  }

  /** Holds matching requests until the returned function is called. */
  async holdRequests(matcher: RequestMatcher) {
    let releaseRequests: () => void;
    const release = new Promise<void>((resolve) => (releaseRequests = resolve));
    await this.interceptRequests(matcher, (route) => release.then(() => route.fallback()));
    return releaseRequests;
  }

  /** The next POST to a URL ending in `pathSuffix` reaches the server, but its response is lost. */
  async dropNextResponse(pathSuffix: string) {
    this.allowFailedRequests();
    const session = await this.page.context().newCDPSession(this.page);
    let hasDropped = false;
    session.on('Fetch.requestPaused', ({ requestId, request }) => {
      if (hasDropped || request.method !== 'POST')
        return session.send('Fetch.continueRequest', { requestId });
      hasDropped = true;
      return session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
    });
    await session.send('Fetch.enable', {
      patterns: [{ urlPattern: `*${pathSuffix}`, requestStage: 'Response' }],
    });
  }

  removeFaults() {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }
}
