import { getMe } from '@toyback/core/accounts/routes';
import { useEffect } from 'react';
import { useRouteQuery } from '../api/queries';
import { toast } from '../ui/toast';
import { onSessionEnd, updateUser, useUser } from './session';

/** Keeps the stored account in step with the server's. `refresh(getMe)` asks for it again. */
export function SessionKeeper(): null {
  const { data: latest } = useRouteQuery(getMe, {}, { enabled: useUser() !== null });

  useEffect(() => {
    if (latest) void updateUser(latest);
  }, [latest]);

  useEffect(
    () =>
      onSessionEnd(({ reason }) => {
        if (reason === 'expired') toast('Your session has ended. Sign in again.');
      }),
    [],
  );

  return null;
}
