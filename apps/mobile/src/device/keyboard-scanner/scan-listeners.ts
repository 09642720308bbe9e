import { useEffect, useEffectEvent, useId } from 'react';

export interface KeyboardScannerProps {
  onCode: (code: string) => void;
}

/** In mount order. Only the last gets a scan, so an open sheet takes over from its screen. */
const listeners: (KeyboardScannerProps & { id: string })[] = [];

export function dispatchScan(code: string): void {
  listeners.at(-1)?.onCode(code);
}

export function hasScanListener(): boolean {
  return listeners.length > 0;
}

export function isActiveListener(id: string): boolean {
  return listeners.at(-1)?.id === id;
}

/** Registers `onCode` while the component is mounted, and returns the listener's id. */
export function useScanListener(onCode: (code: string) => void): string {
  const id = useId();
  const handleCode = useEffectEvent(onCode);
  useEffect(() => {
    const listener = { id, onCode: (code: string) => handleCode(code) };
    listeners.push(listener);
    return () => void listeners.splice(listeners.indexOf(listener), 1);
  }, [id]);
  return id;
}
