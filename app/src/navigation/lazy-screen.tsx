import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { NetworkError } from '../api/errors';
import { isOnline } from '../api/online';
import { Screen } from '../ui/screen';
import { ErrorState, Loading } from '../ui/states';
import type { RegisteredScreen } from './screen-table';

type Component = Awaited<ReturnType<RegisteredScreen['load']>>;

const loaded = new Map<string, Component>();

async function load(screen: RegisteredScreen): Promise<true> {
  try {
    loaded.set(screen.name, await screen.load());
    return true;
  } catch (error) {
    throw error instanceof Error && error.name === 'AsyncRequireError' ? new NetworkError(error) : error;
  }
}

/** Fetches the seller's screens ahead of need, so that they open once the signal has gone. */
export async function prefetchScreens(screens: readonly RegisteredScreen[]): Promise<void> {
  for (const screen of screens) {
    if (screen.access !== 'staff' && isOnline()) await load(screen).catch(() => undefined);
  }
}

/** Unlike React's `lazy`, which keeps a failure for good, this tries again on request and when the signal returns. */
export function LazyScreen({ screen, params }: { screen: RegisteredScreen; params: object }): ReactElement {
  const Loaded = loaded.get(screen.name);
  const { error, refetch } = useQuery({
    queryKey: ['screen', screen.name],
    queryFn: () => load(screen),
    enabled: !Loaded,
    notifyOnChangeProps: ['data', 'error'],
  });
  if (Loaded) return <Loaded params={params} />;
  if (screen.standalone && !error) return <Screen header={false} />;
  return <Screen>{error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />}</Screen>;
}
