import { useIsFocused } from '@react-navigation/native';
import { listNotices } from '@toyback/core/notices/routes';
import { useRoutePages } from '../api/queries';

/** Read again whenever its screen comes back into view, since what was done meanwhile may have brought a notice. */
export const useNotices = (): ReturnType<typeof useRoutePages<typeof listNotices>> =>
  useRoutePages(listNotices, { query: {} }, { enabled: useIsFocused(), refetchInterval: 60_000 });
