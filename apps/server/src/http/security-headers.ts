import fastifyHelmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const NONE = "'none'";
// Photos are captured, cropped and shown as blob: and data: URLs.
const LOCAL_SOURCES = [SELF, 'blob:', 'data:'];

export async function registerSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(fastifyHelmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        // The barcode decoder is WebAssembly. Inline scripts and eval stay blocked.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web and expo-font create their style elements at run time, without a nonce.
        styleSrc: [SELF, "'unsafe-inline'"],
        connectSrc: LOCAL_SOURCES,
        imgSrc: LOCAL_SOURCES,
        mediaSrc: LOCAL_SOURCES,
        fontSrc: [SELF],
        manifestSrc: [SELF],
        workerSrc: [SELF],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
      },
    },
  });
}
