import { useState } from 'react';

export interface IdSet {
  ids: ReadonlySet<string>;
  setIncluded: (ids: string[], isIncluded: boolean) => void;
  clearIds: () => void;
}

/** Holds the ids behind a list of checkboxes. It starts empty. */
export function useIdSet(): IdSet {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  return {
    ids,
    setIncluded: (changedIds, isIncluded) =>
      setIds((currentIds) => {
        const nextIds = new Set(currentIds);
        for (const id of changedIds) {
          if (isIncluded) nextIds.add(id);
          else nextIds.delete(id);
        }
        return nextIds;
      }),
    clearIds: () => setIds(new Set()),
  };
}
