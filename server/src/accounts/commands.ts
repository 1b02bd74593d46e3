import { signInSchema } from '@restaurant-coupon/core/contract/accounts';
import { japanTimeOfDay } from '@restaurant-coupon/core/time/japanTime';
import type { Command } from 'commander';
import { withContext } from '../cli/withContext';
import type { ServerContext } from '../context';
import { type Account, accountByEmail } from './members';

async function namedAccount({ db }: ServerContext, typed: string): Promise<Account> {
  const { data: email } = signInSchema.shape.email.safeParse(typed);
  const account = email && (await accountByEmail(db, email));
  if (!account) throw new Error(`No member has the e-mail address "${typed}".`);
  return account;
}

export function addMemberCommands(program: Command): void {
  const members = program.command('members').description("help with a member's account");

  members
    .command('reset-code <email>')
    .description('print a one-time code with which the member sets a new password')
    .action((email: string, _options, command: Command) =>
      withContext(command, async (context) => {
        const account = await namedAccount(context, email);
        const { issueResetCode } = await import('./reset');
        const { code, expiresAt } = await issueResetCode(context, account);
        console.log(
          `A code for member ${account.id}. It works once, until ${japanTimeOfDay(expiresAt)} Japan time:`,
        );
        console.log(code);
      }),
    );

  members
    .command('delete <email>')
    .description('delete the account, its stamps and its personal details, for good')
    .action((email: string, _options, command: Command) =>
      withContext(command, async (context) => {
        const account = await namedAccount(context, email);
        await (await import('./deletion')).deleteAccount(context, account);
        console.log(`Deleted member ${account.id}.`);
      }),
    );
}
