export interface CameraRead {
  codes: string[];
  /** A fallback decode takes seconds and lists every code in view. A live read may list only one of them. */
  isFallback: boolean;
}

/** How long the live preview must read nothing before a fallback decode. */
export const FALLBACK_DELAY_MS = 1500;

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called several times a second, also when no code is visible. */
  onRead: (read: CameraRead) => void;
  onStart: (capabilities: { hasTorch: boolean }) => void;
  /** The camera or its decoder could not start, or has stopped. */
  onError: () => void;
}
