import { SPOT_LINK_SEGMENT } from '@gingham/contract';
import { Controller, Get, Inject, Res, UseFilters } from '@nestjs/common';
import type { Response } from 'express';

import { CurrentUser, Public, type Viewer } from '../http/access.decorators.ts';
import { IdParam } from '../http/id-param.decorator.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { SpotReadsService } from '../spots/spot-reads.service.ts';
import { HtmlPage } from './html-page.decorator.ts';
import { PageRenderer } from './page-renderer.ts';
import { SpotPageErrorFilter } from './spot-page-error.filter.ts';
import { createSpotPage } from './spot-page.ts';

@Controller(SPOT_LINK_SEGMENT)
@UseFilters(SpotPageErrorFilter)
export class SpotPageController {
  constructor(
    private readonly renderer: PageRenderer,
    private readonly spotReads: SpotReadsService,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  @Get(':id')
  @Public()
  @HtmlPage()
  async sendSpotPage(
    @CurrentUser() viewer: Viewer,
    @IdParam('id') spotId: string,
    @Res() response: Response,
  ): Promise<void> {
    const spot = await this.spotReads.getSpot(spotId, viewer);
    const around = await this.spotReads.listAmenitiesAround(spotId, viewer);
    this.renderer.sendPage(response, createSpotPage(spot, around.items, this.settings.PUBLIC_URL));
  }
}
