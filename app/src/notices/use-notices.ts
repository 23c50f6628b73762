import { listNotices } from '@toyback/core/notices/routes';
import { useRoutePages } from '../api/queries';

export const useNotices = (): ReturnType<typeof useRoutePages<typeof listNotices>> =>
  useRoutePages(listNotices, { query: {} }, { refetchInterval: 60_000 });
