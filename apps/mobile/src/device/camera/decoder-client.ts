import { Asset } from 'expo-asset';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import type { DecoderReply, DecoderRequest, FrameRequest } from './decoder-worker';

// Web only. Decoding runs in a Web Worker, because a fallback decode takes up to seconds.

let loadedWorker: Promise<Worker> | undefined;

function sendRequest(worker: Worker, request: DecoderRequest): Promise<string[]> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data: reply }: MessageEvent<DecoderReply>) => {
      port1.close();
      if ('codes' in reply) resolve(reply.codes);
      else reject(new Error(reply.error));
    };
    worker.onerror = () => reject(new Error('The decoder worker failed'));
    worker.postMessage(request, [port2]);
  });
}

async function loadWorker(): Promise<Worker> {
  const worker = new Worker(new URL('./decoder-worker', window.location.href));
  try {
    await sendRequest(worker, {
      wasmUrl: new URL(Asset.fromModule(decoderWasm).uri, window.location.href).href,
    });
    return worker;
  } catch (error) {
    worker.terminate();
    loadedWorker = undefined;
    throw error;
  }
}

export function startDecoderWorker(): Promise<Worker> {
  loadedWorker ??= loadWorker();
  return loadedWorker;
}

export async function decodeInWorker(request: FrameRequest): Promise<string[]> {
  return sendRequest(await startDecoderWorker(), request);
}
