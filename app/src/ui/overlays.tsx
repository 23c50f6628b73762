import { atom, useAtom } from 'jotai';
import { createContext, type ReactNode, useContext, useEffect, useId } from 'react';

/** What shows above everything else: the toast and the confirmation. */
export const Overlays = createContext<ReactNode>(null);

const outletsAtom = atom<string[]>([]);

/** The app has one, and so has each open sheet, since nothing outside a sheet can cover it. The newest shows. */
export function OverlayOutlet(): ReactNode {
  const id = useId();
  const overlays = useContext(Overlays);
  const [outlets, setOutlets] = useAtom(outletsAtom);
  const used = overlays !== null;

  useEffect(() => {
    if (!used) return;
    setOutlets((others) => [...others, id]);
    return () => setOutlets((all) => all.filter((each) => each !== id));
  }, [used, id, setOutlets]);

  return outlets.at(-1) === id && <Overlays value={null}>{overlays}</Overlays>;
}
