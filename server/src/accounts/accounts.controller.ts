import { type UpdateUser, updateUserSchema, type User, userSchema } from '@gingham/contract';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import type { UserRow } from '../database/schema/users.ts';
import { CurrentUser } from '../http/access.decorators.ts';
import { AccountsService } from './accounts.service.ts';
import { toUser } from './user-projection.ts';

@Controller('me')
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: userSchema })
  getUser(@CurrentUser() user: UserRow): User {
    return toUser(user);
  }

  @Patch()
  @ApiOkResponse({ standardSchema: userSchema })
  async updateUser(
    @CurrentUser() user: UserRow,
    @Body({ schema: updateUserSchema }) changes: UpdateUser,
  ): Promise<User> {
    return toUser(await this.accounts.updateUser(user.id, changes));
  }
}
