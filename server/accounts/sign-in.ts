import type { signIn, signUp } from '@toyback/core/accounts/routes';
import { conflict, Refusal } from '@toyback/core/api/refusal';
import type { Received } from '@toyback/core/api/route';
import { payoutMethodsOf } from '../business/settings';
import type { Installation } from '../context';
import { newId } from '../database/ids';
import { transact } from '../database/transact';
import { forgetHits, networkOf, throttle } from '../http/throttle';
import { notifyAccount } from '../notices/notify';
import { spendCode } from './authenticator';
import { hashNewPassword, isPasswordOf } from './passwords';
import { openSession } from './sessions';
import { findUser, findUserByEmail, hasAuthenticator } from './users';

export async function createAccount(
  ctx: Installation,
  { email, password }: Received<typeof signUp, 'body'>,
): Promise<{ id: string; token: string }> {
  const passwordHash = await hashNewPassword('password', password, email);
  return transact(ctx, async (change) => {
    if (await findUserByEmail(change.db, email)) {
      const message = 'That email already has an account. Sign in, or reset the password.';
      throw conflict('email_taken', message, { fields: { email: message } });
    }
    const id = newId('usr');
    const [payoutMethod = 'check'] = payoutMethodsOf(ctx);
    await change.db
      .insertInto('users')
      .values({ id, email, passwordHash, payoutMethod, createdAt: change.now })
      .execute();
    if (!ctx.sandbox) await notifyAccount(change, id, 'confirmEmail');
    return { id, ...(await openSession(ctx, change, id)) };
  });
}

const wrongCredentials = (): Refusal =>
  new Refusal(401, { code: 'wrong_credentials', message: "That email and password don't match." });

export async function startSession(
  ctx: Installation,
  { email, password, code }: Received<typeof signIn, 'body'>,
  ip: string,
): Promise<{ token: string }> {
  // Counted for the email and the address together, so that a stranger's guesses never lock the owner out.
  const tries = `sign-in ${email} ${networkOf(ip)}`;
  await throttle(ctx, tries, { max: 10, minutes: 15 });
  const user = await findUserByEmail(ctx.db, email);
  if (!(await isPasswordOf(user, password)) || !user) throw wrongCredentials();
  if (hasAuthenticator(user)) {
    if (!code)
      throw new Refusal(401, { code: 'code_required', message: 'Enter the code from your authenticator app.' });
    await spendCode(ctx, user, code);
  }
  await forgetHits(ctx, tries);
  return transact(ctx, async (change) => {
    // A password change during the slow check above must not leave this session standing.
    if ((await findUser(change.db, user.id)).passwordHash !== user.passwordHash) throw wrongCredentials();
    return openSession(ctx, change, user.id);
  });
}
