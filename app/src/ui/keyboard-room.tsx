import { type ReactElement, useRef, useState } from 'react';
import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';

/** Shrinks to the room above the keyboard, wherever in the window it begins. */
export function KeyboardRoom({ children, ...rest }: ViewProps): ReactElement {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View ref={frame} onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))} {...rest}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
