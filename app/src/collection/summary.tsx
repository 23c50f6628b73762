import type { ImportSummary } from '@toyback/core/collection/import';
import { type Entry, worthOf } from '@toyback/core/collection/valuation';
import { formatCount, plural } from '@toyback/core/text/plural';
import { type ReactElement, useMemo } from 'react';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { formatDateTime } from '../ui/dates';
import { Inline, Stack } from '../ui/layout';
import { Sticker } from '../ui/sticker';
import { Text } from '../ui/text';
import { space } from '../ui/theme';

interface SummaryProps {
  summary: ImportSummary;
  entries: Entry[];
  skipped: number;
  onOpen: (sheet: 'skipped' | 'columns') => void;
}

/** What the collection is worth to us, and where that figure comes from. */
export function Summary({ summary, entries, skipped, onOpen }: SummaryProps): ReactElement {
  const worth = useMemo(() => worthOf(entries), [entries]);
  const offered = useMemo(() => entries.filter(({ offer }) => offer).length, [entries]);
  const { source, filename, importedAt, guessed } = summary;
  const canCorrect = filename !== null && !guessed;

  return (
    <Stack gap={2}>
      <Text level={2} variant="smallLabel">
        Your collection is worth
      </Text>
      <Sticker size="large" cents={worth} />
      <Text variant="small" tone="quiet">
        Today's offers for {formatCount(offered)} of {plural(entries.length, 'item')}. From{' '}
        {guessed ? filename : source}, {formatDateTime(importedAt)}.
      </Text>
      {guessed && (
        <Banner message="We guessed what your columns hold.">
          <Button compact label="Check columns" onPress={() => onOpen('columns')} />
        </Banner>
      )}
      {(skipped > 0 || canCorrect) && (
        <Inline wrap style={{ marginLeft: -space[2] }}>
          {skipped > 0 && (
            <Button
              compact
              kind="plain"
              label={`${plural(skipped, 'row')} skipped`}
              onPress={() => onOpen('skipped')}
            />
          )}
          {canCorrect && <Button compact kind="plain" label="Check columns" onPress={() => onOpen('columns')} />}
        </Inline>
      )}
    </Stack>
  );
}
