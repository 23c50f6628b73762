import { formatWeight } from '@toyback/core/cart/weight';
import { packingAdvice } from '@toyback/core/labels/packing';
import type { Shipment } from '@toyback/core/shipments/shipment';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackageOpen from 'lucide-react-native/icons/package-open';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, useState } from 'react';
import { go } from '../../navigation/go';
import { Inline, Stack } from '../../ui/layout';
import { Section } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { QrSheet } from '../papers/qr-sheet';

function PackingSheet({ shipment, onClose }: { shipment: Shipment; onClose: () => void }): ReactElement {
  const { lines, labelWeightOz } = shipment;
  return (
    <Sheet title="How to pack" onClose={onClose}>
      <Stack role="list">
        {packingAdvice(lines).map((advice, index) => (
          <Inline key={advice} role="listitem" gap={3} align="flex-start">
            <Text variant="smallLabel" tabular>
              {index + 1}
            </Text>
            <Text variant="small" style={{ flex: 1 }}>
              {advice}
            </Text>
          </Inline>
        ))}
      </Stack>
      {labelWeightOz !== undefined && (
        <Text variant="small" tone="quiet">
          The postage is for {formatWeight(labelWeightOz)}. If USPS bills more for your box, we pay it.
        </Text>
      )}
    </Sheet>
  );
}

/** Everything but the label that a box needs before it leaves. */
export function ShipIt({ shipment }: { shipment: Shipment }): ReactElement {
  const [sheet, setSheet] = useState<'packing' | 'qrCode'>();
  const close = (): void => setSheet(undefined);
  return (
    <Section title="Get it ready">
      <Row
        icon={PackageOpen}
        title="How to pack"
        detail="So that it arrives as you described it"
        onPress={() => setSheet('packing')}
      />
      <Row
        icon={ClipboardList}
        title="Packing slip"
        detail="Put it in the box"
        onPress={() => go('PackingSlip', { id: shipment.id })}
      />
      <Row
        icon={QrCode}
        title="No printer?"
        detail="Get a code to show at the post office"
        onPress={() => setSheet('qrCode')}
      />
      {sheet === 'packing' && <PackingSheet shipment={shipment} onClose={close} />}
      {sheet === 'qrCode' && <QrSheet shipment={shipment} onClose={close} />}
    </Section>
  );
}
