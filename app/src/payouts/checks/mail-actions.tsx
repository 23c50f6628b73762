import { useMutation } from '@tanstack/react-query';
import type { Attempt } from '@toyback/core/payouts/attempt';
import { exportChecks, mailChecks, printChecks } from '@toyback/core/payouts/check-routes';
import { spoilCheck } from '@toyback/core/payouts/staff-routes';
import { plural } from '@toyback/core/text/plural';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { call } from '../../api/client';
import { saveDownload } from '../../api/download';
import { openDocument } from '../../documents/open-document';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Inline } from '../../ui/layout';
import { toast } from '../../ui/toast';
import { refreshStaffQueries } from '../staff-queries';

/** What can be done with checks that have their numbers. */
export function MailActions({ checks, paused }: { checks: Attempt[]; paused: boolean }): ReactElement {
  const act = useMutation({ mutationFn: (step: () => Promise<unknown>) => step(), onSettled: refreshStaffQueries });
  const attemptIds = checks.map(({ id }) => id);
  const query = { attemptIds: attemptIds.join() };
  const filename = `checks-${checks[0]?.checkNumber}`;
  const counted = plural(checks.length, 'check');
  const idle = checks.length > 0 && !act.isPending;
  const disabled = !idle || paused;

  const print = (): void =>
    openDocument({
      title: 'Checks',
      path: `${printChecks.path}?${new URLSearchParams(query)}`,
      filename: `${filename}.pdf`,
    });

  async function mail(): Promise<void> {
    const message = 'Each seller is told that they are paid. After this, only a stop-payment takes a check back.';
    if (!(await confirm({ title: `Have you mailed ${counted}?`, message, action: 'Yes, mailed' }))) return;
    await call(mailChecks, { body: { attemptIds } });
    toast(`${counted} recorded as mailed.`);
  }

  async function spoil(): Promise<void> {
    const message =
      'Do this only for checks that were never mailed or sent to the bank, and destroy them. New ones join the queue.';
    if (!(await confirm({ title: `Void ${counted}?`, message, action: `Void ${counted}`, danger: true }))) return;
    for (const attempt of checks) {
      await call(spoilCheck, { params: { id: attempt.shipmentId }, body: { attemptId: attempt.id } });
    }
  }

  return (
    <>
      <Inline wrap>
        <Button compact icon={Printer} label="Print" disabled={disabled} onPress={print} />
        <Button
          compact
          icon={Download}
          label="Bank file"
          disabled={disabled}
          onPress={() => act.mutate(() => saveDownload(exportChecks, { query }, `${filename}.csv`))}
        />
        <Button compact kind="plain" label="Void as spoiled" disabled={!idle} onPress={() => act.mutate(spoil)} />
      </Inline>
      <ErrorBanner error={act.error} />
      <Button
        kind="primary"
        label={`Record ${counted} as mailed`}
        disabled={disabled}
        onPress={() => act.mutate(mail)}
      />
    </>
  );
}
