import type { AuthMethods, Login, RequestCode, SignInResult, VerifyCode } from '@gingham/contract';
import { Injectable } from '@nestjs/common';

import { AccountsService } from '../accounts/accounts.service.ts';
import { toUser } from '../accounts/user-projection.ts';
import { ApiError } from '../http/api-error.ts';
import type { RequestOrigin } from '../http/request-origin.decorator.ts';
import { MessagesService } from '../messaging/messages.service.ts';
import { CodesService } from './codes.service.ts';
import { parseAddress, parseEmailAddress } from './parse-address.ts';
import { PasswordsService } from './passwords.service.ts';
import { SessionsService } from './sessions.service.ts';

@Injectable()
export class SignInService {
  constructor(
    private readonly accounts: AccountsService,
    private readonly codes: CodesService,
    private readonly messages: MessagesService,
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
  ) {}

  getMethods(): AuthMethods {
    return { sms: this.messages.canSendSms };
  }

  async requestCode(request: RequestCode, origin: RequestOrigin): Promise<void> {
    await this.codes.sendCode(parseAddress(request), 'signIn', origin);
  }

  async signInWithCode(request: VerifyCode, origin: RequestOrigin): Promise<SignInResult> {
    const address = parseAddress(request);
    await this.codes.redeemCode(address, 'signIn', request.code, origin);
    const { user, isNew } = await this.accounts.findOrCreateUser(address, origin.language);
    return { token: await this.sessions.createSession(user.id, 'code'), user: toUser(user), isNew };
  }

  async signInWithPassword(
    { email, password }: Login,
    { network, language }: RequestOrigin,
  ): Promise<SignInResult> {
    const address = parseEmailAddress(email);
    const user = await this.accounts.findUser(address);
    const passwordHash = user?.passwordHash ?? null;
    const attempt = { email: address.value, password, passwordHash, network };
    const isCorrect = await this.passwords.verifyPassword(attempt);
    if (!user || !isCorrect) throw new ApiError('invalid_credentials');

    const token = await this.sessions.createSession(user.id, 'password');
    const updatedUser = await this.accounts.updateUser(user.id, { language });
    // A password change during the verification could not end this session, so withhold its token.
    if (updatedUser.passwordHash !== user.passwordHash) throw new ApiError('invalid_credentials');
    return { token, user: toUser(updatedUser), isNew: false };
  }
}
