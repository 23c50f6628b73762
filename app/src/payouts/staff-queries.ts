import { queryClient } from '../api/query-client';

/** Payouts move in the background, so staff screens ask again this often. */
export const REFETCH_MS = 5000;

/** A payout shows in its box, the queues and the books, so after a change every staff query is old. */
export const refreshStaffQueries = (): Promise<void> =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => String(queryKey[0]).startsWith('/api/staff/') });
