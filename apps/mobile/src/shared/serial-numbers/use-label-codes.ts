import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { CameraRead } from '@/device/camera/camera-read';

/** A phone reports the codes of one label one by one. They count as complete once no new one has come for this long. */
const LABEL_SETTLE_MS = 600;

interface LabelCodes {
  /** Returns whether the read had a new code. */
  handleCameraRead: (read: CameraRead) => boolean;
  /** Lets the codes that were already reported be reported again. */
  forgetCodes: () => void;
}

/** Calls `onLabel` with the codes that came into view together. Each is reported once, however long it stays. */
export function useLabelCodes(onLabel: (codes: string[]) => void): LabelCodes {
  const seenCodesRef = useRef(new Set<string>());
  const [pendingCodes, setPendingCodes] = useState<string[]>([]);
  const reportLabel = useEffectEvent(() => {
    setPendingCodes([]);
    onLabel(pendingCodes);
  });

  useEffect(() => {
    if (pendingCodes.length === 0) return undefined;
    const timer = setTimeout(() => reportLabel(), LABEL_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [pendingCodes]);

  function handleCameraRead({ codes }: CameraRead): boolean {
    const newCodes = codes.filter((code) => !seenCodesRef.current.has(code));
    if (newCodes.length === 0) return false;
    for (const code of newCodes) seenCodesRef.current.add(code);
    setPendingCodes((current) => [...current, ...newCodes]);
    return true;
  }

  return { handleCameraRead, forgetCodes: () => seenCodesRef.current.clear() };
}
