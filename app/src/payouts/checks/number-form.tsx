import { numberChecks, TypedCheckNumber } from '@toyback/core/payouts/check-routes';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { call } from '../../api/client';
import { Button } from '../../ui/button';
import { FormError, TextField } from '../../ui/form/fields';
import { useSchemaForm } from '../../ui/form/use-form';
import { refreshStaffQueries } from '../staff-queries';

const Numbering = v.object({ firstNumber: TypedCheckNumber });

interface NumberFormProps {
  attemptIds: string[];
  nextNumber: number | null;
  /** False while printed checks wait, since mailing them comes first. */
  primary: boolean;
  disabled: boolean;
}

export function NumberForm({ attemptIds, nextNumber, primary, disabled }: NumberFormProps): ReactElement {
  const { form, submit, busy } = useSchemaForm(
    Numbering,
    { firstNumber: String(nextNumber ?? '') },
    ({ firstNumber }) => call(numberChecks, { body: { attemptIds, firstNumber } }).finally(refreshStaffQueries),
  );
  return (
    <>
      <TextField
        form={form}
        name="firstNumber"
        label="First check number"
        hint="The number on the top sheet of your check stock. The rest count up from it."
        inputMode="numeric"
        autoComplete="off"
      />
      <FormError form={form} />
      <Button
        kind={primary ? 'primary' : 'outline'}
        label={attemptIds.length === 1 ? 'Number this check' : `Number ${attemptIds.length} checks`}
        busy={busy}
        disabled={disabled || attemptIds.length === 0}
        onPress={submit}
      />
    </>
  );
}
