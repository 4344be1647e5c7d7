import type { Language } from '@gingham/contract';
import { Inject, Injectable } from '@nestjs/common';
import type { Response } from 'express';
import type { TFunction } from 'i18next';

import { getRequestLanguage } from '../http/request-origin.decorator.ts';
import { getTranslator } from '../i18n/translator.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { renderTemplate, type TemplateName } from '../templates/render-template.ts';

/**
 * Replaces helmet's policy, which allows scripts and whose `upgrade-insecure-requests` breaks
 * styles, photos and forms at a plain-http address on the local network.
 */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "img-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** A template's name and the values that it reads. */
interface PageModel {
  template: TemplateName;
  title: string;
  [field: string]: unknown;
}

export type Page = (t: TFunction, language: Language) => PageModel;

@Injectable()
export class PageRenderer {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  /** Sends `page` in the language of the request. */
  sendPage(response: Response, page: Page): void {
    const language = getRequestLanguage(response.req);
    const t = getTranslator(language);
    const model = page(t, language);
    const html = renderTemplate(model.template, {
      ...model,
      language,
      layout: t('layout', { returnObjects: true }),
      basePath: new URL(this.settings.PUBLIC_URL).pathname.replace(/\/$/, ''),
      contactEmail: this.settings.CONTACT_EMAIL,
    });
    response
      .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Content-Language': language })
      .vary('Accept-Language')
      .type('html')
      .send(html);
  }
}
