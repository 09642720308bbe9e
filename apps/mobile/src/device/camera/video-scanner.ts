import type { CameraRead } from './camera-read';
import { decodeInWorker } from './decoder-client';
import { scheduleFallbackDecodes } from './fallback-schedule';
import { calculateVisibleSize } from './preview-geometry';

// Web only.

const FRAME_INTERVAL_MS = 150;
/** Without a size, browsers give 640 by 480, which is too coarse for small labels. */
const VIDEO_CONSTRAINTS: MediaTrackConstraints = { facingMode: 'environment', width: 1280, height: 720 };

/** Shows the camera in `video` until `signal` aborts. */
export async function startVideo(video: HTMLVideoElement, signal: AbortSignal): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
  const [track] = stream.getVideoTracks();
  if (!track) throw new Error('The camera stream has no video track');
  if (signal.aborted) track.stop();
  signal.throwIfAborted();
  signal.addEventListener('abort', () => track.stop());
  video.srcObject = stream;
  await video.play();
  return track;
}

function captureFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement): ImageData | undefined {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context || video.videoWidth === 0 || document.hidden) return undefined;
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  context.drawImage(video, 0, 0);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

/** Decodes the frames of `video` until `signal` aborts. Live frames continue during a fallback decode. */
export async function scanVideo(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onRead: (read: CameraRead) => void,
): Promise<void> {
  const canvas = document.createElement('canvas');

  async function decodeCurrentFrame(isFallback: boolean): Promise<string[]> {
    const frame = captureFrame(video, canvas);
    if (!frame) return [];
    const visibleSize = calculateVisibleSize(frame, video.getBoundingClientRect());
    return decodeInWorker({ frame, visibleSize, isFallback });
  }

  const restartFallback = scheduleFallbackDecodes(() => decodeCurrentFrame(true), onRead, signal);
  while (!signal.aborted) {
    const codes = await decodeCurrentFrame(false);
    if (signal.aborted) return;
    if (codes.length > 0) restartFallback();
    onRead({ codes, isFallback: false });
    await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
  }
}
