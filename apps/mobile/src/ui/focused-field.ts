import { atom, useAtomValue, useSetAtom } from 'jotai';
import { createContext, useContext, useId, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

type FieldRef = RefObject<HostInstance | null>;

/** A blur does not clear it: in a browser, a tap blurs the field first, and the layout must not move under it. */
const lastFocusAtom = atom<{ fieldRef: FieldRef; containerIds: string[] } | undefined>(undefined);

/** The id of the enclosing `FormScope`, and then those of the ancestors in it that call `useFieldContainer`. */
export const FieldContainersContext = createContext<string[]>([]);

interface FieldContainer {
  /** The value of `FieldContainersContext` for the container's children. */
  containerIds: string[];
  /** The field that had the focus last, if it is inside the container. */
  focusedFieldRef: FieldRef | undefined;
  /** Whether that field is in the same `FormScope`, inside the container or not. */
  isScopeFocused: boolean;
}

export function useFieldContainer(): FieldContainer {
  const id = useId();
  const outerIds = useContext(FieldContainersContext);
  const lastFocus = useAtomValue(lastFocusAtom);
  return {
    containerIds: [...outerIds, id],
    focusedFieldRef: lastFocus?.containerIds.includes(id) ? lastFocus.fieldRef : undefined,
    isScopeFocused: lastFocus !== undefined && lastFocus.containerIds[0] === outerIds[0],
  };
}

/** Returns the function that a field calls when it gets the focus. */
export function useReportFocus(): (fieldRef: FieldRef) => void {
  const containerIds = useContext(FieldContainersContext);
  const setLastFocus = useSetAtom(lastFocusAtom);
  return (fieldRef) => setLastFocus({ fieldRef, containerIds });
}
