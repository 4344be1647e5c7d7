import { apiErrorBodySchema, SPOT_STATUSES } from '@gingham/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { parseSettings } from '../../../server/src/settings/settings.ts';
import { startServer } from '../../../server/src/start-server.ts';
import { expectApiError } from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import { createUser } from '../../support/factories.ts';
import { ROLES, ROUTE_TABLE } from './route-table.ts';
import { ADDRESS_PATTERN, createScenario } from './scenario.ts';

const ROUTES = Object.keys(ROUTE_TABLE);

const backend = await startBackend({
  TRUST_PROXY: '1',
  IOS_APP_ID: 'ABCDE12345.com.example.gingham',
  ANDROID_PACKAGE: 'com.example.gingham',
  ANDROID_CERT_SHA256: Array(32).fill('AB').join(':'),
});
afterAll(() => backend.stop());
// Importing the server blocks sharp's SVG decoder, which later files in this process need.
afterAll(() => sharp.unblock({ operation: ['VipsForeignLoad'] }));

const { body: openApiDocument } = await backend.request().get('/openapi.json').expect(200);
const operationByRoute = Object.fromEntries(
  Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  ),
);

function isWrite(route: string) {
  return !route.startsWith('GET');
}

function requiresToken(route: string) {
  return ROUTE_TABLE[route].expected.active[ROLES.indexOf('visitor')] === 401;
}

function createScenarios() {
  return Promise.all(SPOT_STATUSES.map((spotStatus) => createScenario(backend, spotStatus)));
}

const readOnlyScenarios = await createScenarios();

describe('completeness', () => {
  test('the table has exactly the routes of the OpenAPI document', () => {
    expect(new Set(ROUTES)).toEqual(new Set(Object.keys(operationByRoute)));
  });

  test('the OpenAPI document has every route of the Express router except itself', async () => {
    const app = await startServer(parseSettings({ ...backend.environment, LOG_LEVEL: 'silent' }));
    onTestFinished(() => app.close());

    const { stack } = app.getHttpAdapter().getInstance().router;
    const registeredRoutes = stack.flatMap(({ route }) =>
      Object.keys(route?.methods ?? {}).map(
        (method) => `${method.toUpperCase()} ${route.path.replace(/:(\w+)/g, '{$1}')}`,
      ),
    );

    expect(registeredRoutes.filter((route) => !operationByRoute[route])).toEqual([
      'GET /openapi.json',
    ]);
  });

  test('the OpenAPI document marks exactly the public routes as public', () => {
    const isMarkedPublic = (route: string) =>
      operationByRoute[route].security?.some((requirement) => !requirement.bearer);

    expect(ROUTES.filter(isMarkedPublic)).toEqual(ROUTES.filter((route) => !requiresToken(route)));
  });
});

describe.each(ROUTES)('%s', (route) => {
  const { expected, schema } = ROUTE_TABLE[route];
  const calls = [];

  beforeAll(async () => {
    const scenarios = isWrite(route) ? await createScenarios() : readOnlyScenarios;
    for (const { spotStatus, userByRole, callRoute } of scenarios) {
      for (const role of ROLES) {
        const user = userByRole[role];
        calls.push({ spotStatus, user, response: await callRoute(route, user) });
      }
    }
  });

  test.each(SPOT_STATUSES)(
    'answers each role as the table says when the spot is %s',
    (spotStatus) => {
      const statusCodes = calls
        .filter((call) => call.spotStatus === spotStatus)
        .map(({ response }) => response.status);

      expect(statusCodes).toEqual(expected[spotStatus]);
    },
  );

  if (schema) {
    test('answers with exactly the fields of the contract', () => {
      for (const { response } of calls) {
        const responseSchema = response.ok ? schema : apiErrorBodySchema;
        expect(responseSchema.parse(response.body)).toEqual(response.body);
      }
    });
  }

  test('reveals no email or phone of another person', () => {
    for (const { user, response } of calls) {
      const addresses = response.text?.match(ADDRESS_PATTERN) ?? [];
      expect([user?.email, user?.phone]).toEqual(expect.arrayContaining(addresses));
    }
  });
});

describe('a suspended account, even a moderator’s,', async () => {
  const PERMITTED_WRITES = ['POST /auth/logout', 'DELETE /me'];
  const refusedWrites = ROUTES.filter(
    (route) => requiresToken(route) && isWrite(route) && !PERMITTED_WRITES.includes(route),
  );
  const { callRoute } = await createScenario(backend, 'active');

  async function callRouteWhileSuspended(route: string) {
    return callRoute(
      route,
      await createUser(backend, { role: 'moderator', suspendedAt: new Date() }),
    );
  }

  test.each(refusedWrites)('is refused %s', async (route) => {
    expectApiError(await callRouteWhileSuspended(route), 403, 'account_suspended');
  });

  test.each(PERMITTED_WRITES)('may still %s', async (route) => {
    expect(await callRouteWhileSuspended(route)).toHaveProperty('status', 204);
  });
});
