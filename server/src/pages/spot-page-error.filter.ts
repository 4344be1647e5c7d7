import { APP_SCHEME } from '@gingham/contract';
import { Catch, HttpStatus } from '@nestjs/common';
import type { Response } from 'express';

import { ApiErrorFilter } from '../http/api-error.filter.ts';
import type { ApiError } from '../http/api-error.ts';
import { type Page, PageRenderer } from './page-renderer.ts';

const notFoundPage: Page = (t) => ({
  template: 'noticePage',
  ...t('errorPage.spotNotFound', { returnObjects: true }),
  action: { label: t('errorPage.openApp'), url: `${APP_SCHEME}://` },
});

const failurePage: Page = (t) => ({
  template: 'noticePage',
  ...t('errorPage.failure', { returnObjects: true }),
  // An empty href refers to the current page.
  action: { label: t('errorPage.retry'), url: '' },
});

/** Hidden, deleted and unknown spots and malformed ids all get the same page. */
@Catch()
export class SpotPageErrorFilter extends ApiErrorFilter {
  constructor(private readonly renderer: PageRenderer) {
    super();
  }

  protected override sendBody({ body }: ApiError, response: Response): void {
    if (body.statusCode >= HttpStatus.INTERNAL_SERVER_ERROR) {
      this.renderer.sendPage(response, failurePage);
    } else {
      this.renderer.sendPage(response.status(HttpStatus.NOT_FOUND), notFoundPage);
    }
  }
}
