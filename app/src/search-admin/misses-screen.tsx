import { dismissMiss, listMisses, type Miss, type MissKind } from '@toyback/core/search/staff-routes';
import { plural } from '@toyback/core/text/plural';
import Languages from 'lucide-react-native/icons/languages';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import SearchCheck from 'lucide-react-native/icons/search-check';
import { type ReactElement, useState } from 'react';
import { useRouteMutation, useRouteQuery } from '../api/queries';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Segmented } from '../ui/choice';
import { formatDate } from '../ui/dates';
import { Stack } from '../ui/layout';
import { List } from '../ui/list';
import { QueryView } from '../ui/query-view';
import { Row } from '../ui/row';
import { Screen } from '../ui/screen';
import { Sheet } from '../ui/sheet';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';
import { NicknameSheet } from './nickname-sheet';

const KINDS = [
  { value: 'search', label: 'Searches' },
  { value: 'barcode', label: 'Barcodes' },
] as const;

/** With a time and no zone, the day is read as the device's own. */
const describe = ({ count, lastDay }: Miss): string =>
  `${plural(count, 'time')} · last on ${formatDate(`${lastDay}T12:00`)}`;

function MissSheet({ miss, onClose }: { miss: Miss; onClose: () => void }): ReactElement {
  const [isNaming, setNaming] = useState(false);
  const dismissal = useRouteMutation(dismissMiss, { refreshes: [listMisses], onSuccess: onClose });
  if (isNaming) return <NicknameSheet draft={{ nickname: miss.text, meaning: '' }} onClose={onClose} />;
  return (
    <Sheet title={miss.text} onClose={onClose}>
      <Text tone="quiet">{describe(miss)}. It leaves the list by itself once it finds an item.</Text>
      <ErrorBanner error={dismissal.error} />
      <Stack gap={2}>
        {miss.kind === 'search' && (
          <Button icon={Languages} label="Make it a nickname" onPress={() => setNaming(true)} />
        )}
        <Button
          kind="plain"
          label="Dismiss"
          busy={dismissal.isPending}
          onPress={() => dismissal.mutate({ params: { id: miss.id } })}
        />
      </Stack>
    </Sheet>
  );
}

export function MissesScreen(): ReactElement {
  const [kind, setKind] = useState<MissKind>('search');
  const [opened, setOpened] = useState<Miss>();
  const query = useRouteQuery(listMisses, { query: { kind } });

  return (
    <Screen scroll={false}>
      <Stack inset gap={3}>
        <Segmented<MissKind> label="What was tried" options={KINDS} value={kind} onChange={setKind} />
      </Stack>
      <QueryView query={query}>
        {({ misses }) => (
          <List
            key={kind}
            data={misses}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <Row
                icon={kind === 'search' ? Search : ScanBarcode}
                title={item.text}
                detail={describe(item)}
                onPress={() => setOpened(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={SearchCheck}
                title="Nothing is missing"
                message="What sellers try and don't find is counted here, with no record of who asked."
              />
            }
          />
        )}
      </QueryView>
      {opened && <MissSheet miss={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
