import { Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module.ts';
import { BlocksController } from './blocks.controller.ts';
import { BlocksService } from './blocks.service.ts';

@Module({ imports: [AccountsModule], controllers: [BlocksController], providers: [BlocksService] })
export class BlocksModule {}
