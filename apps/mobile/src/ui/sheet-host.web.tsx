import { useEffect, useRef, useState, type ReactNode } from 'react';
import { isTouchScreen } from './browser-keys';
import { ListPositionContext, SelectRowContext } from './list-contexts';
import { useIsCoveredBySheet } from './sheet-layer';
import { SheetModal, type SheetHostProps } from './sheet-modal';

const FIELD_SELECTOR = 'input, textarea';

/** Returns the focus to the control that opened the sheet. `Modal` fails to if a field has `autoFocus`. */
function useFocusRestoration(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body)
        opener.focus({ preventScroll: true });
    },
    [opener],
  );
}

/** Focuses the sheet's first field, so that typing can begin at once. */
export function SheetHost({ children, ...props }: SheetHostProps): ReactNode {
  const contentRef = useRef<HTMLDivElement>(null);
  // Until this sheet is shown, the focus trap of a sheet under it takes the focus back.
  const [isShown, setIsShown] = useState(false);
  // `Modal` takes the dialog role from a covered sheet, but leaves its content to screen readers.
  const isCovered = useIsCoveredBySheet();
  useFocusRestoration();

  useEffect(() => {
    if (!isShown || isTouchScreen()) return;
    const fields = Array.from(contentRef.current?.querySelectorAll<HTMLElement>(FIELD_SELECTOR) ?? []);
    if (!fields.some((field) => field === document.activeElement)) fields[0]?.focus({ preventScroll: true });
  }, [isShown]);

  return (
    <SheetModal {...props} aria-hidden={isCovered} onShow={() => setIsShown(true)}>
      {/* The lists in a sheet are not those of the screen that renders it. */}
      <ListPositionContext value={undefined}>
        <SelectRowContext value={undefined}>
          <div ref={contentRef} style={{ display: 'contents' }}>
            {children}
          </div>
        </SelectRowContext>
      </ListPositionContext>
    </SheetModal>
  );
}
