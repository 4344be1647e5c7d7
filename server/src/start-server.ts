import 'reflect-metadata';

import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { pino } from 'pino';

import { AppModule } from './app.module.ts';
import { ApiErrorFilter } from './http/api-error.filter.ts';
import { compressResponses } from './http/compression.ts';
import { serveOpenApi } from './http/openapi.ts';
import { rejectOversizedBody, TEXT_BODY_OPTIONS } from './http/request-body.ts';
import { createValidationPipe } from './http/validation.pipe.ts';
import { createNestLogger } from './logging/nest-logger.ts';
import { createRequestLogger } from './logging/request-logger.ts';
import { type Settings, SettingsError } from './settings/settings.ts';
import { isSystemError } from './system-error.ts';

interface ServerOptions {
  /** Origins whose scripts may call the API. The phone app needs none. */
  corsOrigins?: string[];
}

const preventCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

async function startListening(
  app: NestExpressApplication,
  { HOST, PORT }: Settings,
): Promise<void> {
  await app.init();
  try {
    await app.listen(PORT, HOST);
  } catch (error) {
    await app.close();
    if (!isSystemError(error)) throw error;
    throw new SettingsError(`HOST and PORT: cannot listen on ${HOST}:${PORT} (${error.code})`);
  }
}

export async function startServer(
  settings: Settings,
  { corsOrigins }: ServerOptions = {},
): Promise<NestExpressApplication> {
  const logger = pino({ level: settings.LOG_LEVEL });
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(settings), {
    logger: createNestLogger(logger),
    bodyParser: false,
    abortOnError: false,
  });

  app.set('trust proxy', settings.TRUST_PROXY ?? 0);
  // Responses are `no-store`, so hashing each body for an ETag would be wasted work.
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  // Link previews on other sites embed photos.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  if (corsOrigins) app.enableCors({ origin: corsOrigins, exposedHeaders: ['Retry-After'] });
  app.use(compressResponses, preventCaching, rejectOversizedBody);
  app.useBodyParser('json', TEXT_BODY_OPTIONS);
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ApiErrorFilter());
  serveOpenApi(app);

  await startListening(app, settings);
  logger.info({ url: await app.getUrl() }, 'listening');
  return app;
}
