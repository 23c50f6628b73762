import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { listShipments } from '@toyback/core/shipments/routes';
import type { AnswerOf } from '../api/client';
import { useRoutePages } from '../api/queries';

type Pages = UseInfiniteQueryResult<InfiniteData<AnswerOf<typeof listShipments>>>;

const POLL_MS = 60_000;

export const useShipmentPages = (options?: { enabled?: boolean; refetchInterval?: number }): Pages =>
  useRoutePages(listShipments, {}, { persist: true, ...options });

/** The tab's dot. Since the tab is always there, this also keeps the list on the device current. */
export const useNeedsSeller = (): boolean =>
  useShipmentPages({ refetchInterval: POLL_MS }).data?.pages[0]?.needsYou ?? false;
