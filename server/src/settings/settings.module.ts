import { type DynamicModule, Module } from '@nestjs/common';

import { KeyedHasher } from './keyed-hasher.ts';
import { SETTINGS, type Settings } from './settings.ts';

@Module({})
export class SettingsModule {
  static forRoot(settings: Settings): DynamicModule {
    return {
      module: SettingsModule,
      global: true,
      providers: [{ provide: SETTINGS, useValue: settings }, KeyedHasher],
      exports: [SETTINGS, KeyedHasher],
    };
  }
}
