import {
  type CreateReport,
  createReportSchema,
  type Report,
  reportSchema,
} from '@gingham/contract';
import { Body, Controller, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';

import type { UserRow } from '../database/schema/users.ts';
import { CurrentUser } from '../http/access.decorators.ts';
import { IdParam } from '../http/id-param.decorator.ts';
import { ReportsService } from './reports.service.ts';

@Controller()
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post('spots/:id/reports')
  @ApiCreatedResponse({ standardSchema: reportSchema })
  createReport(
    @CurrentUser() user: UserRow,
    @IdParam('id') spotId: string,
    @Body({ schema: createReportSchema }) fields: CreateReport,
  ): Promise<Report> {
    return this.reports.createReport(user, spotId, fields);
  }
}
