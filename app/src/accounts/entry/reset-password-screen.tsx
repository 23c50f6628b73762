import { resetPassword } from '@toyback/core/accounts/routes';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { call } from '../../api/client';
import { go, replace } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/subject';
import { signOutHere } from '../../session/sign-in';
import { Button } from '../../ui/button';
import { FormError } from '../../ui/form/fields';
import { useSchemaForm } from '../../ui/form/use-form';
import { toast } from '../../ui/toast';
import { NewPasswordField } from '../new-password-field';
import { FrontDoor } from './front-door';

const Choice = v.pick(resetPassword.body, ['newPassword']);

export function ResetPasswordScreen({ params: { token = '' } }: ScreenProps<'ResetPassword'>): ReactElement {
  const { form, submit, busy } = useSchemaForm(Choice, { newPassword: '' }, async ({ newPassword }) => {
    await call(resetPassword, { body: { token, newPassword } });
    await signOutHere();
    toast('Password changed. Sign in with the new one.');
    replace('SignIn');
  });

  return (
    <FrontDoor>
      <NewPasswordField form={form} name="newPassword" label="New password" onSubmitEditing={submit} />
      <FormError form={form} />
      <Button kind="primary" label="Save password" busy={busy} onPress={submit} />
      <Button compact kind="plain" label="Ask for a new link" onPress={() => go('ForgotPassword')} />
    </FrontDoor>
  );
}
