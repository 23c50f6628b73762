import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { confirmDiscard } from '../../ui/confirm';
import { FormError } from '../../ui/form/fields';
import type { Form } from '../../ui/form/use-form';
import { Sheet } from '../../ui/sheet';
import { useCommandKeys } from './keyboard';
import { KeyButton } from './keys';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  action: string;
  form: Form<Values, Output>;
  submit: () => unknown;
  busy: boolean;
  onClose: () => void;
  maxWidth?: number;
  children: ReactNode;
}

/** A form that F9 saves, and that asks before it throws away what was entered. */
export function FormSheet<Values extends FieldValues, Output>({
  action,
  form,
  submit,
  busy,
  onClose,
  ...sheet
}: FormSheetProps<Values, Output>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  useCommandKeys({ F9: submit });

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <FormError form={form} />
      <KeyButton kind="primary" keyName="F9" label={action} busy={busy} onPress={submit} />
    </>
  );
  return <Sheet {...sheet} footer={footer} onClose={close} />;
}
