import { Controller, Delete, HttpCode, HttpStatus } from '@nestjs/common';

import type { UserRow } from '../database/schema/users.ts';
import { AllowSuspended, CurrentUser } from '../http/access.decorators.ts';
import { AccountDeletionService } from './account-deletion.service.ts';

@Controller('me')
export class AccountDeletionController {
  constructor(private readonly accountDeletion: AccountDeletionService) {}

  @Delete()
  @AllowSuspended()
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(@CurrentUser() user: UserRow): Promise<void> {
    return this.accountDeletion.deleteAccount(user.id);
  }
}
