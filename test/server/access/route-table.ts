import * as contract from '@gingham/contract';
import type { ZodType } from 'zod';

import { DEFAULT_POSITION } from '../../support/factories.ts';
import { SMALL_JPEG } from '../../support/uploads.ts';

/** Requests are sent in this order. The owner is last, because only the owner can delete the spot. */
export const ROLES = ['visitor', 'stranger', 'moderator', 'owner'] as const;

/** For each spot status, the HTTP status codes in the order of ROLES. */
type StatusCodes = Record<contract.SpotStatus, number[]>;

interface RouteCase {
  expected: StatusCodes;
  /** The schema of a successful JSON response. */
  schema?: ZodType;
  query?: object;
  body?: object;
  form?: object;
  file?: Buffer;
}

function repeatForEachSpotStatus(statusCodes: number[]): StatusCodes {
  return { active: statusCodes, hidden: statusCodes, deleted: statusCodes };
}

function allowEveryone(statusCode: number) {
  return repeatForEachSpotStatus([statusCode, statusCode, statusCode, statusCode]);
}

function allowUsers(statusCode: number) {
  return repeatForEachSpotStatus([401, statusCode, statusCode, statusCode]);
}

function allowModerators(statusCode: number) {
  return repeatForEachSpotStatus([401, 403, statusCode, 403]);
}

function allowSignedInViewers(statusCode: number): StatusCodes {
  return {
    active: [401, statusCode, statusCode, statusCode],
    hidden: [401, 404, statusCode, statusCode],
    deleted: [401, 404, 404, 404],
  };
}

function allowOwner(statusCode: number): StatusCodes {
  return {
    active: [401, 403, 403, statusCode],
    hidden: [401, 404, 403, statusCode],
    deleted: [401, 404, 404, 404],
  };
}

const READ_STATUS_CODES: StatusCodes = {
  active: [200, 200, 200, 200],
  hidden: [404, 404, 200, 200],
  deleted: [404, 404, 404, 404],
};

const REPORT_STATUS_CODES: StatusCodes = {
  active: [401, 201, 201, 403],
  hidden: [401, 404, 201, 403],
  deleted: [401, 404, 404, 404],
};

const REVIEW_STATUS_CODES: StatusCodes = { ...allowModerators(200), deleted: [401, 403, 404, 403] };

export const ROUTE_TABLE: Record<string, RouteCase> = {
  'GET /health': { expected: allowEveryone(204) },
  'GET /health/ready': { expected: allowEveryone(204) },

  'GET /auth/methods': { expected: allowEveryone(200), schema: contract.authMethodsSchema },
  'POST /auth/code/request': { expected: allowEveryone(204), body: { email: 'ada@example.com' } },
  // An empty body gets 400 only past the guard, whereas wrong credentials would also get 401.
  'POST /auth/code/verify': { expected: allowEveryone(400), body: {} },
  'POST /auth/login': { expected: allowEveryone(400), body: {} },
  'POST /auth/logout': { expected: allowUsers(204) },

  'GET /me': { expected: allowUsers(200), schema: contract.userSchema },
  'PATCH /me': {
    expected: allowUsers(200),
    schema: contract.userSchema,
    body: { displayName: 'Ada' },
  },
  'DELETE /me': { expected: allowUsers(204) },
  'PUT /me/password': { expected: allowUsers(204), body: { password: 'lemonade in june' } },
  'GET /me/spots': { expected: allowUsers(200), schema: contract.spotPageSchema },
  'GET /me/blocks': { expected: allowUsers(200), schema: contract.blockListSchema },
  'PUT /me/blocks/{userId}': { expected: allowUsers(204) },
  'DELETE /me/blocks/{userId}': { expected: allowUsers(204) },

  'GET /spots': {
    expected: allowEveryone(200),
    schema: contract.spotListSchema,
    query: { ...DEFAULT_POSITION, radiusKm: 1 },
  },
  'POST /spots': {
    expected: allowUsers(201),
    schema: contract.spotSchema,
    body: { type: 'table', ...DEFAULT_POSITION },
  },
  'GET /spots/{id}': { expected: READ_STATUS_CODES, schema: contract.spotSchema },
  'PATCH /spots/{id}': {
    expected: allowOwner(200),
    schema: contract.spotSchema,
    body: { calm: true },
  },
  'DELETE /spots/{id}': { expected: allowOwner(204) },
  'GET /spots/{id}/around': { expected: READ_STATUS_CODES, schema: contract.aroundListSchema },
  'PUT /spots/{id}/confirmation': {
    expected: allowSignedInViewers(200),
    schema: contract.spotSchema,
  },
  'GET /places': {
    expected: allowEveryone(200),
    schema: contract.placeListSchema,
    query: { q: 'paris' },
  },

  'POST /spots/{id}/photos': {
    expected: allowOwner(201),
    schema: contract.photoSchema,
    file: SMALL_JPEG,
  },
  'GET /photos/{id}': { expected: READ_STATUS_CODES },
  'DELETE /photos/{id}': { expected: allowOwner(204) },

  'GET /favourites': { expected: allowUsers(200), schema: contract.favouriteListSchema },
  'DELETE /favourites': { expected: allowUsers(204) },
  'PUT /favourites/{spotId}': { expected: allowSignedInViewers(204) },
  'DELETE /favourites/{spotId}': { expected: allowUsers(204) },

  'POST /spots/{id}/reports': {
    expected: REPORT_STATUS_CODES,
    schema: contract.reportSchema,
    body: { reason: 'other' },
  },
  'GET /moderation/queue': { expected: allowModerators(200), schema: contract.queuePageSchema },
  'POST /spots/{id}/hide': { expected: REVIEW_STATUS_CODES, schema: contract.spotSchema },
  'POST /spots/{id}/restore': { expected: REVIEW_STATUS_CODES, schema: contract.spotSchema },
  'POST /spots/{id}/dismiss': { expected: REVIEW_STATUS_CODES, schema: contract.spotSchema },
  'PUT /moderation/suspensions/{userId}': { expected: allowModerators(204) },
  'DELETE /moderation/suspensions/{userId}': { expected: allowModerators(204) },

  'GET /s/{id}': { expected: READ_STATUS_CODES },
  'GET /terms': { expected: allowEveryone(200) },
  'GET /privacy': { expected: allowEveryone(200) },
  'GET /delete-account': { expected: allowEveryone(200) },
  'POST /delete-account': { expected: allowEveryone(200), form: { email: 'bob@example.com' } },
  'GET /.well-known/apple-app-site-association': { expected: allowEveryone(200) },
  'GET /.well-known/assetlinks.json': { expected: allowEveryone(200) },
};
