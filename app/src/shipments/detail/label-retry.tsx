import { retryLabel } from '@toyback/core/labels/routes';
import type { Shipment } from '@toyback/core/shipments/shipment';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactElement, useState } from 'react';
import { call } from '../../api/client';
import { go } from '../../navigation/go';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Section } from '../../ui/panel';
import { Row } from '../../ui/row';
import { showShipment, useShipmentAction } from '../use-shipment';
import { WeightSheet } from '../weight-sheet';

export function RetryLabelButton({ shipment: { id } }: { shipment: Shipment }): ReactElement {
  const retry = useShipmentAction(retryLabel);
  return (
    <>
      <ErrorBanner error={retry.error} />
      {retry.data?.labelFailure && <Banner mood="bad" message="That didn't work either. Your prices still hold." />}
      <Button
        kind="primary"
        icon={RefreshCw}
        label="Retry label"
        busy={retry.isPending}
        onPress={() => retry.mutate({ params: { id } })}
      />
    </>
  );
}

/** What the seller can correct before a retry. */
export function LabelFixes({ shipment }: { shipment: Shipment }): ReactElement {
  const [weighing, setWeighing] = useState(false);
  const retry = async (weightOz: number): Promise<void> =>
    showShipment(await call(retryLabel, { params: { id: shipment.id }, body: { weightOz } }));
  return (
    <Section title="Things to check">
      <Row icon={MapPin} title="Check your address" onPress={() => go('Address')} />
      <Row icon={Weight} title="Correct the weight" onPress={() => setWeighing(true)} />
      {weighing && <WeightSheet action="Retry with this weight" onSave={retry} onClose={() => setWeighing(false)} />}
    </Section>
  );
}
