import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { Pool } from 'pg';

import { SETTINGS, type Settings } from '../settings/settings.ts';
import { createDatabase, createPool, Database } from './database.ts';

/** The client-side timeout is the longer one, so it fires only when PostgreSQL is unreachable. */
const CLIENT_TIMEOUT_MARGIN_MS = 1000;

function createServerPool({ DATABASE_URL, STATEMENT_TIMEOUT_MS }: Settings): Pool {
  return createPool(DATABASE_URL, {
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: STATEMENT_TIMEOUT_MS + CLIENT_TIMEOUT_MARGIN_MS,
  });
}

@Global()
@Module({
  providers: [
    { provide: Pool, inject: [SETTINGS], useFactory: createServerPool },
    { provide: Database, inject: [Pool], useFactory: createDatabase },
  ],
  exports: [Pool, Database],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly pool: Pool) {}

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
