import { Command } from 'commander';

import { migrateSchema } from '../database/migrate.ts';
import { runWithPool } from './run-with-pool.ts';

export const migrateCommand = new Command('migrate')
  .description('apply pending migrations; safe to repeat')
  .action(() =>
    runWithPool(async (pool) => {
      await migrateSchema(pool);
      console.log('The database is up to date.');
    }),
  );
