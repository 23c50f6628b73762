import { conflict, invalidField } from '@toyback/core/api/refusal';
import { Secret, TOTP } from 'otpauth';
import { businessSettings } from '../business/settings';
import { decrypt, encrypt } from '../config/secret';
import type { Installation } from '../context';
import { transact } from '../database/transact';
import { forgetHits, throttle } from '../http/throttle';
import type { UserRow } from './tables';
import { findUser, hasAuthenticator, updateUser } from './users';

export const NO_AUTHENTICATOR = { authenticatorSecret: null, authenticatorStep: null };

/** The secret counts only once `spendCode` has accepted a code made from it. */
export async function offerSecret(ctx: Installation, user: UserRow): Promise<{ secret: string; uri: string }> {
  const { name } = await businessSettings(ctx.db);
  const totp = new TOTP({ issuer: name, label: user.email ?? '', secret: new Secret() });
  const secret = totp.secret.base32;
  await transact(ctx, async ({ db }) => {
    if (hasAuthenticator(await findUser(db, user.id))) {
      throw conflict('authenticator_on', 'Turn off your present authenticator first.');
    }
    await updateUser(db, user.id, { authenticatorSecret: encrypt(ctx.keys, secret) });
  });
  return { secret, uri: totp.toString() };
}

/** Accepts the present code or a neighbour, once. */
export async function spendCode(ctx: Installation, { id }: UserRow, code: string): Promise<UserRow> {
  const tries = `code of ${id}`;
  await throttle(ctx, tries, { max: 10, minutes: 15 });
  const spent = await transact(ctx, async ({ db, now }) => {
    const { authenticatorSecret, authenticatorStep } = await findUser(db, id);
    if (!authenticatorSecret) throw conflict('authenticator_off', 'This account has no authenticator.');
    const totp = new TOTP({ secret: decrypt(ctx.keys, authenticatorSecret) });
    const timestamp = Date.parse(now);
    const drift = totp.validate({ token: code, timestamp });
    const step = drift === null ? -1 : totp.counter({ timestamp }) + drift;
    if (step <= (authenticatorStep ?? -1)) {
      throw invalidField('code', "That code isn't right, or was already used. Wait for the next one.", 'wrong_code');
    }
    return updateUser(db, id, { authenticatorStep: step });
  });
  await forgetHits(ctx, tries);
  return spent;
}
