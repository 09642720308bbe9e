export interface CameraRead {
  codes: string[];
  /** A fallback decode takes seconds and lists every code in view. A live read may list only one of them. */
  isFallback: boolean;
}

export interface BarcodeCameraProps {
  /** Stops the reads and the fallback decodes. The preview and the torch stay on. */
  isPaused: boolean;
  isTorchOn: boolean;
  /** Called several times a second, also with no code. It lists only codes that the preview shows. */
  onRead: (read: CameraRead) => void;
  onStart: (capabilities: { hasTorch: boolean }) => void;
  /** The camera or its decoder could not start, or has stopped. */
  onError: () => void;
}
