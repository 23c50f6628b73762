import { confirmEmail, getMe } from '@toyback/core/accounts/routes';
import { type ReactElement, useEffect } from 'react';
import { NetworkError } from '../../api/errors';
import { useRouteMutation } from '../../api/queries';
import { replace } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/subject';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Loading } from '../../ui/states';
import { FrontDoor } from './front-door';

export function ConfirmEmailScreen({ params: { token = '' } }: ScreenProps<'ConfirmEmail'>): ReactElement {
  const { mutate, isSuccess, error } = useRouteMutation(confirmEmail, { refreshes: [getMe] });
  useEffect(() => mutate({ body: { token } }), [mutate, token]);

  return (
    <FrontDoor>
      <ErrorBanner error={error} />
      {isSuccess ? (
        <>
          <Banner mood="good" title="Your email is confirmed" message="You can get shipping labels now." />
          <Button kind="primary" label="Continue" onPress={() => replace('Sell')} />
        </>
      ) : error instanceof NetworkError ? (
        <Button kind="primary" label="Try again" onPress={() => mutate({ body: { token } })} />
      ) : error ? (
        <Button kind="primary" label="Get a new link in Account" onPress={() => replace('Account')} />
      ) : (
        <Loading rows={1} />
      )}
    </FrontDoor>
  );
}
