import { useEffect, useRef } from 'react';
import { useInFront } from '../navigation/use-in-front';
import type { KeyboardScannerOptions } from './use-keyboard-scanner';

/** A key that nothing follows this soon was pressed by a person. */
const LONE_KEY_MS = 150;
/** A radio link or a busy page can hold up a key in the middle of a code. */
const LONGEST_GAP_MS = 2_000;
const SHORTEST_CODE = 6;

const isTyping = ({ target }: KeyboardEvent): boolean =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

/** Listens to a USB or Bluetooth scanner, which types a code and then Enter or Tab. A text box keeps its own keys. */
export function useKeyboardScanner(
  onScan: (code: string) => void,
  { enabled = true, onKey }: KeyboardScannerOptions = {},
): null {
  const listening = useInFront() && enabled;
  const latest = useRef({ onScan, onKey });
  latest.current = { onScan, onKey };

  useEffect(() => {
    if (!listening) return;
    let burst = '';
    let lastKeyAt = 0;
    let loneKey: ReturnType<typeof setTimeout> | undefined;

    function hear(event: KeyboardEvent): void {
      const { key, timeStamp, ctrlKey, metaKey, altKey, repeat } = event;
      if (isTyping(event) || ctrlKey || metaKey || altKey || repeat) return;
      const ends = key === 'Enter' || key === 'Tab';
      if (key.length > 1 && !ends) return;
      const mayBeShortcut = burst.length === 1 && latest.current.onKey;
      if (timeStamp - lastKeyAt > (mayBeShortcut ? LONE_KEY_MS : LONGEST_GAP_MS)) burst = '';
      lastKeyAt = timeStamp;
      if (burst) clearTimeout(loneKey);

      if (!ends) {
        burst += key;
        if (burst.length === 1) loneKey = setTimeout(() => latest.current.onKey?.(key), LONE_KEY_MS);
        return;
      }
      const code = burst.trim();
      burst = '';
      if (code.length < SHORTEST_CODE) return;
      // Otherwise the scanner's Enter would press whichever button has the focus.
      event.preventDefault();
      event.stopPropagation();
      latest.current.onScan(code);
    }

    window.addEventListener('keydown', hear, { capture: true });
    return () => {
      clearTimeout(loneKey);
      window.removeEventListener('keydown', hear, { capture: true });
    };
  }, [listening]);

  return null;
}
