import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";
// Photos are captured, cropped and shown as blob: and data: URLs.
const LOCAL_SOURCES = [SELF, 'blob:', 'data:'];

/** It answers only JSON, and only to a bearer token, so no browser can render it. The headers would double a poll. */
const POLL_ROUTE = '/sync/pull';

/** Uses helmet directly, because its fastify plugin parses the options again for every request. */
export function registerSecurityHeaders(app: FastifyInstance): void {
  const setHeaders = helmet({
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
  app.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.url === POLL_ROUTE) done();
    else setHeaders(request.raw, reply.raw, () => done());
  });
}
