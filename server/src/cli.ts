import { Command } from 'commander';

import { importCommand } from './cli/import.command.ts';
import { migrateCommand } from './cli/migrate.command.ts';
import { moderationLogCommand } from './cli/moderation-log.command.ts';
import { setRoleCommand } from './cli/set-role.command.ts';
import { isDatabaseUnavailable, unwrapQueryError } from './database/database-errors.ts';

function describeFailure(error: unknown): string {
  if (isDatabaseUnavailable(error)) return 'PostgreSQL is not reachable at DATABASE_URL.';
  const cause = unwrapQueryError(error);
  return cause instanceof Error ? cause.message : String(cause);
}

const program = new Command('gingham')
  .description('Administers the Gingham database named by DATABASE_URL.')
  .addCommand(migrateCommand)
  .addCommand(setRoleCommand)
  .addCommand(importCommand)
  .addCommand(moderationLogCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
