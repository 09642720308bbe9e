import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Starts a loopback proxy for `port`. After `failOver`, its old connections stay open and carry nothing. */
export async function startSilentProxy(port) {
  const pairs = [];
  const proxy = createServer({ allowHalfOpen: true }, (clientSocket) => {
    const serverSocket = connect(port, '127.0.0.1');
    for (const socket of [clientSocket, serverSocket]) socket.on('error', () => undefined);
    clientSocket.pipe(serverSocket).pipe(clientSocket);
    pairs.push({ clientSocket, serverSocket });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    port: proxy.address().port,
    failOver() {
      for (const { clientSocket, serverSocket } of pairs) {
        clientSocket.unpipe().resume();
        serverSocket.unpipe().destroy();
      }
    },
    stop() {
      for (const socket of pairs.flatMap(Object.values)) socket.destroy();
      proxy.close();
    },
  };
}
