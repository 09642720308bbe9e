// The native half of Expo's fetch, over Node's HTTP client.
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { buffer as readStream } from 'node:stream/consumers';
import { afterEach } from '@jest/globals';
import { defineExpoModule } from '../support/native-registry';
import { network } from './network';

const httpRequests = [];

afterEach(() => {
  for (const httpRequest of httpRequests.splice(0)) httpRequest.destroy();
});

defineExpoModule('ExpoFetchModule', () => ({
  NativeResponse: class extends globalThis.expo.SharedObject {
    get status() {
      return this.httpResponse.statusCode;
    }

    get _rawHeaders() {
      return Object.entries(this.httpResponse.headers);
    }

    async text() {
      return (await readStream(this.httpResponse)).toString();
    }

    async arrayBuffer() {
      return new Uint8Array(await readStream(this.httpResponse)).buffer;
    }

    async startStreaming() {
      this.httpResponse
        .on('data', (chunk) => this.emit('didReceiveResponseData', new Uint8Array(chunk)))
        .on('end', () => this.emit('didComplete'))
        .on('error', (error) => this.emit('didFailWithError', error.message))
        .resume();
      return null;
    }

    cancelStreaming() {
      this.httpResponse.destroy();
    }
  },

  NativeRequest: class extends globalThis.expo.SharedObject {
    constructor(response) {
      super();
      this.response = response;
    }

    async start(url, { method, headers }, body) {
      if (!url.startsWith(`${network.reachableOrigin}/`)) throw new Error(`Unable to resolve ${url}`);
      const [path] = url.slice(network.reachableOrigin.length).split('?');
      network.requests.push({ method, path, body });
      if (!network.isOnline) throw new Error('The network is unreachable');
      this.httpRequest = sendHttpRequest(url, { method, headers: Object.fromEntries(headers), agent: false });
      httpRequests.push(this.httpRequest);
      // `once` reports an error before the response, and the response reports a later one.
      this.httpRequest.on('error', () => {}).end(body ?? undefined);
      [this.response.httpResponse] = await once(this.httpRequest, 'response');
      await network.onResponse?.(path, this.response.httpResponse);
    }

    cancel() {
      this.httpRequest?.destroy(new Error('The request was cancelled'));
    }
  },
}));
