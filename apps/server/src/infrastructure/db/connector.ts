import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS, connectClient } from './connect-client';

const HEARTBEAT_INTERVAL_MS = 3000;
const HEARTBEAT_TIMEOUT_MS = 10_000;
/** Keeps a firewall from forgetting an idle connection, and ends one that it has forgotten. */
const KEEPALIVE_DELAY_MS = 10_000;

/**
 * Opens all of a process's connections. After a failover their sockets can stay open and silent for ever. A timeout on
 * each query would also end long reports, so one connection sends heartbeats, and its silence closes all of them.
 */
export interface Connector {
  connectClient(): Promise<pg.Client>;
  createPool(config: pg.PoolConfig): pg.Pool;
  /** Call last: ending a pool or a client waits for its sockets. */
  close(): Promise<void>;
}

export async function openConnector(databaseUrl: string): Promise<Connector> {
  const sockets = new Set<Socket>();
  const controller = new AbortController();
  const config: pg.ClientConfig = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    stream() {
      const socket = new Socket().once('close', () => sockets.delete(socket));
      sockets.add(socket);
      return socket;
    },
  };
  const destroySockets = (): void => sockets.forEach((socket) => socket.destroy());

  /** Returns the client for the next heartbeat. */
  async function sendHeartbeat(client: pg.Client | undefined): Promise<pg.Client | undefined> {
    const timer = setTimeout(destroySockets, HEARTBEAT_TIMEOUT_MS);
    try {
      const connectedClient =
        client ?? (await connectClient(databaseUrl, { ...config, connectionTimeoutMillis: 0 }));
      await connectedClient.query('select');
      return connectedClient;
    } catch {
      await client?.end();
      return undefined;
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendHeartbeats(firstClient: pg.Client): Promise<void> {
    let client: pg.Client | undefined = firstClient;
    while (await sleep(HEARTBEAT_INTERVAL_MS, true, { signal: controller.signal }).catch(() => false))
      client = await sendHeartbeat(client);
    void client?.end();
  }

  const heartbeats = sendHeartbeats(await connectClient(databaseUrl, config));
  return {
    connectClient: () => connectClient(databaseUrl, config),
    createPool(poolConfig) {
      const pool = new pg.Pool({ ...config, ...poolConfig });
      // A broken connection fails its pending queries and leaves the pool. Without listeners it would also
      // terminate the process.
      pool.on('error', () => undefined);
      pool.on('connect', (client) => client.on('error', () => undefined));
      return pool;
    },
    async close() {
      controller.abort();
      await heartbeats;
      destroySockets();
    },
  };
}
