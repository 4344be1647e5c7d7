import { type BlockList, blockListSchema } from '@gingham/contract';
import { Controller, Delete, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import type { UserRow } from '../database/schema/users.ts';
import { CurrentUser } from '../http/access.decorators.ts';
import { IdParam } from '../http/id-param.decorator.ts';
import { BlocksService } from './blocks.service.ts';

@Controller('me/blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  @ApiOkResponse({ standardSchema: blockListSchema })
  listBlocks(@CurrentUser() user: UserRow): Promise<BlockList> {
    return this.blocks.listBlocks(user.id);
  }

  @Put(':userId')
  @HttpCode(HttpStatus.NO_CONTENT)
  blockUser(@CurrentUser() user: UserRow, @IdParam('userId') targetId: string): Promise<void> {
    return this.blocks.blockUser(user.id, targetId);
  }

  @Delete(':userId')
  @HttpCode(HttpStatus.NO_CONTENT)
  unblockUser(@CurrentUser() user: UserRow, @IdParam('userId') targetId: string): Promise<void> {
    return this.blocks.unblockUser(user.id, targetId);
  }
}
