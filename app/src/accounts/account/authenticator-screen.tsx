import { confirmAuthenticator, removeAuthenticator, startAuthenticator } from '@toyback/core/accounts/routes';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { type AnswerOf, call } from '../../api/client';
import { queryClient } from '../../api/query-client';
import { useUser } from '../../session/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormError, PasswordField } from '../../ui/form/fields';
import { useSchemaForm } from '../../ui/form/use-form';
import { Stack } from '../../ui/layout';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { CodeField } from '../code-field';
import { takeUser } from '../save-profile';
import { finish } from './finish';

type Setup = AnswerOf<typeof startAuthenticator>;

const QR_SIZE = 200;

function Start({ onStarted }: { onStarted: (setup: Setup) => void }): ReactElement {
  const { form, submit, busy } = useSchemaForm(startAuthenticator.body, { password: '' }, async (body) =>
    onStarted(await call(startAuthenticator, { body })),
  );
  return (
    <>
      <Text tone="quiet">
        Signing in will also ask for a code from an app on your phone, so that your password alone can't redirect your
        money.
      </Text>
      <PasswordField form={form} name="password" label="Password" onSubmitEditing={submit} />
      <FormError form={form} />
      <Button kind="primary" label="Continue" busy={busy} onPress={submit} />
    </>
  );
}

function Pair({ setup: { secret, uri, qrCodeSvg } }: { setup: Setup }): ReactElement {
  const { form, submit, busy } = useSchemaForm(confirmAuthenticator.body, { code: '' }, async (body) => {
    await takeUser(await call(confirmAuthenticator, { body }));
    // Staff screens that were refused for want of an authenticator can load now.
    void queryClient.invalidateQueries();
    finish('The authenticator is on.');
  });
  const openApp = (): Promise<void> =>
    Linking.openURL(uri).catch(() => toast('No authenticator app is installed here.'));

  return (
    <>
      <Text tone="quiet">Scan this with your authenticator app, or type the key into it.</Text>
      <Panel style={{ alignItems: 'center' }}>
        <Stack accessible role="img" aria-label="QR code of the key">
          <SvgXml xml={qrCodeSvg} width={QR_SIZE} height={QR_SIZE} />
        </Stack>
        <Text variant="smallLabel" align="center" selectable testID="authenticator-key">
          {secret.replace(/.{4}(?=.)/g, '$& ')}
        </Text>
        <Button compact kind="plain" label="Open an authenticator on this device" onPress={openApp} />
      </Panel>
      <CodeField form={form} name="code" onSubmitEditing={submit} />
      <FormError form={form} />
      <Button kind="primary" label="Turn on" busy={busy} onPress={submit} />
    </>
  );
}

function Remove(): ReactElement {
  const { form, submit, busy } = useSchemaForm(removeAuthenticator.body, { password: '', code: '' }, async (body) => {
    await takeUser(await call(removeAuthenticator, { body }));
    finish('The authenticator is off.');
  });
  return (
    <>
      <Banner
        mood="good"
        title="The authenticator is on"
        message="To move to a new phone, turn it off and set it up again."
      />
      <PasswordField form={form} name="password" label="Password" onSubmitEditing={() => form.setFocus('code')} />
      <CodeField form={form} name="code" onSubmitEditing={submit} />
      <FormError form={form} />
      <Button kind="danger" label="Turn off" busy={busy} onPress={submit} />
    </>
  );
}

export function AuthenticatorScreen(): ReactElement {
  const [setup, setSetup] = useState<Setup>();
  const isOn = useUser()?.hasAuthenticator;
  return (
    <Screen inset width="narrow">
      {isOn ? <Remove /> : setup ? <Pair setup={setup} /> : <Start onStarted={setSetup} />}
    </Screen>
  );
}
