import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';

import { apiErrorBodySchema } from '@gingham/contract';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { expectApiError } from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import { createUser } from '../../support/factories.ts';
import { listMediaFiles } from '../../support/media-files.ts';
import { SMALL_JPEG } from '../../support/uploads.ts';
import { waitUntil } from '../../support/wait-until.ts';
import {
  buildRequest,
  createValidRequest,
  FORM_TYPE,
  JSON_TYPE,
  listRoutes,
  MULTIPART_TYPE,
  replaceInput,
  type Route,
  sendRequest,
} from './route-inputs.ts';

const backend = await startBackend();
const routes = await listRoutes(backend);
afterAll(() => backend.stop());
beforeEach(() => backend.database.pool.query('DELETE FROM rate_limits'));

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const inputValueArbitrary = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud800',
    '%_\\',
    "'); --",
    '__proto__',
    '-'.repeat(50),
    '🧺'.repeat(60),
  ),
  fc.constantFrom(
    'NaN',
    '1e999',
    '1e-320',
    '-0',
    '0x10',
    '180,90,-180,90',
    '0,0,5e-324,5e-324',
    ',,,',
  ),
  fc.constantFrom(
    '_',
    `-1_${NIL_UUID}`,
    `0_${NIL_UUID}`,
    `${'9'.repeat(20)}_${NIL_UUID}`,
    NIL_UUID,
  ),
  fc.constantFrom(Number.MIN_VALUE, 1e-200, Number.MAX_VALUE, 2 ** 31, -90, 180, null, false),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Pairs of a content type and a body that does not conform to it, or to any schema. */
const MALFORMED_BODIES = [
  [JSON_TYPE, '{"name":'],
  [JSON_TYPE, 'null'],
  [JSON_TYPE, '['.repeat(8000) + ']'.repeat(8000)],
  [JSON_TYPE, `${'{"":'.repeat(3000)}1${'}'.repeat(3000)}`],
  [`${JSON_TYPE}; charset=unknown`, '{}'],
  [FORM_TYPE, `email${'[a]'.repeat(1000)}=%`],
  [MULTIPART_TYPE, 'no boundary'],
  ['text/plain', '{"name":"Bench"}'],
];

function expectHandledResponse(response) {
  expect(response.status).toBeLessThan(500);
  if (response.clientError && response.type === JSON_TYPE) {
    expect(apiErrorBodySchema.parse(response.body).statusCode).toBe(response.status);
  }
}

/** The spot page responds to a malformed id as it does to an unknown one. */
function getRejectionStatus(route: Route) {
  return route.path === '/s/{id}' ? 404 : 400;
}

test.each(routes.filter(({ contentType }) => !contentType))(
  '$name handles a malformed body that it does not expect',
  async (route) => {
    const request = await createValidRequest(backend, route);

    for (const [contentType, body] of MALFORMED_BODIES) {
      expectHandledResponse(
        await buildRequest(backend, route, request).type(contentType).send(body),
      );
    }
  },
);

test.each(routes.filter(({ contentType }) => contentType))(
  '$name rejects a malformed body',
  async (route) => {
    const request = await createValidRequest(backend, route);

    for (const [contentType, body] of MALFORMED_BODIES) {
      const response = await buildRequest(backend, route, request).type(contentType).send(body);

      expect(response.status, `${contentType}: ${body.slice(0, 20)}`).toBe(400);
    }
  },
);

describe.each(routes.filter(({ inputs }) => inputs.length > 0))('$name', (route) => {
  test('accepts the valid request that the other tests alter', async () => {
    const response = await sendRequest(backend, route, await createValidRequest(backend, route));

    // A well-formed but incorrect code or password gets 401.
    expect(response.status).toBeOneOf([200, 201, 204, 401]);
  });

  test.each([
    ['ends with a NUL byte', (value) => `${value}\0`],
    ['is repeated', (value) => [value, value]],
    ['has 5,000 characters', () => '9'.repeat(5000)],
  ])('rejects each input that %s', async (_description, corruptValue) => {
    const request = await createValidRequest(backend, route);

    for (const input of route.inputs) {
      const value = corruptValue(request[input.location][input.name] ?? '1');
      const response = await sendRequest(backend, route, replaceInput(request, input, value));

      expect(response.status, input.name).toBe(getRejectionStatus(route));
    }
  });

  test('handles an arbitrary value in any input', async () => {
    let request = await createValidRequest(backend, route);

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...route.inputs),
        inputValueArbitrary,
        async (input, value) => {
          const response = await sendRequest(backend, route, replaceInput(request, input, value));

          expectHandledResponse(response);
          // A successful write may have used up the user's quota or deleted the resource.
          if (response.ok && route.method !== 'get') {
            request = await createValidRequest(backend, route);
          }
        },
      ),
      { numRuns: 15 * route.inputs.length },
    );
  });
});

