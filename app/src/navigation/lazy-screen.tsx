import type { ReactElement } from 'react';
import { prefetch, useLazy } from '../ui/lazy';
import { prefetchList } from '../ui/list-engine';
import { Screen } from '../ui/screen';
import { ErrorState, Loading } from '../ui/states';
import type { RegisteredScreen } from './screen-table';

/** A seller's signal may go at any time. Staff screens wait until they are opened. */
export async function prefetchScreens(screens: readonly RegisteredScreen[]): Promise<void> {
  await prefetchList();
  await Promise.all(screens.filter(({ access }) => access !== 'staff').map(({ load }) => prefetch(load)));
}

export function LazyScreen({ screen, params }: { screen: RegisteredScreen; params: object }): ReactElement {
  const { value: Loaded, error, retry } = useLazy(screen.load);
  if (Loaded) return <Loaded params={params} />;
  if (screen.standalone && !error) return <Screen header={false} />;
  return <Screen>{error ? <ErrorState error={error} onRetry={retry} /> : <Loading />}</Screen>;
}
