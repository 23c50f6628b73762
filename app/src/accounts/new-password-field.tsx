import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PasswordField, type TextFieldProps } from '../ui/form/fields';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <PasswordField autoComplete="new-password" hint="At least 8 characters, and not a common one." {...props} />;
}
