import { type Cents, sumCents } from '../money/cents';
import { ACCOUNTS, type Account } from './accounts';

export interface Movement {
  debit: Account;
  credit: Account;
  amountCents: Cents;
}

export interface Balance {
  account: Account;
  balanceCents: Cents;
}

/** Counted on the account's own side, so that it is rarely negative. */
export function balanceOf(account: Account, movements: readonly Movement[]): Cents {
  const own = ACCOUNTS[account].side;
  const other = own === 'debit' ? 'credit' : 'debit';
  return sumCents(
    movements,
    (movement) => (Number(movement[own] === account) - Number(movement[other] === account)) * movement.amountCents,
  );
}

export const balancesOf = (movements: readonly Movement[]): Balance[] =>
  (Object.keys(ACCOUNTS) as Account[]).map((account) => ({ account, balanceCents: balanceOf(account, movements) }));

export const totalOf = (side: 'debit' | 'credit', balances: readonly Balance[]): Cents =>
  sumCents(balances, ({ account, balanceCents }) => (ACCOUNTS[account].side === side ? balanceCents : 0));
