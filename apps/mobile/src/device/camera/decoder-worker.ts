import type { ImageSize } from '@fti/domain/receipts/photo';
import { decodeEnhancedFrame, decodeFrame, loadFrameDecoder } from './frame-decoder';

export interface FrameRequest {
  frame: ImageData;
  visibleSize: ImageSize;
  isFallback: boolean;
}
export type DecoderRequest = { wasmUrl: string } | FrameRequest;
export type DecoderReply = { codes: string[] } | { error: string };

async function handleRequest(request: DecoderRequest): Promise<string[]> {
  if ('frame' in request) {
    const decode = request.isFallback ? decodeEnhancedFrame : decodeFrame;
    return decode(request.frame, request.visibleSize);
  }
  await loadFrameDecoder({ locateFile: () => request.wasmUrl });
  return [];
}

// The entry point of the Web Worker. Each request brings the port for its reply.
self.addEventListener('message', ({ data, ports: [port] }: MessageEvent<DecoderRequest>) => {
  const sendReply = (reply: DecoderReply): void => port?.postMessage(reply);
  handleRequest(data).then(
    (codes) => sendReply({ codes }),
    (error: unknown) => sendReply({ error: String(error) }),
  );
});
