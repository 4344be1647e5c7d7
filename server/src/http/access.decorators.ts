import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiOperation } from '@nestjs/swagger';
import type { Request } from 'express';

import type { SessionRow } from '../database/schema/auth.ts';
import type { UserRow } from '../database/schema/users.ts';

export interface Authentication {
  user: UserRow;
  session: SessionRow;
}

export interface AuthenticatedRequest extends Request {
  authentication?: Authentication;
}

/** The user who is reading, or undefined for a visitor. */
export type Viewer = Pick<UserRow, 'id' | 'role'> | undefined;

type AccessLevel = 'anonymous' | 'public' | 'anyUser' | 'activeUser' | 'moderator';

/** Read by AuthGuard. A route without this metadata requires `activeUser`. */
export const Access = Reflector.createDecorator<AccessLevel>();

/** Open to everyone, and any token is ignored. */
export function Anonymous(): MethodDecorator {
  return applyDecorators(Access('anonymous'), ApiOperation({ security: [{}] }));
}

/** Open to everyone, and a valid token identifies the viewer. */
export function Public(): MethodDecorator {
  return applyDecorators(Access('public'), ApiOperation({ security: [{}, { bearer: [] }] }));
}

/** A write that a suspended account may still make. */
export function AllowSuspended(): MethodDecorator {
  return Access('anyUser');
}

export function ModeratorOnly(): MethodDecorator {
  return Access('moderator');
}

function getAuthentication(context: ExecutionContext): Authentication | undefined {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().authentication;
}

export const CurrentAuthentication = createParamDecorator((_data: unknown, context) =>
  getAuthentication(context),
);

export const CurrentUser = createParamDecorator(
  (_data: unknown, context) => getAuthentication(context)?.user,
);
