import { valibotResolver } from '@hookform/resolvers/valibot';
import { Refusal } from '@toyback/core/api/refusal';
import { useRef } from 'react';
import { type DefaultValues, type FieldValues, get, type Path, type UseFormReturn, useForm } from 'react-hook-form';
import type * as v from 'valibot';
import { messageOf } from '../../api/errors';

export type Form<Values extends FieldValues, Output = unknown> = UseFormReturn<Values, unknown, Output>;

/** Puts each of a refusal's messages beside its field. Any other failure goes to the form's `FormError`. */
export function showFailure<Values extends FieldValues, Output>(form: Form<Values, Output>, error: unknown): void {
  const values = form.getValues();
  const named = Object.entries((error instanceof Refusal && error.body.fields) || {});
  const placed = named.filter(([path]) => ['string', 'number', 'boolean'].includes(typeof get(values, path)));
  for (const [index, [path, message]] of placed.entries()) {
    form.setError(path as Path<Values>, { message }, { shouldFocus: index === 0 });
  }
  const unplaced = named.find((field) => !placed.includes(field));
  if (unplaced || placed.length === 0) form.setError('root', { message: unplaced?.[1] ?? messageOf(error) });
}

/**
 * A form held to a schema. `submit` checks it, passes the schema's output to `save`, and shows whatever `save` throws.
 * What was typed always stays.
 */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  save: (output: Output) => unknown,
): { form: Form<Values, Output>; submit: () => Promise<void>; busy: boolean } {
  const form = useForm<Values, unknown, Output>({ resolver: valibotResolver(schema), defaultValues });
  const saving = useRef(false);

  const submit = form.handleSubmit(async (output) => {
    if (saving.current) return;
    saving.current = true;
    try {
      await save(output);
    } catch (error) {
      showFailure(form, error);
    } finally {
      saving.current = false;
    }
  });

  return { form, submit: () => submit(), busy: form.formState.isSubmitting };
}
