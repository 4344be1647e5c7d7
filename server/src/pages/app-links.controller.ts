import { buildSpotPageUrl } from '@gingham/contract';
import { Controller, Get, Inject } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { Anonymous } from '../http/access.decorators.ts';
import { ApiError } from '../http/api-error.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';

/** The association files that let iOS and Android open a spot's link in the app. */
@Controller('.well-known')
export class AppLinksController {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  @Get('apple-app-site-association')
  @Anonymous()
  @ApiOkResponse({ description: 'Served when IOS_APP_ID is set', schema: { type: 'object' } })
  getAppleAssociation(): object {
    const { IOS_APP_ID, PUBLIC_URL } = this.settings;
    if (!IOS_APP_ID) throw new ApiError('not_found');
    const pathPattern = new URL(buildSpotPageUrl(PUBLIC_URL, '*')).pathname;
    return {
      applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ '/': pathPattern }] }] },
    };
  }

  @Get('assetlinks.json')
  @Anonymous()
  @ApiOkResponse({
    description: 'Served when ANDROID_PACKAGE is set',
    schema: { type: 'array', items: { type: 'object' } },
  })
  getAndroidAssetLinks(): object[] {
    const { ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = this.settings;
    if (!ANDROID_PACKAGE) throw new ApiError('not_found');
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ];
  }
}