describe.each(routes.filter(({ contentType }) => contentType === JSON_TYPE))('$name', (route) => {
  test.each([
    ['an object', { value: 1 }],
    ['text with a lone surrogate', 'lemonade in \ud83c'],
  ])('rejects %s in each JSON field, naming the field', async (_description, value) => {
    const request = await createValidRequest(backend, route);

    for (const input of route.inputs.filter(({ location }) => location === 'body')) {
      const response = await sendRequest(backend, route, replaceInput(request, input, value));

      expect(response.body.fields).toHaveProperty(input.name);
    }
  });
});

test('every route with a body declares its fields in the OpenAPI document', () => {
  const undeclaredRoutes = routes.filter(
    ({ contentType, inputs }) => contentType && !inputs.some(({ location }) => location === 'body'),
  );

  expect(undeclaredRoutes).toEqual([]);
});

test('a multipart body with arbitrary corruption is handled and leaves no raw upload', async () => {
  const route = routes.find(({ contentType }) => contentType === MULTIPART_TYPE);
  const validLines = [
    '--boundary',
    'Content-Disposition: form-data; name="file"; filename="photo.jpg"',
    '',
    SMALL_JPEG.toString('latin1'),
    '--boundary--',
  ];
  const indexArbitrary = fc.nat(validLines.length);
  const insertedLinesArbitrary = fc.array(
    fc.oneof(fc.constantFrom(...validLines), fc.string({ unit: 'binary-ascii' })),
  );

  await fc.assert(
    fc.asyncProperty(
      indexArbitrary,
      fc.nat(2),
      insertedLinesArbitrary,
      async (index, removedCount, insertedLines) => {
        const lines = validLines.toSpliced(index, removedCount, ...insertedLines);
        const response = await buildRequest(
          backend,
          route,
          await createValidRequest(backend, route),
        )
          .type(`${MULTIPART_TYPE}; boundary=boundary`)
          .send(Buffer.from(lines.join('\r\n'), 'latin1'));

        expectHandledResponse(response);
      },
    ),
    { numRuns: 50 },
  );
  await waitUntil(
    'no raw upload remains',
    async () => (await listMediaFiles(backend, 'uploads')).length === 0,
  );
});

test.each(['', ' ', '0x10', '1,5', 'null', 'Infinity'])(
  'lat=%j is not read as a number',
  async (lat) => {
    const response = await backend.request().get('/spots').query({ lat, lng: 0, radiusKm: 1 });

    expect(response.body.fields).toEqual({ lat: 'must be a decimal number' });
  },
);

test.each(['', '1', null, true])('a JSON lat of %j is not read as a number', async (lat) => {
  const client = backend.request(await createUser(backend));

  const response = await client.post('/spots').send({ type: 'bench', lat, lng: 0 });

  expect(response.body.fields).toHaveProperty('lat');
});

test.each(['_', '1', `-1_${NIL_UUID}`, `${'9'.repeat(20)}_${NIL_UUID}`, '1_2'])(
  'cursor=%s is not read as the first page',
  async (cursor) => {
    const response = await backend
      .request(await createUser(backend))
      .get('/me/spots')
      .query({ cursor });

    expect(response.body.fields).toHaveProperty('cursor');
  },
);

test('JSON in Latin-1 is rejected with a message that names UTF-8', async () => {
  await backend
    .request(await createUser(backend))
    .patch('/me')
    .type(JSON_TYPE)
    .serialize((body) => Buffer.from(JSON.stringify(body), 'latin1'))
    .send({ displayName: 'Zoë' })
    .expect(400, /UTF-8/);
});

test('a JSON body over 16 KB gets 413', async () => {
  const response = await backend
    .request()
    .post('/auth/login')
    .send({ email: 'a'.repeat(16 * 1024) });

  expectApiError(response, 413, 'payload_too_large');
});

test('a URL over 16 KB gets 431', async () => {
  await backend
    .request()
    .get('/places')
    .query({ q: 'a'.repeat(16 * 1024) })
    .expect(431);
});

test('a declared body of 1 GB gets 413 before any of it is sent', async ({ onTestFinished }) => {
  const request = createHttpRequest(`${backend.server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': JSON_TYPE, 'content-length': 2 ** 30 },
  });
  onTestFinished(() => void request.destroy());

  request.flushHeaders();

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(413);
});
