import {
  type AuthMethods,
  authMethodsSchema,
  type Login,
  loginSchema,
  type RequestCode,
  requestCodeSchema,
  type SetPassword,
  setPasswordSchema,
  type SignInResult,
  signInResultSchema,
  type VerifyCode,
  verifyCodeSchema,
} from '@gingham/contract';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import {
  AllowSuspended,
  Anonymous,
  type Authentication,
  CurrentAuthentication,
} from '../http/access.decorators.ts';
import { Origin, type RequestOrigin } from '../http/request-origin.decorator.ts';
import { PasswordsService } from './passwords.service.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';

@Controller()
export class AuthController {
  constructor(
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
    private readonly signIn: SignInService,
  ) {}

  @Get('auth/methods')
  @Anonymous()
  @ApiOkResponse({ standardSchema: authMethodsSchema })
  getMethods(): AuthMethods {
    return this.signIn.getMethods();
  }

  @Post('auth/code/request')
  @Anonymous()
  @HttpCode(HttpStatus.NO_CONTENT)
  requestCode(
    @Body({ schema: requestCodeSchema }) body: RequestCode,
    @Origin() origin: RequestOrigin,
  ): Promise<void> {
    return this.signIn.requestCode(body, origin);
  }

  @Post('auth/code/verify')
  @Anonymous()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: signInResultSchema })
  signInWithCode(
    @Body({ schema: verifyCodeSchema }) body: VerifyCode,
    @Origin() origin: RequestOrigin,
  ): Promise<SignInResult> {
    return this.signIn.signInWithCode(body, origin);
  }

  @Post('auth/login')
  @Anonymous()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: signInResultSchema })
  signInWithPassword(
    @Body({ schema: loginSchema }) body: Login,
    @Origin() origin: RequestOrigin,
  ): Promise<SignInResult> {
    return this.signIn.signInWithPassword(body, origin);
  }

  @Post('auth/logout')
  @AllowSuspended()
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@CurrentAuthentication() { session }: Authentication): Promise<void> {
    return this.sessions.deleteSession(session);
  }

  @Put('me/password')
  @HttpCode(HttpStatus.NO_CONTENT)
  setPassword(
    @CurrentAuthentication() authentication: Authentication,
    @Body({ schema: setPasswordSchema }) body: SetPassword,
    @Origin() origin: RequestOrigin,
  ): Promise<void> {
    return this.passwords.setPassword(authentication, body, origin);
  }
}
