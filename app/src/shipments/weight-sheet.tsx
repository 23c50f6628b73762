import { TypedWeight } from '@toyback/core/cart/weight';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../ui/button';
import { FormError, TextField } from '../ui/form/fields';
import { useSchemaForm } from '../ui/form/use-form';
import { Inline, Stack } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface WeightSheetProps {
  action: string;
  onSave: (weightOz: number) => unknown;
  onClose: () => void;
  /** More buttons. */
  children?: ReactNode;
}

export function WeightSheet({ action, onSave, onClose, children }: WeightSheetProps): ReactElement {
  const { form, submit, busy } = useSchemaForm(TypedWeight, { pounds: '', ounces: '' }, async ({ weightOz }) => {
    await onSave(weightOz);
    onClose();
  });
  const field = { form, inputMode: 'decimal', onSubmitEditing: submit } as const;
  return (
    <Sheet title="Weigh the packed box" onClose={onClose}>
      <Text tone="quiet">The weight goes on the label. It doesn't change your payout.</Text>
      <Inline gap={3} align="flex-start">
        <Stack grow>
          <TextField {...field} name="pounds" label="Pounds" />
        </Stack>
        <Stack grow>
          <TextField {...field} name="ounces" label="Ounces" />
        </Stack>
      </Inline>
      <FormError form={form} />
      <Button kind="primary" label={action} busy={busy} onPress={submit} />
      {children}
    </Sheet>
  );
}
