import type { ApiErrorBody } from '@gingham/contract';
import { Catch } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';

import { ApiErrorFilter } from '../http/api-error.filter.ts';
import type { ApiError } from '../http/api-error.ts';
import { createDeletionFormPage, type FormErrorKey } from './deletion-pages.ts';
import { PageRenderer } from './page-renderer.ts';

/** The fields as they were typed, valid or not. */
const rawFormSchema = z.object({ email: z.string(), code: z.string() }).partial().catch({});

function getErrorKey({ code, fields }: ApiErrorBody): FormErrorKey {
  if (fields?.email) return 'email';
  if (fields?.code) return 'codeFormat';
  if (code === 'invalid_code' || code === 'rate_limited' || code === 'delivery_failed') return code;
  return 'failure';
}

/** Shows the submitted form again, with its values and the error. */
@Catch()
export class DeletionPageErrorFilter extends ApiErrorFilter {
  constructor(private readonly renderer: PageRenderer) {
    super();
  }

  protected override sendBody({ body }: ApiError, response: Response): void {
    const { email, code } = rawFormSchema.parse(response.req.body);
    const errorKey = getErrorKey(body);
    const step = code === undefined || errorKey === 'email' ? 'email' : 'code';
    this.renderer.sendPage(response, createDeletionFormPage({ step, email, code, errorKey }));
  }
}
