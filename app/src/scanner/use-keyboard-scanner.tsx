import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useInFront } from '../navigation/use-in-front';

export interface KeyboardScannerOptions {
  /** Turn it off while a sheet is open. It is always off while its screen is covered. */
  enabled?: boolean;
  /** In a browser, a character that was pressed by itself and is no part of a scan: a shortcut. */
  onKey?: (key: string) => void;
}

const REFOCUS_MS = 400;

/**
 * Listens to a USB or Bluetooth scanner, which types a code and then Enter. Render what it returns:
 * a phone gives keys only to a text box, so an unseen one holds the focus whenever no other has it.
 */
export function useKeyboardScanner(
  onScan: (code: string) => void,
  { enabled = true }: KeyboardScannerOptions = {},
): ReactElement | null {
  const listening = useInFront() && enabled;
  const box = useRef<TextInput>(null);

  useEffect(() => {
    if (!listening) return;
    const timer = setInterval(() => TextInput.State.currentlyFocusedInput() || box.current?.focus(), REFOCUS_MS);
    return () => clearInterval(timer);
  }, [listening]);

  if (!listening) return null;
  return (
    <TextInput
      ref={box}
      testID="keyboard-scanner"
      aria-hidden
      caretHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent: { text } }) => {
        box.current?.clear();
        if (text.trim()) onScan(text.trim());
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
