import { createHmac } from 'node:crypto';

import { Inject, Injectable } from '@nestjs/common';

import { SETTINGS, type Settings } from './settings.ts';

/** Hashes guessable values (codes, addresses, IPs) so that a database dump does not reveal them. */
@Injectable()
export class KeyedHasher {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  hashValues(...values: string[]): string {
    return createHmac('sha256', this.settings.AUTH_SECRET)
      .update(JSON.stringify(values))
      .digest('base64url');
  }
}
