import { atom, getDefaultStore, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  message?: string;
  /** The words on the button that says yes. */
  action: string;
  cancel?: string;
  danger?: boolean;
}

const store = getDefaultStore();
const askedAtom = atom<(Question & { answer: (yes: boolean) => void }) | null>(null);

/** Asks before a step that can't be undone. */
export function confirm(question: Question): Promise<boolean> {
  store.get(askedAtom)?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      store.set(askedAtom, null);
      resolve(yes);
    }
    store.set(askedAtom, { ...question, answer });
  });
}

export function ConfirmHost(): ReactElement | null {
  const asked = useAtomValue(askedAtom);
  if (!asked) return null;
  const { title, message, action, cancel = 'Cancel', danger, answer } = asked;
  return (
    <Sheet title={title} onClose={() => answer(false)} maxWidth={440}>
      {message ? <Text tone="quiet">{message}</Text> : null}
      <Button kind={danger ? 'danger' : 'primary'} label={action} onPress={() => answer(true)} />
      <Button label={cancel} onPress={() => answer(false)} />
    </Sheet>
  );
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({ title: 'Discard your changes?', action: 'Discard', cancel: 'Keep editing', danger: true });
