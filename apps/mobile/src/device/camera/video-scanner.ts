import { FALLBACK_DELAY_MS, type CameraRead } from './camera-read';
import { decodeInWorker } from './decoder-client';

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
  let isLiveFrameReadable = false;

  async function decodeRepeatedly(intervalMs: number, isFallback: boolean): Promise<void> {
    while (!signal.aborted) {
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
      if (signal.aborted || (isFallback && isLiveFrameReadable)) continue;
      const frame = captureFrame(video, canvas);
      const codes = frame ? await decodeInWorker(frame, isFallback) : [];
      if (!isFallback) isLiveFrameReadable = codes.length > 0;
      if (!signal.aborted) onRead({ codes, isFallback });
    }
  }

  await Promise.all([decodeRepeatedly(FRAME_INTERVAL_MS, false), decodeRepeatedly(FALLBACK_DELAY_MS, true)]);
}
