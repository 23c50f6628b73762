import { Address } from '@toyback/core/accounts/address';
import { PersonName } from '@toyback/core/accounts/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { useLeaveGuard } from '../navigation/use-leave-guard';
import { useUser } from '../session/session';
import { Button } from '../ui/button';
import { FormError, PasswordField, TextField } from '../ui/form/fields';
import { useSchemaForm } from '../ui/form/use-form';
import { Inline, Stack } from '../ui/layout';
import { type ProfileFormProps, useSaveProfile } from './save-profile';

const Profile = v.object({ name: PersonName, address: Address, password: v.string() });
const BLANK = { line1: '', line2: '', city: '', state: '', zip: '' };

/** The signed-in user's name and address, with its own button. It fits a screen or a sheet. */
export function AddressForm({ submitLabel = 'Save', onSaved }: ProfileFormProps): ReactElement {
  const user = useUser();
  const { saveProfile, needsPassword } = useSaveProfile();
  const stored = { name: user?.name ?? '', address: { ...BLANK, ...user?.address }, password: '' };

  const { form, submit, busy } = useSchemaForm(Profile, stored, async (profile) => {
    const saved = await saveProfile(profile);
    await onSaved?.(saved);
  });
  useLeaveGuard(form.formState.isDirty && !busy);

  const field = { form, autoCapitalize: 'words', onSubmitEditing: submit } as const;
  return (
    <Stack gap={4}>
      <TextField {...field} name="name" label="Full name" autoComplete="name" />
      <TextField {...field} name="address.line1" label="Street address" autoComplete="address-line1" />
      <TextField {...field} name="address.line2" label="Apartment or suite (optional)" autoComplete="address-line2" />
      <TextField {...field} name="address.city" label="City" textContentType="addressCity" />
      <Inline gap={3} align="flex-start">
        <View style={styles.half}>
          <TextField {...field} name="address.state" label="State" textContentType="addressState" autoCorrect={false} />
        </View>
        <View style={styles.half}>
          <TextField {...field} name="address.zip" label="ZIP code" inputMode="numeric" autoComplete="postal-code" />
        </View>
      </Inline>
      {needsPassword && (
        <PasswordField form={form} name="password" label="Password" autoFocus onSubmitEditing={submit} />
      )}
      <FormError form={form} />
      <Button kind="primary" label={submitLabel} busy={busy} onPress={submit} />
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
