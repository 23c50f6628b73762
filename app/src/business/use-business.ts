import type { UseQueryResult } from '@tanstack/react-query';
import { type Business, getBusiness } from '@toyback/core/business/routes';
import { useRouteQuery } from '../api/queries';

export const useBusinessQuery = (): UseQueryResult<Business> =>
  useRouteQuery(getBusiness, {}, { persist: true, staleTime: 60_000 });

/** Undefined only until the device has reached the server once. */
export const useBusiness = (): Business | undefined => useBusinessQuery().data;
