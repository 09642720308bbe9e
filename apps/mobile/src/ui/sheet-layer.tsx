import { atom, useAtomValue, useSetAtom } from 'jotai';
import { createContext, useContext, useId, useLayoutEffect, type ReactNode } from 'react';

/** In opening order. */
const openSheetIdsAtom = atom<string[]>([]);
const SheetIdContext = createContext<string | undefined>(undefined);

/** Wraps a sheet, which covers the screen and every earlier sheet while it is mounted. */
export function SheetLayer({ children }: { children: ReactNode }): ReactNode {
  const sheetId = useId();
  const setOpenSheetIds = useSetAtom(openSheetIdsAtom);
  useLayoutEffect(() => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setOpenSheetIds]);
  return <SheetIdContext value={sheetId}>{children}</SheetIdContext>;
}

/** Whether a sheet is open over the screen or sheet that renders the caller. */
export function useIsCoveredBySheet(): boolean {
  const openSheetIds = useAtomValue(openSheetIdsAtom);
  const sheetId = useContext(SheetIdContext);
  return sheetId === undefined ? openSheetIds.length > 0 : openSheetIds.slice(0, -1).includes(sheetId);
}
