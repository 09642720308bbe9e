import { useEffect, useEffectEvent, useId } from 'react';
import { useIsCoveredBySheet } from '@/ui/sheet-layer';
import { signalScan } from '../scan-feedback';

export interface KeyboardScannerProps {
  onCode: (code: string) => void;
}

interface ScanListener extends KeyboardScannerProps {
  id: string;
  isCovered: () => boolean;
}

/** In mount order. Only the last gets a scan, so an open sheet takes over from its screen. */
const listeners: ScanListener[] = [];

/** A listener under a sheet refuses the scan audibly, because the scanner's own beep sounds like success. */
export function dispatchScan(code: string): void {
  const listener = listeners.at(-1);
  if (listener?.isCovered()) signalScan('unresolved');
  else listener?.onCode(code);
}

export function hasUncoveredListener(): boolean {
  return listeners.at(-1)?.isCovered() === false;
}

export function isActiveListener(id: string): boolean {
  return listeners.at(-1)?.id === id;
}

/** Registers `onCode` while the component is mounted, and returns the listener's id. */
export function useScanListener(onCode: (code: string) => void): string {
  const id = useId();
  const handleCode = useEffectEvent(onCode);
  const isCoveredBySheet = useIsCoveredBySheet();
  const isCovered = useEffectEvent(() => isCoveredBySheet);
  useEffect(() => {
    const listener: ScanListener = { id, onCode: (code) => handleCode(code), isCovered: () => isCovered() };
    listeners.push(listener);
    return () => void listeners.splice(listeners.indexOf(listener), 1);
  }, [id]);
  return id;
}
