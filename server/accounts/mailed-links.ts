import { createHmac } from 'node:crypto';
import { invalid } from '@toyback/core/api/refusal';
import type { Context, Installation } from '../context';
import type { Database } from '../database/tables';
import { DAY, HOUR } from '../time';
import type { UserRow } from './tables';
import { readToken, signToken } from './tokens';

/** A link dies when what it is tied to changes, so a reset works once. */
const LINKS = {
  'password-reset': { path: '/reset-password', lifetimeMs: HOUR, tiedTo: (user: UserRow) => user.passwordHash },
  'email-confirmation': { path: '/confirm-email', lifetimeMs: 3 * DAY, tiedTo: (user: UserRow) => user.email },
};
export type MailedLink = keyof typeof LINKS;

const nonceOf = (ctx: Installation, link: MailedLink, user: UserRow): string =>
  createHmac('sha256', ctx.keys.signing)
    .update(`${link} ${LINKS[link].tiedTo(user)}`)
    .digest('base64url');

/** Made as the email leaves, so that no token is ever stored. */
export function mailedLinkFor(ctx: Context, link: MailedLink, user: UserRow): string {
  const { path, lifetimeMs } = LINKS[link];
  const token = signToken(ctx, link, { userId: user.id, nonce: nonceOf(ctx, link, user) }, lifetimeMs);
  return `${ctx.publicUrl()}${path}?token=${token}`;
}

export async function holderOf(ctx: Installation, db: Database, link: MailedLink, token: string): Promise<UserRow> {
  const claims = readToken(ctx, link, token);
  const user = claims && (await db.selectFrom('users').selectAll().where('id', '=', claims.userId).executeTakeFirst());
  if (user && claims.nonce === nonceOf(ctx, link, user)) return user;
  throw invalid('link_expired', 'That link has expired or was already used. Ask for a new one.');
}
