import { TypedWeight } from '@toyback/core/cart/weight';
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
import { FormError, TextField } from '../../ui/form/fields';
import { useSchemaForm } from '../../ui/form/use-form';
import { Section } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { showShipment, useShipmentAction } from '../use-shipment';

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

function WeightSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { form, submit, busy } = useSchemaForm(TypedWeight, { pounds: '', ounces: '' }, async ({ weightOz }) => {
    showShipment(await call(retryLabel, { params: { id }, body: { weightOz } }));
    onClose();
  });
  const footer = <Button kind="primary" label="Retry with this weight" busy={busy} onPress={submit} />;
  return (
    <Sheet title="Weigh the packed box" onClose={onClose} footer={footer}>
      <TextField form={form} name="pounds" label="Pounds" inputMode="decimal" autoFocus />
      <TextField form={form} name="ounces" label="Ounces" inputMode="decimal" onSubmitEditing={submit} />
      <FormError form={form} />
    </Sheet>
  );
}

/** What the seller can correct before a retry. */
export function LabelFixes({ shipment }: { shipment: Shipment }): ReactElement {
  const [weighing, setWeighing] = useState(false);
  return (
    <Section title="Things to check">
      <Row icon={MapPin} title="Check your address" onPress={() => go('Address')} />
      <Row icon={Weight} title="Correct the weight" onPress={() => setWeighing(true)} />
      {weighing && <WeightSheet id={shipment.id} onClose={() => setWeighing(false)} />}
    </Section>
  );
}
