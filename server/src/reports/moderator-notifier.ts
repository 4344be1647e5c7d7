import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import type { SpotRow } from '../database/schema/spots.ts';
import { users } from '../database/schema/users.ts';
import { describeError } from '../logging/describe-error.ts';
import { MessagesService } from '../messaging/messages.service.ts';

/** Mails moderators in the background: a report neither waits for SMTP nor fails with it. */
@Injectable()
export class ModeratorNotifier implements OnApplicationShutdown {
  private readonly logger = new Logger(ModeratorNotifier.name);
  private readonly pendingDeliveries = new Set<Promise<void>>();

  constructor(
    private readonly database: Database,
    private readonly messages: MessagesService,
  ) {}

  notifySpotHidden(spot: SpotRow): void {
    const delivery = this.mailModerators(spot)
      .catch((error: unknown) => this.logFailure(error))
      .finally(() => this.pendingDeliveries.delete(delivery));
    this.pendingDeliveries.add(delivery);
  }

  /** Runs after the last request, and before the global DatabaseModule ends the pool. */
  async onApplicationShutdown(): Promise<void> {
    await Promise.all(this.pendingDeliveries);
  }

  private async mailModerators(spot: SpotRow): Promise<void> {
    const moderators = await this.database
      .select({ email: users.email, language: users.language })
      .from(users)
      .where(and(eq(users.role, 'moderator'), isNull(users.suspendedAt)));
    for (const { email, language } of moderators) {
      if (email === null) continue;
      await this.messages
        .sendSpotHiddenNotice({ email, language, spot })
        .catch((error: unknown) => this.logFailure(error));
    }
  }

  private logFailure(error: unknown): void {
    this.logger.error({ msg: 'mailing a moderator failed', error: describeError(error) });
  }
}
