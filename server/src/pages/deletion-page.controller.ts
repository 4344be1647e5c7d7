import { emailSchema, signInCodeSchema } from '@gingham/contract';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Res, UseFilters } from '@nestjs/common';
import { ApiConsumes } from '@nestjs/swagger';
import type { Response } from 'express';
import { z } from 'zod';

import { AccountDeletionService } from '../account-deletion/account-deletion.service.ts';
import { AccountsService } from '../accounts/accounts.service.ts';
import { CodesService } from '../auth/codes.service.ts';
import { parseEmailAddress } from '../auth/parse-address.ts';
import { Anonymous } from '../http/access.decorators.ts';
import { Origin, type RequestOrigin } from '../http/request-origin.decorator.ts';
import { DeletionPageErrorFilter } from './deletion-page-error.filter.ts';
import { createDeletionFormPage, createDeletionResultPage } from './deletion-pages.ts';
import { HtmlPage } from './html-page.decorator.ts';
import { PageRenderer } from './page-renderer.ts';

/** The first step posts `email` alone, and the second adds `code`. */
const deletionFormSchema = z.object({ email: emailSchema, code: signInCodeSchema.optional() });
type DeletionForm = z.output<typeof deletionFormSchema>;

@Controller('delete-account')
@UseFilters(DeletionPageErrorFilter)
export class DeletionPageController {
  constructor(
    private readonly accountDeletion: AccountDeletionService,
    private readonly accounts: AccountsService,
    private readonly codes: CodesService,
    private readonly renderer: PageRenderer,
  ) {}

  @Get()
  @Anonymous()
  @HtmlPage()
  sendForm(@Res() response: Response): void {
    this.renderer.sendPage(response, createDeletionFormPage({ step: 'email' }));
  }

  @Post()
  @Anonymous()
  @HtmlPage()
  @HttpCode(HttpStatus.OK)
  @ApiConsumes('application/x-www-form-urlencoded')
  async submitForm(
    @Body({ schema: deletionFormSchema }) { email, code }: DeletionForm,
    @Origin() origin: RequestOrigin,
    @Res() response: Response,
  ): Promise<void> {
    const address = parseEmailAddress(email);
    if (code === undefined) {
      // Every address gets a code, so only its owner learns whether it has an account.
      await this.codes.sendCode(address, 'deleteAccount', origin);
      this.renderer.sendPage(response, createDeletionFormPage({ step: 'code', email }));
      return;
    }

    await this.codes.redeemCode(address, 'deleteAccount', code, origin);
    const user = await this.accounts.findUser(address);
    if (user) await this.accountDeletion.deleteAccount(user.id);
    this.renderer.sendPage(response, createDeletionResultPage(user ? 'deleted' : 'noAccount'));
  }
}
