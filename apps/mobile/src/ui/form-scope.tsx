import { createContext, useContext, useEffect, useEffectEvent, useId, useState, type ReactNode } from 'react';
import { FieldContainersContext } from './focused-field';
import { IsCompactContext } from './window-space';

/** The press handler of each primary button in a footer. */
type PressHandlers = Set<() => void>;

const ScopeContext = createContext<PressHandlers | undefined>(undefined);
const FooterContext = createContext<PressHandlers | undefined>(undefined);

/** Connects the fields of a screen, a sheet or a pane to the primary button in its `FormFooter`. */
export function FormScope({ children }: { children: ReactNode }): ReactNode {
  const [handlers] = useState<PressHandlers>(() => new Set());
  const id = useId();
  return (
    <ScopeContext value={handlers}>
      {/* A sheet can be rendered inside the footer of another scope. */}
      <FooterContext value={undefined}>
        <FieldContainersContext value={[id]}>
          <IsCompactContext value={false}>{children}</IsCompactContext>
        </FieldContainersContext>
      </FooterContext>
    </ScopeContext>
  );
}

export function FormFooter({ children }: { children: ReactNode }): ReactNode {
  return <FooterContext value={useContext(ScopeContext)}>{children}</FooterContext>;
}

/** Registers a primary button with the enclosing `FormFooter`. Without `onSubmit`, submitting does nothing. */
export function useSubmitButton(isPrimary: boolean, onSubmit: (() => void) | undefined): void {
  const handlers = useContext(FooterContext);
  const handleSubmit = useEffectEvent(() => onSubmit?.());
  useEffect(() => {
    if (!handlers || !isPrimary) return undefined;
    const handler = (): void => handleSubmit();
    handlers.add(handler);
    return () => void handlers.delete(handler);
  }, [handlers, isPrimary]);
}

/** Returns a function that presses the scope's primary button. It does nothing unless there is exactly one. */
export function useSubmitForm(): () => void {
  const handlers = useContext(ScopeContext);
  return () => {
    const [handler, ...otherHandlers] = handlers ?? [];
    if (otherHandlers.length === 0) handler?.();
  };
}
