import { formatDollars, sumCents } from '@toyback/core/money/cents';
import { unitsIn } from '@toyback/core/shipments/line';
import { plural } from '@toyback/core/text/plural';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { OFFLINE } from '../../api/errors';
import { useOnline } from '../../api/online';
import { Banner } from '../../ui/banner';
import { Stack } from '../../ui/layout';
import { space } from '../../ui/theme';
import { useCartState } from '../cart';
import { UnsavedBanner } from '../unsaved-banner';
import type { Plan } from '../use-boxes';

export const countRepriced = ({ sales }: Plan): number =>
  sales.filter(({ line, qty }) => qty > 0 && line.wasCents !== undefined).length;

/** What the seller should know before they submit. */
export function CartNews({ plan, busy }: { plan: Plan; busy: boolean }): ReactElement | null {
  const { cart, unsaved } = useCartState();
  const offline = !useOnline() && plan.sales.length > 0;
  const repriced = countRepriced(plan);
  const held = plan.sales.reduce((units, { line, qty }) => units + line.qty - qty, 0);
  const sent = cart.outbox.flatMap((box) => box.lines);
  if (!unsaved && !offline && repriced + held + sent.length === 0) return null;

  const worth = formatDollars(sumCents(sent, (line) => line.qty * line.quotedCents));
  const outgoing = `${plural(cart.outbox.length, 'box', 'boxes')} with ${plural(unitsIn(sent), 'item')}, worth ${worth}`;
  return (
    <Stack inset gap={2} style={{ paddingVertical: space[2] }}>
      <UnsavedBanner />
      {sent.length > 0 && (
        <Banner
          mood={busy ? 'info' : 'needsYou'}
          title={busy ? 'Submitting…' : "We haven't heard back yet"}
          message={busy ? `${outgoing}.` : `${outgoing}. We'll keep trying, and nothing will be submitted twice.`}
        />
      )}
      {offline && (
        <Banner icon={WifiOff} title={OFFLINE} message="Your cart is safe here. Submitting needs a signal." />
      )}
      {repriced > 0 && (
        <Banner
          mood="needsYou"
          title={`${plural(repriced, 'offer has', 'offers have')} changed`}
          message="Changed lines are highlighted at the top of your cart."
        />
      )}
      {held > 0 && (
        <Banner mood="needsYou" message={`We can't take ${plural(held, 'item')} in your cart. Each line says why.`} />
      )}
    </Stack>
  );
}
