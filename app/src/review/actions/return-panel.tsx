import { pathOf } from '@toyback/core/api/route';
import { downloadReturnLabel } from '@toyback/core/labels/staff-routes';
import { goesBack } from '@toyback/core/money/totals';
import type { Box } from '@toyback/core/review/box';
import { recordReturnSent } from '@toyback/core/shipments/routes';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';
import { call } from '../../api/client';
import { openLabel } from '../../documents/open-document';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/choice';
import { Inline, Stack } from '../../ui/layout';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { nameOf } from '../inspect/use-inspection';
import { ActionButton } from './action-button';

/** The pick list, the label and the way out. */
export function ReturnPanel({ box }: { box: Box }): ReactElement {
  const [picked, setPicked] = useState<Record<string, boolean>>({});
  const { id, code, bin, returnLabel } = box;
  const label = { title: 'Return label', path: pathOf(downloadReturnLabel, { id }), filename: `${code}-return.pdf` };
  return (
    <Panel title={bin ? `Pack the return from bin ${bin}` : 'Pack the return'}>
      <Stack role="group" aria-label="Pick list" gap={1}>
        {box.lines.filter(goesBack).map((line) => (
          <Checkbox
            key={line.id}
            label={`${line.qty} × ${nameOf(line)}`}
            detail={line.issueNote ?? undefined}
            checked={picked[line.id] === true}
            onChange={(checked) => setPicked({ ...picked, [line.id]: checked })}
          />
        ))}
      </Stack>
      {returnLabel && (
        <Inline wrap>
          <Button
            compact
            kind="primary"
            icon={Printer}
            label="Print the return label"
            onPress={() => openLabel(label)}
          />
          <ActionButton label="Mark as returned" act={() => call(recordReturnSent, { params: { id } })} />
        </Inline>
      )}
      <Text variant="small" tone="quiet">
        {returnLabel
          ? 'Scanning the label on the packed parcel marks it as returned too.'
          : 'The return label is not ready yet.'}
      </Text>
    </Panel>
  );
}
