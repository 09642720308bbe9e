import { decodeEnhancedFrame, decodeFrame, loadFrameDecoder } from './frame-decoder';

export type DecoderRequest = { wasmUrl: string } | { frame: ImageData; isFallback: boolean };
export type DecoderReply = { codes: string[] } | { error: string };

async function handleRequest(request: DecoderRequest): Promise<string[]> {
  if ('frame' in request)
    return request.isFallback ? decodeEnhancedFrame(request.frame) : decodeFrame(request.frame);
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
