import { formatDollars } from '@toyback/core/money/cents';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useUser } from '../../session/session';
import { formatDay } from '../../ui/dates';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { WeightRow } from '../boxes/weight-row';
import type { Plan } from '../use-boxes';

const DAY_MS = 86_400_000;

const PACKING = {
  'Use a sturdy carton': "Never put the label on a toy's own box, and take old labels off the carton.",
  'Protect corners and cards':
    'Stand boxed items upright. Bag small parts, and put cards in sleeves between stiff board.',
  'Fill every gap': 'Heavy things go at the bottom. Shake the carton gently: nothing should move.',
  'Put the packing slip inside': 'It tells us whose box it is if the label comes off.',
};

/** What a seller might otherwise learn only after shipping. */
export function Promises({ plan: { terms, boxes } }: { plan: Plan }): ReactElement {
  const [packing, setPacking] = useState(false);
  const returnFee = formatDollars(terms.returnFeeCents);
  const returns = useUser()?.firstShipmentUsed
    ? `A return costs ${returnFee}.`
    : `A return is free on your first shipment, and ${returnFee} after that.`;

  return (
    <View>
      <Row
        icon={CalendarCheck}
        title={`Ship by ${formatDay(Date.now() + terms.shipByDays * DAY_MS)}`}
        detail="Submit today, and these prices hold until then."
      />
      <Row
        icon={ShieldCheck}
        title="You have the last word"
        detail={`If an item isn't as described, we send photos and a new offer. Take it, or have the item back. ${returns}`}
      />
      <Row icon={PackageOpen} title="How to pack" onPress={() => setPacking(true)} />
      {boxes.length === 1 && <WeightRow boxes={boxes} at={0} />}
      <Sheet open={packing} inset={false} title="How to pack" onClose={() => setPacking(false)}>
        {Object.entries(PACKING).map(([title, detail]) => (
          <Row key={title} title={title} detail={detail} />
        ))}
      </Sheet>
    </View>
  );
}
