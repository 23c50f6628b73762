import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Inline } from '../ui/layout';
import { useTextScale } from '../ui/type-size';

/** Short fields on one line, for as long as each has room. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = 150 * useTextScale();
  return (
    <Inline wrap gap={3} align="flex-start">
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>
      ))}
    </Inline>
  );
}
