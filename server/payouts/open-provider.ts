import type { Installation } from '../context';
import { localPayoutProvider } from './local-provider';
import type { PayoutProvider } from './provider';

/** A live business that pays by check alone has none. */
export const openPayoutProvider = ({ sandbox, db }: Installation): PayoutProvider | undefined =>
  sandbox ? localPayoutProvider(db) : undefined;
