import { type DynamicModule, Module } from '@nestjs/common';

import { AccountDeletionModule } from './account-deletion/account-deletion.module.ts';
import { AccountsModule } from './accounts/accounts.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { BlocksModule } from './blocks/blocks.module.ts';
import { DatabaseModule } from './database/database.module.ts';
import { FavouritesModule } from './favourites/favourites.module.ts';
import { HealthModule } from './health/health.module.ts';
import { ShutdownDeadline } from './http/shutdown-deadline.ts';
import { MaintenanceModule } from './maintenance/maintenance.module.ts';
import { ModerationModule } from './moderation/moderation.module.ts';
import { PagesModule } from './pages/pages.module.ts';
import { PhotosModule } from './photos/photos.module.ts';
import { PlacesModule } from './places/places.module.ts';
import { ReportsModule } from './reports/reports.module.ts';
import { SettingsModule } from './settings/settings.module.ts';
import type { Settings } from './settings/settings.ts';
import { SpotsModule } from './spots/spots.module.ts';

@Module({
  imports: [
    DatabaseModule,
    HealthModule,
    AuthModule,
    AccountsModule,
    AccountDeletionModule,
    BlocksModule,
    SpotsModule,
    PhotosModule,
    FavouritesModule,
    ReportsModule,
    ModerationModule,
    PlacesModule,
    PagesModule,
    MaintenanceModule,
  ],
  providers: [ShutdownDeadline],
})
export class AppModule {
  static forRoot(settings: Settings): DynamicModule {
    return { module: AppModule, imports: [SettingsModule.forRoot(settings)] };
  }
}
