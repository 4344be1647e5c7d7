import { applyDecorators } from '@nestjs/common';
import { ApiDefaultResponse, ApiOkResponse } from '@nestjs/swagger';

const HTML_CONTENT = { 'text/html': { schema: { type: 'string' } } };

/** Documents a route that responds with HTML, errors included. */
export function HtmlPage(): MethodDecorator {
  return applyDecorators(
    ApiOkResponse({ description: 'The page', content: HTML_CONTENT }),
    ApiDefaultResponse({ description: 'A page that explains the error', content: HTML_CONTENT }),
  );
}
