/** Call once at startup. On phones the decoders are linked into the app, so there is nothing to load. */
export function prepareDecoder(): void {}
