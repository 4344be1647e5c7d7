import { LIMITS } from '@gingham/contract';
import { Controller, Get, Inject, Res } from '@nestjs/common';
import type { Response } from 'express';

import { Anonymous } from '../http/access.decorators.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { HtmlPage } from './html-page.decorator.ts';
import { type Page, PageRenderer } from './page-renderer.ts';

function createLegalPage(document: 'terms' | 'privacy', contactEmail: string): Page {
  return (t) => ({
    template: 'legalPage',
    ...t(document, { returnObjects: true, ...LIMITS, contactEmail }),
  });
}

@Controller()
export class LegalPagesController {
  constructor(
    private readonly renderer: PageRenderer,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  @Get('terms')
  @Anonymous()
  @HtmlPage()
  sendTerms(@Res() response: Response): void {
    this.renderer.sendPage(response, createLegalPage('terms', this.settings.CONTACT_EMAIL));
  }

  @Get('privacy')
  @Anonymous()
  @HtmlPage()
  sendPrivacyNotice(@Res() response: Response): void {
    this.renderer.sendPage(response, createLegalPage('privacy', this.settings.CONTACT_EMAIL));
  }
}
