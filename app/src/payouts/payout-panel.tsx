import { PAYOUT_METHOD_NAMES } from '@toyback/core/accounts/user';
import { formatDollars } from '@toyback/core/money/cents';
import { destinationLines } from '@toyback/core/payouts/destination';
import type { Shipment } from '@toyback/core/shipments/shipment';
import type { ReactElement } from 'react';
import { Badge } from '../ui/badge';
import { Inline, Stack } from '../ui/layout';
import { Panel } from '../ui/panel';
import { Fact } from '../ui/row';
import { Text } from '../ui/text';
import { standingOf } from './seller-words';
import { SendAgain } from './send-again';

/** The seller's record of a payout, with the way out where it failed or is unclaimed. Nothing before approval. */
export function PayoutPanel({ shipment }: { shipment: Shipment }): ReactElement | null {
  const { payout } = shipment;
  if (!payout) {
    return shipment.status === 'Paid' ? (
      <Panel title="Nothing due">
        <Text variant="small">The fees came to as much as the items we kept, or more. You owe us nothing.</Text>
      </Panel>
    ) : null;
  }

  const { label, mood, message } = standingOf(payout);
  const { method, destination, providerRef } = payout;
  const unclaimed = payout.waitingFor === 'sellerToClaim' && !payout.redirecting;
  return (
    <Panel title="Your payout">
      <Inline justify="space-between" wrap>
        <Text variant="title" tabular>
          {formatDollars(payout.amountCents)}
        </Text>
        <Badge label={label} mood={mood} />
      </Inline>
      <Text variant="small" role="status">
        {message}
      </Text>
      <Stack gap={2}>
        {destination && <Fact label={PAYOUT_METHOD_NAMES[method]}>{destinationLines(destination).join(', ')}</Fact>}
        {providerRef && <Fact label={method === 'check' ? 'Check number' : 'Reference'}>{providerRef}</Fact>}
      </Stack>
      {(payout.state === 'failed' || unclaimed) && <SendAgain payout={payout} />}
    </Panel>
  );
}
