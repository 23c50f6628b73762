import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import type { ScreenProps } from '../navigation/subject';
import { QueryView } from '../ui/query-view';
import { Screen } from '../ui/screen';
import { BoxDesk } from './box-desk';
import { hushAbout } from './desk/callout';
import { useBox } from './inspect/use-box';

function OneBox({ id }: { id: string }): ReactElement {
  const { query, box, saver } = useBox(id, useIsFocused());
  useEffect(() => () => hushAbout(id), [id]);
  if (box) return <BoxDesk {...{ box, saver, query }} />;
  return (
    <Screen width="wide">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export const BoxScreen = ({ params: { id } }: ScreenProps<'Box'>): ReactElement => <OneBox key={id} id={id} />;
