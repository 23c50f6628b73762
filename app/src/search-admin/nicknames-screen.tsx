import { listNicknames, type Nickname } from '@toyback/core/search/staff-routes';
import Languages from 'lucide-react-native/icons/languages';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useRouteQuery } from '../api/queries';
import { Button } from '../ui/button';
import { Stack } from '../ui/layout';
import { List } from '../ui/list';
import { QueryView } from '../ui/query-view';
import { Row } from '../ui/row';
import { Screen } from '../ui/screen';
import { SearchField } from '../ui/search-field';
import { EmptyState } from '../ui/states';
import { type NicknameDraft, NicknameSheet } from './nickname-sheet';

export function NicknamesScreen(): ReactElement {
  const query = useRouteQuery(listNicknames, {});
  const [filter, setFilter] = useState('');
  const [draft, setDraft] = useState<NicknameDraft>();
  const isShown = ({ nickname, meaning }: Nickname): boolean =>
    `${nickname} ${meaning}`.toLowerCase().includes(filter.trim().toLowerCase());

  return (
    <Screen
      scroll={false}
      footer={
        <Button
          kind="primary"
          icon={Plus}
          label="Add a nickname"
          onPress={() => setDraft({ nickname: '', meaning: '' })}
        />
      }
    >
      <Stack inset>
        <SearchField label="Find a nickname" value={filter} onChangeText={setFilter} />
      </Stack>
      <QueryView query={query}>
        {({ nicknames }) => (
          <List
            data={nicknames.filter(isShown)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <Row title={item.nickname} detail={`finds ${item.meaning}`} onPress={() => setDraft(item)} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={Languages}
                title="No such nickname"
                message="Add one where sellers call something by a name that the catalog doesn't use."
              />
            }
          />
        )}
      </QueryView>
      {draft && <NicknameSheet draft={draft} onClose={() => setDraft(undefined)} />}
    </Screen>
  );
}
