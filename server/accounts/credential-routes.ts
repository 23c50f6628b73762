import {
  changePassword,
  confirmAuthenticator,
  confirmEmail,
  removeAuthenticator,
  requestPasswordReset,
  resendEmailConfirmation,
  resetPassword,
  startAuthenticator,
} from '@toyback/core/accounts/routes';
import { type Change, transact } from '../database/transact';
import type { Api } from '../http/api';
import { countHits } from '../http/throttle';
import { notifyAccount } from '../notices/notify';
import { NO_AUTHENTICATOR, offerSecret, spendCode } from './authenticator';
import { holderOf } from './mailed-links';
import { confirmPassword, hashNewPassword } from './passwords';
import { endSessions, openSession } from './sessions';
import { findUser, findUserByEmail, presentUser, signedOut, updateUser } from './users';

async function setPassword(change: Change, userId: string, passwordHash: string): Promise<void> {
  await updateUser(change.db, userId, { passwordHash });
  await endSessions(change, userId);
  await notifyAccount(change, userId, 'passwordChanged');
}

export function passwordRoutes(api: Api): void {
  api.handle(changePassword, async ({ ctx, user, body }) => {
    await confirmPassword(ctx, user, body.password);
    const passwordHash = await hashNewPassword('newPassword', body.newPassword, user.email);
    return transact(ctx, async (change) => {
      // The old password may have been replaced during the slow hashing above.
      if ((await findUser(change.db, user.id)).passwordHash !== user.passwordHash) throw signedOut();
      await setPassword(change, user.id, passwordHash);
      return openSession(ctx, change, user.id);
    });
  });

  api.handle(
    requestPasswordReset,
    async ({ ctx, body: { email } }) => {
      // Past this, links sent within the hour still work: a stranger can neither flood the inbox nor block a reset.
      if ((await countHits(ctx, `reset ${email}`, { max: 3, minutes: 30 })) > 0) return;
      await transact(ctx, async (change) => {
        const user = await findUserByEmail(change.db, email);
        if (user) await notifyAccount(change, user.id, 'passwordReset');
      });
    },
    { limit: { max: 10, minutes: 15 } },
  );

  api.handle(
    resetPassword,
    async ({ ctx, body: { token, newPassword } }) => {
      const { email } = await holderOf(ctx, ctx.db, 'password-reset', token);
      const passwordHash = await hashNewPassword('newPassword', newPassword, email);
      await transact(ctx, async (change) => {
        const { id, emailConfirmedAt } = await holderOf(ctx, change.db, 'password-reset', token);
        await setPassword(change, id, passwordHash);
        // Whoever set up an authenticator or a PayPal email before the email was ever confirmed may not have been its owner.
        if (!emailConfirmedAt && !ctx.sandbox) {
          await updateUser(change.db, id, { ...NO_AUTHENTICATOR, paypalEmail: null, emailConfirmedAt: change.now });
        }
      });
    },
    { limit: { max: 20, minutes: 15 } },
  );
}

export function emailRoutes(api: Api): void {
  api.handle(
    resendEmailConfirmation,
    ({ ctx, user }) => transact(ctx, (change) => notifyAccount(change, user.id, 'confirmEmail')),
    { limit: { max: 5, minutes: 60 } },
  );

  api.handle(confirmEmail, ({ ctx, body }) =>
    transact(ctx, async ({ db, now }) => {
      const user = await holderOf(ctx, db, 'email-confirmation', body.token);
      await updateUser(db, user.id, { emailConfirmedAt: user.emailConfirmedAt ?? now });
    }),
  );
}

export function authenticatorRoutes(api: Api): void {
  api.handle(startAuthenticator, async ({ ctx, user, body }) => {
    await confirmPassword(ctx, user, body.password);
    const { secret, uri } = await offerSecret(ctx, user);
    return { secret, uri, qrCodeSvg: await ctx.threads.run('drawQrCode', uri) };
  });

  api.handle(confirmAuthenticator, async ({ ctx, user, sessionId, body }) => {
    const confirmed = await spendCode(ctx, user, body.code);
    await transact(ctx, (change) => endSessions(change, user.id, sessionId));
    return presentUser(ctx.db, confirmed);
  });

  api.handle(removeAuthenticator, async ({ ctx, user, body }) => {
    await confirmPassword(ctx, user, body.password);
    await spendCode(ctx, user, body.code);
    return presentUser(ctx.db, await updateUser(ctx.db, user.id, NO_AUTHENTICATOR));
  });
}
