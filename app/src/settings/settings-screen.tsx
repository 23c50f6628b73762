import { type Business, getBusiness, saveBusiness, TIME_ZONES } from '@toyback/core/business/routes';
import type { ReactElement } from 'react';
import { AddressFields } from '../accounts/address-fields';
import { call } from '../api/client';
import { setAnswer, useRouteQuery } from '../api/queries';
import { useLeaveGuard } from '../navigation/use-leave-guard';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { ChoiceField, DollarsField, EmailField, FormError, TextField } from '../ui/form/fields';
import { useSchemaForm } from '../ui/form/use-form';
import { Columns, Stack } from '../ui/layout';
import { Section } from '../ui/panel';
import { QueryView } from '../ui/query-view';
import { Screen } from '../ui/screen';
import { Loading } from '../ui/states';
import { Text } from '../ui/text';
import { toast } from '../ui/toast';
import { ServedStates } from './served-states';
import { AMOUNTS, asTyped, keysOf, PERIODS, RELEASES, SettingsForm } from './settings-form';

const ZONES = Object.entries(TIME_ZONES).map(([value, label]) => ({ value, label }));

function Settings({ business }: { business: Business }): ReactElement {
  const { form, submit, busy } = useSchemaForm(SettingsForm, asTyped(business), async (body): Promise<void> => {
    const saved = await call(saveBusiness, { body });
    setAnswer(getBusiness, saved);
    form.reset(asTyped(saved));
    toast('Settings saved');
  });
  const { isDirty, errors } = form.formState;
  useLeaveGuard(isDirty);

  const details = (
    <>
      <Section inset title="The business">
        <TextField form={form} name="name" label="Business name" />
        <EmailField form={form} name="supportEmail" label="Support email" />
        <TextField form={form} name="supportPhone" label="Support phone (optional)" inputMode="tel" />
        <ServedStates
          served={form.watch('servedStates')}
          error={errors.servedStates?.message}
          onChange={(served) => form.setValue('servedStates', served, { shouldDirty: true, shouldValidate: true })}
        />
      </Section>
      <Section inset title="The warehouse">
        <AddressFields form={form} name="warehouseAddress" />
        <ChoiceField form={form} name="timeZone" label="Time zone" options={ZONES} />
      </Section>
    </>
  );
  const terms = (
    <>
      <Section inset title="Fees and periods">
        <Text variant="small" tone="quiet">
          Shipments already submitted keep the terms that they had.
        </Text>
        {keysOf(AMOUNTS).map((key) => (
          <DollarsField key={key} form={form} name={`terms.${key}`} {...AMOUNTS[key]} />
        ))}
        {keysOf(PERIODS).map((key) => (
          <TextField key={key} form={form} name={`terms.${key}`} inputMode="numeric" {...PERIODS[key]} />
        ))}
      </Section>
      <Section inset title="A payout waits for release">
        {keysOf(RELEASES).map((key) => (
          <DollarsField key={key} form={form} name={`terms.${key}`} {...RELEASES[key]} />
        ))}
      </Section>
    </>
  );

  return (
    <Screen
      width="wide"
      footer={
        <>
          <FormError form={form} />
          <Button kind="primary" label="Save settings" busy={busy} onPress={submit} />
        </>
      }
    >
      {!business.configured && !business.sandbox && (
        <Stack inset>
          <Banner
            mood="needsYou"
            message="Replace these examples with your own, and save. Sellers can't submit until you have."
          />
        </Stack>
      )}
      <Columns main={details} side={terms} sideWidth={520} />
    </Screen>
  );
}

export function SettingsScreen(): ReactElement {
  // Saving sends every setting, so the form must start from the server's and not from a copy on the device.
  const query = useRouteQuery(getBusiness, {}, { persist: true, refetchOnMount: 'always' });
  if (query.data && query.isFetchedAfterMount) return <Settings business={query.data} />;
  return (
    <Screen>
      <QueryView query={query}>{() => <Loading />}</QueryView>
    </Screen>
  );
}
