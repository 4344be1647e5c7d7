import { randomUUID } from 'node:crypto';
import { stringify } from 'node:querystring';

import type { Backend } from '../../support/backend.ts';
import { createModerator, createPhoto, createSpot, createUser } from '../../support/factories.ts';
import { SMALL_JPEG } from '../../support/uploads.ts';

export const JSON_TYPE = 'application/json';
export const FORM_TYPE = 'application/x-www-form-urlencoded';
export const MULTIPART_TYPE = 'multipart/form-data';

export type Route = Awaited<ReturnType<typeof listRoutes>>[number];

/** Reads each route and the location and name of each of its inputs from the OpenAPI document. */
export async function listRoutes(backend: Backend) {
  const { body: document } = await backend.request().get('/openapi.json').expect(200);
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters, requestBody }]) => {
      const [contentType] = Object.keys(requestBody?.content ?? {});
      const bodyFields = Object.keys(requestBody?.content[contentType].schema.properties ?? {});
      return {
        name: `${method.toUpperCase()} ${path}`,
        method,
        path,
        contentType,
        inputs: [
          ...parameters.map((parameter) => ({ location: parameter.in, name: parameter.name })),
          ...bodyFields.map((name) => ({ location: 'body', name })),
        ],
      };
    }),
  );
}

async function createPathParameters(backend: Backend, { path }: Route, user) {
  if (path.includes('{userId}')) return { userId: (await createUser(backend)).id };
  if (!path.includes('{')) return {};

  const owner = path.endsWith('/reports') ? await createUser(backend) : user;
  const spot = await createSpot(backend, owner);
  if (path.startsWith('/photos')) return { id: (await createPhoto(backend, owner, spot)).id };
  return { id: spot.id, spotId: spot.id };
}

/** Returns a request that passes validation, from a new user who is permitted to send it. */
export async function createValidRequest(backend: Backend, route: Route) {
  const user = await createModerator(backend);
  const { email } = user;
  const inputsByRoute = {
    'GET /spots': { query: { bbox: '0,0,2,2', lat: 1, lng: 1, radiusKm: 1 } },
    'GET /places': { query: { q: 'Paris' } },
    'POST /auth/code/request': { body: { email } },
    'POST /auth/code/verify': { body: { email, code: '123456' } },
    'POST /auth/login': { body: { email, password: 'lemonade in june' } },
    'PUT /me/password': { body: { password: 'lemonade in june' } },
    'PATCH /me': { body: { displayName: 'Zoë' } },
    'POST /spots': { body: { type: 'bench', lat: 1, lng: 1 } },
    'POST /spots/{id}/photos': { body: { id: randomUUID() } },
    'POST /spots/{id}/reports': { body: { reason: 'other' } },
    'POST /delete-account': { body: { email } },
  };
  const path = await createPathParameters(backend, route, user);
  return { user, path, query: {}, body: {}, ...inputsByRoute[route.name] };
}

export function replaceInput(request, { location, name }, value: unknown) {
  return { ...request, [location]: { ...request[location], [name]: value } };
}

/** URLs and forms carry UTF-8 text only. */
function toText(value: unknown) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

/** An array becomes a repeated field. */
function toTextFields(fields: object) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, [value].flat().map(toText)]),
  );
}

/** Returns the request without a body, so that the caller can add one. */
export function buildRequest(backend: Backend, route: Route, { user, path, query }) {
  const url = route.path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(toText(path[name])));
  return backend.request(user)[route.method](`${url}?${stringify(toTextFields(query))}`);
}

export function sendRequest(backend: Backend, route: Route, request) {
  const pendingRequest = buildRequest(backend, route, request);
  switch (route.contentType) {
    case JSON_TYPE:
      return pendingRequest.send(request.body);
    case FORM_TYPE:
      return pendingRequest.type(FORM_TYPE).send(stringify(toTextFields(request.body)));
    case MULTIPART_TYPE:
      return pendingRequest
        .field(toTextFields(request.body))
        .attach('file', SMALL_JPEG, 'photo.jpg');
    default:
      return pendingRequest;
  }
}
