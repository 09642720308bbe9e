import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import type { BarcodeCameraProps } from './camera-read';
import { scanVideo, startVideo } from './video-scanner';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** A live camera that fills its parent. expo-camera's web view offers no resolution and decodes on the UI thread. */
export function BarcodeCamera({
  isPaused,
  isTorchOn,
  onRead,
  onStart,
  onError,
}: BarcodeCameraProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const reportRead = useEffectEvent(onRead);
  const reportStart = useEffectEvent(onStart);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    async function runCamera(video: HTMLVideoElement): Promise<void> {
      const startedTrack = await startVideo(video, controller.signal);
      startedTrack.addEventListener('ended', () => reportError());
      setTrack(startedTrack);
      // Older versions of Firefox lack `getCapabilities`.
      reportStart({ hasTorch: 'torch' in (startedTrack.getCapabilities?.() ?? {}) });
    }
    if (videoRef.current) {
      runCamera(videoRef.current).catch(() => {
        if (!controller.signal.aborted) reportError();
      });
    }
    return () => controller.abort();
  }, []);

  useEffect(() => {
    if (!videoRef.current || !track || isPaused) return undefined;
    const controller = new AbortController();
    scanVideo(videoRef.current, controller.signal, (read) => reportRead(read)).catch(() => reportError());
    return () => controller.abort();
  }, [track, isPaused]);

  useEffect(() => {
    const torchConstraint: MediaTrackConstraintSet & { torch: boolean } = { torch: isTorchOn };
    // A camera without a torch rejects the constraint, and `onStart` has already reported that it has none.
    track?.applyConstraints({ advanced: [torchConstraint] }).catch(() => undefined);
  }, [track, isTorchOn]);

  return <video ref={videoRef} aria-hidden muted playsInline style={VIDEO_STYLE} />;
}
