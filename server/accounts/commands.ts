import { Email } from '@toyback/core/accounts/user';
import type { Cli } from '../cli/cli';
import { type Change, transact } from '../database/transact';
import { checked } from '../http/input';
import { NO_AUTHENTICATOR } from './authenticator';
import { endSessions } from './sessions';
import { accountOf, grantStaffRole, revokeStaffRole } from './staff';
import { updateUser } from './users';

export function staffCommands(cli: Cli): void {
  cli.command('staff').description('Add and remove staff');

  function define(name: string, description: string, act: (change: Change, email: string) => Promise<string>): void {
    cli
      .command(`staff ${name}`)
      .description(description)
      .argument('<email>')
      .action((typed: string) =>
        cli.withInstallation(async (ctx) => {
          console.log(await transact(ctx, (change) => act(change, checked(Email, typed))));
        }),
      );
  }

  define('add', 'Give an existing account the staff role', async (change, email) => {
    await grantStaffRole(change, email);
    return `${email} is now staff.`;
  });

  define('remove', 'Take the staff role away', async (change, email) => {
    await revokeStaffRole(change, (await accountOf(change.db, email)).id);
    return `${email} is no longer staff.`;
  });

  define('reset-authenticator', 'Let somebody who lost their authenticator set up another', async (change, email) => {
    const { id } = await accountOf(change.db, email);
    await updateUser(change.db, id, NO_AUTHENTICATOR);
    await endSessions(change, id);
    return `${email} is signed out everywhere, and can sign in with the password alone.`;
  });
}
