import { atom, type PrimitiveAtom, useAtom } from 'jotai';
import { createContext, type ReactNode, useContext, useEffect, useId } from 'react';

/** What shows above everything else: the toast and the confirmation. */
export const Overlays = createContext<ReactNode>(null);

const outletsAtom = atom<string[]>([]);
const sheetsAtom = atom<string[]>([]);

/** Joins a pile while `present`, and tells whether another has joined it since. */
function useCovered(pileAtom: PrimitiveAtom<string[]>, present: boolean): boolean {
  const id = useId();
  const [pile, setPile] = useAtom(pileAtom);

  useEffect(() => {
    if (!present) return;
    setPile((others) => [...others, id]);
    return () => setPile((all) => all.filter((each) => each !== id));
  }, [present, id, setPile]);

  return pile.includes(id) && pile.at(-1) !== id;
}

export const useSheetCovered = (): boolean => useCovered(sheetsAtom, true);

/** The app has one, and so has each open sheet, since nothing outside a sheet can cover it. The newest shows. */
export function OverlayOutlet(): ReactNode {
  const overlays = useContext(Overlays);
  const covered = useCovered(outletsAtom, overlays !== null);
  return !covered && <Overlays value={null}>{overlays}</Overlays>;
}
