import { Command } from 'commander';

import { migrateSchema } from '../database/migrate.ts';
import { loadGazetteer } from '../places/load-gazetteer.ts';
import { runWithPool } from './run-with-pool.ts';

export const migrateCommand = new Command('migrate')
  .description('apply pending migrations and load the gazetteer; safe to repeat')
  .action(() =>
    runWithPool(async (pool) => {
      await migrateSchema(pool);
      await loadGazetteer(pool);
      console.log('The database is up to date.');
    }),
  );
