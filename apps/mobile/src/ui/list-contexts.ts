import { createContext } from 'react';

/** Called by a selectable row when it is pressed. A list that has a detail pane provides it. */
export const SelectRowContext = createContext<(() => void) | undefined>(undefined);

export interface ListPosition {
  /** The key of the row to scroll to. It is undefined once a position has been saved. */
  restoredKey: string | undefined;
  /** Saves the key of the first visible row, or undefined for the start of the list. It keeps its identity. */
  saveKey: (key: string | undefined) => void;
}

/** Keeps a screen's scroll position across a reload. Only a browser provides it. */
export const ListPositionContext = createContext<ListPosition | undefined>(undefined);
