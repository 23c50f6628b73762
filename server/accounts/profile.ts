import type { updateMe } from '@toyback/core/accounts/routes';
import { isEmail, MALFORMED_EMAIL } from '@toyback/core/accounts/user';
import { invalidField } from '@toyback/core/api/refusal';
import type { Received } from '@toyback/core/api/route';
import { describeBusiness } from '../business/settings';
import type { Installation } from '../context';
import { toJson } from '../database/columns';
import { transact } from '../database/transact';
import { notifyAccount } from '../notices/notify';
import { readdressPayouts } from '../payouts/queue';
import { checkMethodOffered, checkStateServed } from './destination';
import { confirmPassword, passwordRequired } from './passwords';
import type { UserRow } from './tables';
import { findUser, hasShipments, updateUser } from './users';

type Edits = Received<typeof updateMe, 'body'>;

/** Each field of the profile says where money goes: the name and the address are a check's. */
export async function editProfile(ctx: Installation, caller: UserRow, edits: Edits): Promise<UserRow> {
  const { name, address, payoutMethod, paypalEmail, password } = edits;
  const business = await describeBusiness(ctx);
  if (address) checkStateServed(address, business);
  if (payoutMethod) checkMethodOffered(payoutMethod, business.payoutMethods);
  if (paypalEmail && !ctx.sandbox && !isEmail(paypalEmail)) throw invalidField('paypalEmail', MALFORMED_EMAIL);
  if (password !== undefined) await confirmPassword(ctx, caller, password);

  const storedAddress = address && toJson({ ...address, line2: address.line2 || undefined });
  const fields = { name, address: storedAddress, payoutMethod, paypalEmail };
  return transact(ctx, async (change) => {
    const user = await findUser(change.db, caller.id);
    const changed = Object.entries(fields).some(
      ([field, value]) => value !== undefined && value !== user[field as keyof typeof fields],
    );
    if (!changed) return user;
    if (!(await hasShipments(change.db, user.id))) return updateUser(change.db, user.id, fields);
    if (password === undefined) throw passwordRequired();
    await notifyAccount(change, user.id, 'payoutDetailsChanged');
    const updated = await updateUser(change.db, user.id, { ...fields, destinationChangedAt: change.now });
    await readdressPayouts(change, updated);
    return updated;
  });
}
