import { randomUUID } from 'node:crypto';

import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route pattern and never the URL, which contains positions and search text. */
function describeExchange(
  request: Request,
  response: Response,
  { responseTime }: { responseTime: number },
): object {
  const route = request.route as { path: string } | undefined;
  return {
    method: request.method,
    route: route?.path ?? null,
    status: response.statusCode,
    durationMs: responseTime,
  };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.set('X-Request-Id', requestId);
      return requestId;
    },
    customSuccessObject: describeExchange,
    customErrorObject: (request, response, _error, timing: { responseTime: number }) =>
      describeExchange(request, response, timing),
  });
}
