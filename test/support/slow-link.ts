import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const PACKET_BYTES = 1400;

/** One direction of a link. The packets of all connections wait in one queue, as in a modem's buffer. */
class LinkDirection {
  byteCount = 0;
  idleAtMs = 0;

  constructor(bitsPerSecond, latencyMs) {
    Object.assign(this, { bitsPerSecond, latencyMs });
  }

  /** Queues a packet that is sent no earlier than `readyAtMs`, and returns the time at which it arrives. */
  queuePacket(byteCount, readyAtMs) {
    this.idleAtMs = Math.max(this.idleAtMs, performance.now()) + (byteCount * 8000) / this.bitsPerSecond;
    return Math.max(this.idleAtMs, readyAtMs) + this.latencyMs;
  }

  /** Copies `source` to `target`, and then closes `target`. */
  forwardSocket(source, target, readyAtMs) {
    let lastDelivery = Promise.resolve();
    const deliverPacket = (byteCount, deliver) => {
      const arrivalMs = this.queuePacket(byteCount, readyAtMs);
      lastDelivery = lastDelivery
        .then(
          () =>
            new Promise((resolve) => setTimeout(resolve, Math.max(arrivalMs - performance.now(), 0)).unref()),
        )
        .then(() => {
          if (target.destroyed) return;
          this.byteCount += byteCount;
          deliver();
        });
    };
    source.on('data', (data) => {
      for (let start = 0; start < data.length; start += PACKET_BYTES) {
        const packet = data.subarray(start, start + PACKET_BYTES);
        deliverPacket(packet.length, () => target.write(packet));
      }
    });
    source.on('close', () => deliverPacket(0, () => target.end()));
  }
}

/**
 * Starts a loopback TCP proxy for `serverUrl`. Each direction carries `bitsPerSecond` for all connections together,
 * and a new connection costs a round trip. `uplink.byteCount` and `downlink.byteCount` count the delivered bytes.
 */
export async function startSlowLink(serverUrl, { bitsPerSecond, roundTripMs }) {
  const { hostname, port } = new URL(serverUrl);
  const uplink = new LinkDirection(bitsPerSecond, roundTripMs / 2);
  const downlink = new LinkDirection(bitsPerSecond, roundTripMs / 2);
  const sockets = new Set();
  const proxy = createServer((deviceSocket) => {
    const serverSocket = connect(Number(port), hostname);
    for (const socket of [deviceSocket, serverSocket]) {
      sockets.add(socket);
      socket.setNoDelay();
      socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
    }
    uplink.forwardSocket(deviceSocket, serverSocket, performance.now() + roundTripMs);
    downlink.forwardSocket(serverSocket, deviceSocket, 0);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  /** Breaks every connection, and loses the packets on their way. */
  function dropConnections() {
    for (const socket of sockets) socket.destroy();
    uplink.idleAtMs = downlink.idleAtMs = 0;
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    uplink,
    downlink,
    dropConnections,
    async stop() {
      dropConnections();
      await once(proxy.close(), 'close');
    },
  };
}
