import { Children, useState, type ReactNode } from 'react';
import { Button } from './button';
import { RowGroup } from './panel';

const PAGE_SIZE = 30;

/** A `RowGroup` that mounts its rows a page at a time, for a long list inside a scrolling parent. */
export function PagedRowGroup({
  children,
  firstPageSize = PAGE_SIZE,
}: {
  children: ReactNode;
  firstPageSize?: number;
}): ReactNode {
  const [rowLimit, setRowLimit] = useState(firstPageSize);
  const rows = Children.toArray(children);
  // The button is as tall as a row, so it never stands for only one.
  const shownCount = rows.length > rowLimit + 1 ? rowLimit : rows.length;
  return (
    <RowGroup>
      {rows.slice(0, shownCount)}
      {rows.length > shownCount && (
        <Button
          label={`Show more (${rows.length - rowLimit} left)`}
          variant="plain"
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
