import { type Business, getBusiness } from '@toyback/core/business/routes';
import { useRouteQuery } from '../api/queries';

/** Undefined only until the device has reached the server once. */
export const useBusiness = (): Business | undefined =>
  useRouteQuery(getBusiness, {}, { persist: true, staleTime: 60_000 }).data;
