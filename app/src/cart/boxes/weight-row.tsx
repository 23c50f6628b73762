import { afterWeighing, type Box } from '@toyback/core/cart/boxes';
import { formatWeight, TypedWeight } from '@toyback/core/cart/weight';
import { estimateParcel } from '@toyback/core/shipments/parcel';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/form/fields';
import { useSchemaForm } from '../../ui/form/use-form';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { changeCart } from '../cart';

export const weightOf = ({ weightOz, contents }: Box): string =>
  weightOz ? formatWeight(weightOz) : `About ${formatWeight(estimateParcel(contents).weightOz)}`;

function WeightForm({ weighed, onSave }: { weighed: boolean; onSave: (weightOz?: number) => void }): ReactElement {
  const { form, submit } = useSchemaForm(TypedWeight, { pounds: '', ounces: '' }, async ({ weightOz }) =>
    onSave(weightOz),
  );
  const field = { form, inputMode: 'decimal', onSubmitEditing: submit } as const;
  return (
    <>
      <Text tone="quiet">The weight goes on the label. It doesn't change your payout.</Text>
      <Inline gap={3} align="flex-start">
        <Stack grow>
          <TextField {...field} name="pounds" label="Pounds" />
        </Stack>
        <Stack grow>
          <TextField {...field} name="ounces" label="Ounces" />
        </Stack>
      </Inline>
      <Button kind="primary" label="Save weight" onPress={submit} />
      {weighed && <Button label="Use the estimate" onPress={() => onSave()} />}
    </>
  );
}

/** A box's weight and carton. The seller can put their scale's reading in place of the estimate. */
export function WeightRow({ boxes, at }: { boxes: Box[]; at: number }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const box = boxes[at];
  if (!box) return null;
  const { lengthIn, widthIn, heightIn } = estimateParcel(box.contents);

  function save(weightOz?: number): void {
    const pinned = afterWeighing(boxes, at, weightOz);
    changeCart((cart) => ({ ...cart, pinned }));
    setOpen(false);
  }

  return (
    <>
      <Row
        icon={Weight}
        title={weightOf(box)}
        detail={`Fits a ${lengthIn} × ${widthIn} × ${heightIn} inch carton.`}
        trailing={
          <Button compact kind="plain" label="Edit" aria-label="Edit the weight" onPress={() => setOpen(true)} />
        }
      />
      <Sheet open={open} title="Weigh the packed box" onClose={() => setOpen(false)}>
        <WeightForm weighed={box.weightOz !== undefined} onSave={save} />
      </Sheet>
    </>
  );
}
