import { emailSchema, USER_ROLES, type UserRole } from '@gingham/contract';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { eq } from 'drizzle-orm';

import { parseEmailAddress } from '../auth/parse-address.ts';
import { createDatabase } from '../database/database.ts';
import { users } from '../database/schema/users.ts';
import { runWithMigratedPool } from './run-with-pool.ts';

function parseEmail(value: string): string {
  const result = emailSchema.safeParse(value);
  if (!result.success) throw new InvalidArgumentError('Expected an email address.');
  return parseEmailAddress(result.data).value;
}

export const setRoleCommand = new Command('set-role')
  .description('set the role of an existing account')
  .argument('<email>', 'the email address of the account', parseEmail)
  .addArgument(new Argument('<role>').choices(USER_ROLES))
  .action((email: string, role: UserRole) =>
    runWithMigratedPool(async (pool) => {
      const { rowCount } = await createDatabase(pool)
        .update(users)
        .set({ role })
        .where(eq(users.email, email));
      if (rowCount === 0) {
        throw new Error(`No account has the email ${email}. Its owner must sign in once first.`);
      }
      console.log(`${email} now has the role ${role}.`);
    }),
  );
