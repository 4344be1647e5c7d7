import 'reflect-metadata';

import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { pino } from 'pino';

import { AppModule } from './app.module.ts';
import { ApiErrorFilter } from './http/api-error.filter.ts';
import { serveOpenApi } from './http/openapi.ts';
import { createValidationPipe } from './http/validation.pipe.ts';
import { createNestLogger } from './logging/nest-logger.ts';
import { createRequestLogger } from './logging/request-logger.ts';
import type { Settings } from './settings/settings.ts';

const BODY_SIZE_LIMIT = '16kb';

export interface ServerOptions {
  /** Origins whose scripts may call the API. The phone app needs none. */
  corsOrigins?: string[];
}

const preventCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export async function startServer(
  settings: Settings,
  { corsOrigins }: ServerOptions = {},
): Promise<NestExpressApplication> {
  const logger = pino({ level: settings.LOG_LEVEL });
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(settings), {
    logger: createNestLogger(logger),
    bodyParser: false,
    abortOnError: false,
    return503OnClosing: true,
  });

  app.set('trust proxy', settings.TRUST_PROXY ?? 0);
  // Responses are `no-store`, so hashing each body for an ETag would be wasted work.
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  // Link previews on other sites embed photos.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  if (corsOrigins) app.enableCors({ origin: corsOrigins, exposedHeaders: ['Retry-After'] });
  app.use(compression(), preventCaching);
  app.useBodyParser('json', { limit: BODY_SIZE_LIMIT });
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ApiErrorFilter());
  serveOpenApi(app);

  await app.listen(settings.PORT, settings.HOST);
  logger.info({ url: await app.getUrl() }, 'listening');
  return app;
}
