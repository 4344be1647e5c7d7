import { applyDecorators } from '@nestjs/common';
import { ApiDefaultResponse, ApiOkResponse } from '@nestjs/swagger';

import { Anonymous } from '../http/access.decorators.ts';

const HTML_CONTENT = { 'text/html': { schema: { type: 'string' } } };

/** A route for browsers: it needs no token and responds with HTML. */
export function HtmlPage(): MethodDecorator {
  return applyDecorators(
    Anonymous(),
    ApiOkResponse({ description: 'The page', content: HTML_CONTENT }),
    ApiDefaultResponse({ description: 'A page that explains the error', content: HTML_CONTENT }),
  );
}
