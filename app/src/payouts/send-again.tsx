import type { User } from '@toyback/core/accounts/user';
import { destinationLines } from '@toyback/core/payouts/destination';
import type { Payout } from '@toyback/core/payouts/payout';
import { redirectPayout, retryPayout } from '@toyback/core/payouts/routes';
import { getShipment, listShipments } from '@toyback/core/shipments/routes';
import { type ReactElement, useState } from 'react';
import { AddressForm } from '../accounts/address-form';
import { PayoutForm } from '../accounts/payout-form';
import { setAnswer, useRouteMutation } from '../api/queries';
import { useUser } from '../session/session';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { toast } from '../ui/toast';

/** Where the profile sends money, if that is no longer where this payout went. */
function newDestination({ payoutMethod, paypalEmail, name, address }: User, payout: Payout): string | undefined {
  const check = address ? destinationLines({ name, address }).join(', ') : undefined;
  const current = payoutMethod === 'paypal' ? (paypalEmail ?? undefined) : check;
  return payout.destination && current !== destinationLines(payout.destination).join(', ') ? current : undefined;
}

/** Retries a failed payout, or redirects an unclaimed one, after the seller has had the chance to fix their details. */
export function SendAgain({ payout }: { payout: Payout }): ReactElement {
  const user = useUser();
  const [editing, setEditing] = useState<'method' | 'address'>();
  const failed = payout.state === 'failed';
  const params = { id: payout.shipmentId };
  const send = useRouteMutation(failed ? retryPayout : redirectPayout, {
    refreshes: [getShipment, listShipments],
    onSuccess(shipment) {
      setAnswer(getShipment, shipment, { params });
      toast('Your payout is queued again.');
    },
  });
  const changedTo = user && newDestination(user, payout);

  return (
    <>
      {changedTo && <Text variant="small">Your details now say: {changedTo}</Text>}
      {!editing && <ErrorBanner error={send.error} />}
      {changedTo ? (
        <>
          <Button
            kind="primary"
            label={failed ? 'Retry payout' : 'Send it there'}
            busy={send.isPending}
            onPress={() => send.mutate({ params, body: {} })}
          />
          <Button label="Change my details" onPress={() => setEditing('method')} />
        </>
      ) : (
        <Button
          kind="primary"
          label={failed ? 'Fix and retry' : 'Send it somewhere else'}
          onPress={() => setEditing('method')}
        />
      )}
      <Sheet open={editing === 'method'} title="Where should it go?" onClose={() => setEditing(undefined)}>
        <PayoutForm
          submitLabel={failed ? 'Save and retry' : 'Save and send'}
          onSaved={() => send.mutateAsync({ params, body: {} })}
        />
        {payout.method === 'check' && (
          <Button kind="plain" label="Change my address first" onPress={() => setEditing('address')} />
        )}
      </Sheet>
      <Sheet open={editing === 'address'} title="Your name and address" onClose={() => setEditing('method')}>
        <AddressForm onSaved={() => setEditing('method')} />
      </Sheet>
    </>
  );
}
