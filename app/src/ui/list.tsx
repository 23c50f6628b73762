import type { LegendListProps, LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type Ref, useRef } from 'react';
import { View } from 'react-native';
import { LegendList } from './list-engine';
import { HIDES_UNFOCUSED_SCREENS } from './unfocused';

type ListProps<Item> = LegendListProps<Item> & { ref?: Ref<LegendListRef> };

/**
 * A long list, for a `Screen` with `scroll={false}`. Rows redraw when their item or `extraData` changes.
 * In a hidden screen LegendList would draw every row, so it is unmounted there and returns to its place.
 */
export function List<Item>({ onScroll, ...rest }: ListProps<Item>): ReactElement {
  const focused = useIsFocused();
  const offset = useRef(0);
  const resumeAt = useRef(0);

  if (HIDES_UNFOCUSED_SCREENS && !focused) {
    resumeAt.current = offset.current;
    return <View style={{ flex: 1 }} />;
  }
  return (
    <LegendList<Item>
      style={{ flex: 1 }}
      estimatedItemSize={88}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      initialScrollOffset={resumeAt.current || undefined}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...rest}
    />
  );
}
