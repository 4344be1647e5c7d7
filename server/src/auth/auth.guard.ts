import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { Access, type AuthenticatedRequest } from '../http/access.decorators.ts';
import { ApiError } from '../http/api-error.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { SessionsService } from './sessions.service.ts';

const READ_METHODS = new Set(['GET', 'HEAD']);

/** Applied to every route, so a route requires a token unless it declares otherwise. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const accessLevel = this.reflector.get(Access, context.getHandler()) ?? 'activeUser';
    if (accessLevel === 'anonymous') return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token) request.authentication = await this.sessions.authenticateToken(token);
    if (accessLevel === 'public') return true;

    const user = request.authentication?.user;
    if (!user) throw new ApiError('unauthenticated');

    const isRestrictedWrite = accessLevel !== 'anyUser' && !READ_METHODS.has(request.method);
    if (isRestrictedWrite && user.suspendedAt) throw new ApiError('account_suspended');
    if (accessLevel === 'moderator' && user.role !== 'moderator') throw new ApiError('forbidden');

    if (isRestrictedWrite) {
      await this.rateLimits.consumePoints({ rule: 'writesPerUser', subject: [user.id] });
    }
    return true;
  }
}
