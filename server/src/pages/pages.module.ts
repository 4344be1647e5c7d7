import { createRequire } from 'node:module';
import path from 'node:path';

import { type MiddlewareConsumer, Module, type NestModule } from '@nestjs/common';
import express, { type RequestHandler } from 'express';

import { AccountDeletionModule } from '../account-deletion/account-deletion.module.ts';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { TEXT_BODY_OPTIONS } from '../http/request-body.ts';
import { resolveServerPath } from '../server-root.ts';
import { SpotsModule } from '../spots/spots.module.ts';
import { AppLinksController } from './app-links.controller.ts';
import { DeletionPageController } from './deletion-page.controller.ts';
import { LegalPagesController } from './legal-pages.controller.ts';
import { PageRenderer } from './page-renderer.ts';
import { SpotPageController } from './spot-page.controller.ts';

const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@fontsource-variable/nunito/index.css'),
);

function serveDirectory(directory: string): RequestHandler {
  return express.static(directory, {
    redirect: false,
    // The `maxAge` option does not replace the `no-store` that every response starts with.
    setHeaders: (response) => response.setHeader('Cache-Control', 'public, max-age=3600'),
  });
}

@Module({
  imports: [AccountDeletionModule, AccountsModule, AuthModule, SpotsModule],
  controllers: [
    AppLinksController,
    DeletionPageController,
    LegalPagesController,
    SpotPageController,
  ],
  providers: [PageRenderer],
})
export class PagesModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(serveDirectory(FONT_DIRECTORY)).forRoutes('static/nunito');
    consumer.apply(serveDirectory(resolveServerPath('public'))).forRoutes('static');
    consumer.apply(express.urlencoded(TEXT_BODY_OPTIONS)).forRoutes('delete-account');
  }
}
