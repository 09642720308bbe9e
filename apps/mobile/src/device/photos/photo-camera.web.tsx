import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import type { PhotoCameraProps, SourcePhoto } from './photo';

// expo-camera asks a browser for no resolution, and gets a stream too coarse for a receipt's print.
const VIDEO_CONSTRAINTS: MediaTrackConstraints = {
  facingMode: 'environment',
  width: { ideal: 4032 },
  height: { ideal: 3024 },
};
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};
const FRAME_JPEG_QUALITY = 0.95;

function captureFrame(video: HTMLVideoElement): SourcePhoto {
  const size = { width: video.videoWidth, height: video.videoHeight };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return { uri: canvas.toDataURL('image/jpeg', FRAME_JPEG_QUALITY), ...size };
}

/** A live camera that fills its parent, at the highest resolution that the browser streams. */
export function PhotoCamera({ ref, isTorchOn, onReady, onError }: PhotoCameraProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState<MediaStream | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const request = navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
    request.then(setStream, () => reportError());
    return () => {
      request.then(
        (openedStream) => openedStream.getTracks().forEach((track) => track.stop()),
        () => undefined,
      );
    };
  }, []);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  useEffect(() => {
    const track = stream?.getVideoTracks()[0];
    if (!track || Boolean(track.getSettings().torch) === isTorchOn) return;
    const torchConstraint = { torch: isTorchOn } as MediaTrackConstraintSet;
    // A camera without a torch refuses the constraint, and keeps streaming.
    track.applyConstraints({ advanced: [torchConstraint] }).catch(() => undefined);
  }, [stream, isTorchOn]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!videoRef.current) throw new Error('takePhoto was called on an unmounted camera');
      return captureFrame(videoRef.current);
    },
  }));

  return (
    <video ref={videoRef} aria-hidden autoPlay muted playsInline style={VIDEO_STYLE} onPlaying={onReady} />
  );
}
