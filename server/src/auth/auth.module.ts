import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { AccountsModule } from '../accounts/accounts.module.ts';
import { MessagingModule } from '../messaging/messaging.module.ts';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthGuard } from './auth.guard.ts';
import { CodesService } from './codes.service.ts';
import { PasswordsService } from './passwords.service.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';

@Module({
  imports: [AccountsModule, MessagingModule, RateLimitsModule],
  controllers: [AuthController],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    CodesService,
    PasswordsService,
    SessionsService,
    SignInService,
  ],
  exports: [CodesService, SessionsService],
})
export class AuthModule {}
