import { formatDollars, sumCents } from '@toyback/core/money/cents';
import { MAX_CHECK_RUN } from '@toyback/core/payouts/check-routes';
import { destinationLines } from '@toyback/core/payouts/destination';
import type { WaitingPayout } from '@toyback/core/payouts/staff-routes';
import { plural } from '@toyback/core/text/plural';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/choice';
import { formatDate } from '../../ui/dates';
import { Inline, Stack } from '../../ui/layout';
import { Section } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

interface CheckListProps {
  title: string;
  checks: WaitingPayout[];
  /** The controls for the checks that are ticked. */
  children: (attemptIds: string[]) => ReactNode;
}

/** Checks to tick for a run. All start ticked, up to the size of a run. */
export function CheckList({ title, checks, children }: CheckListProps): ReactElement {
  // Ticks are kept as exceptions to the rule, so that a check which joins the list follows it.
  const [{ all, except }, setTicks] = useState({ all: true, except: new Set<string>() });
  const run = checks
    .filter(({ attempt, ownShipment }) => !ownShipment && except.has(attempt.id) !== all)
    .slice(0, MAX_CHECK_RUN)
    .map(({ attempt }) => attempt);

  function toggle(id: string): void {
    const next = new Set(except);
    if (!next.delete(id)) next.add(id);
    setTicks({ all, except: next });
  }

  const none = run.length === 0;
  const tickAll = (
    <Button
      compact
      kind="plain"
      label={none ? 'Tick all' : 'Untick all'}
      onPress={() => setTicks({ all: none, except: new Set() })}
    />
  );
  return (
    <Stack>
      <Section title={title} action={checks.length > 1 && tickAll}>
        {checks.map(({ attempt, shipmentCode, since, ownShipment }) => {
          const [name = '', ...address] = attempt.destination ? destinationLines(attempt.destination) : [];
          return (
            <Row
              key={attempt.id}
              leading={
                <Checkbox
                  hideLabel
                  label={`The check for ${shipmentCode}`}
                  disabled={ownShipment}
                  checked={run.includes(attempt)}
                  onChange={() => toggle(attempt.id)}
                />
              }
              title={attempt.checkNumber ? `No. ${attempt.checkNumber}, ${name}` : name}
              detail={address.join(', ')}
            >
              <Inline justify="space-between" wrap>
                <Text variant="caption" tone={ownShipment ? 'needsYou' : 'quiet'}>
                  {shipmentCode}, {ownShipment ? 'your own: somebody else must pay it' : `since ${formatDate(since)}`}
                </Text>
                <Text variant="label" tabular>
                  {formatDollars(attempt.amountCents)}
                </Text>
              </Inline>
            </Row>
          );
        })}
      </Section>
      <Stack inset>
        <Text variant="smallLabel" role="status">
          {plural(run.length, 'check')} ticked, for {formatDollars(sumCents(run, (attempt) => attempt.amountCents))}
        </Text>
        {children(run.map(({ id }) => id))}
      </Stack>
    </Stack>
  );
}
