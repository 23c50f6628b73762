import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';
import { pressOnSpace } from './space-key';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** Anything that can be pressed: it shows the press, and is a button unless given another role. */
export function Tappable({ style, role = 'button', ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      {...pressOnSpace({ role, ...rest })}
      {...rest}
      style={(state) => [
        style,
        'hovered' in state && state.hovered === true && styles.hovered,
        state.pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
