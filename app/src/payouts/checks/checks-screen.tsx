import { useIsFocused } from '@react-navigation/native';
import { getPayoutOverview, listWaitingPayouts } from '@toyback/core/payouts/staff-routes';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useRoutePages, useRouteQuery } from '../../api/queries';
import { MoreButton } from '../../ui/more-button';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { PauseBanner } from '../pause-banner';
import { REFETCH_MS } from '../staff-queries';
import { CheckList } from './check-list';
import { MailActions } from './mail-actions';
import { NumberForm } from './number-form';

export function ChecksScreen(): ReactElement {
  const polling = { refetchInterval: useIsFocused() && REFETCH_MS };
  const { pause, nextCheckNumber = null } = useRouteQuery(getPayoutOverview, {}, polling).data ?? {};
  const query = useRoutePages(listWaitingPayouts, { query: { queue: 'checks' } }, polling);
  const checks = query.data?.pages.flatMap((page) => page.payouts) ?? [];
  const unnumbered = checks.filter(({ attempt }) => !attempt.checkNumber);
  const numbered = checks
    .filter(({ attempt }) => attempt.checkNumber)
    .sort((a, b) => Number(a.attempt.checkNumber) - Number(b.attempt.checkNumber));

  return (
    <Screen>
      {pause && <PauseBanner pause={pause} />}
      <QueryView query={query}>
        {() => (
          <>
            {checks.length === 0 && (
              <EmptyState
                icon={MailCheck}
                title="No checks to send"
                message="A check appears here when its shipment is approved. To stop a lost one, open its box."
              />
            )}
            {numbered.length > 0 && (
              <CheckList title="To print and mail" checks={numbered}>
                {(run) => <MailActions checks={run} paused={!!pause} />}
              </CheckList>
            )}
            {unnumbered.length > 0 && (
              <CheckList title="To number" checks={unnumbered}>
                {(run) => (
                  <NumberForm
                    key={nextCheckNumber}
                    attemptIds={run.map(({ id }) => id)}
                    nextNumber={nextCheckNumber}
                    primary={numbered.length === 0}
                    disabled={!!pause}
                  />
                )}
              </CheckList>
            )}
            <MoreButton query={query} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
