import { unitsIn } from '@toyback/core/shipments/line';
import { plural } from '@toyback/core/text/plural';
import type { ReactElement } from 'react';
import { go } from '../../navigation/go';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { changeCart, useCartState } from '../cart';
import { CheckoutScreen } from '../checkout/checkout-screen';
import { useBoxes } from '../use-boxes';
import { BoxRow } from './box-row';

async function planAgain(): Promise<void> {
  const message = 'Items may change boxes, and your own moves and weights will be forgotten.';
  if (await confirm({ title: 'Plan the boxes again?', message, action: 'Plan again' })) {
    changeCart((cart) => ({ ...cart, pinned: [] }));
  }
}

export function BoxesScreen(): ReactElement {
  const { cart, ready } = useCartState();
  const plan = useBoxes();
  const { boxes, going, sales } = plan;

  return (
    <CheckoutScreen
      title="Your boxes"
      actions={cart.pinned.length > 0 && <Button compact kind="plain" label="Plan again" onPress={planAgain} />}
      plan={plan}
      submits
      intro={
        boxes.length > 1 && (
          <Stack inset style={{ paddingBottom: space[2] }}>
            <Text variant="small" tone="quiet">
              {plural(unitsIn(sales), 'item')} go in {plural(boxes.length, 'box', 'boxes')}, each a shipment with its
              own label. Open a box to see what goes in it, or to move things.
            </Text>
          </Stack>
        )
      }
      rows={boxes}
      keyOf={(_, at) => String(at)}
      renderRow={(box, at) => <BoxRow box={box} number={at + 1} going={going.includes(box)} />}
      whenEmpty={
        ready &&
        cart.outbox.length === 0 && (
          <EmptyState title="No boxes to pack">
            <Button label="Open the cart" onPress={() => go('Cart')} />
          </EmptyState>
        )
      }
    />
  );
}
