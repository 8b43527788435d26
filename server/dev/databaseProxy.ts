import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export interface DatabaseProxy {
  /** The URL of the same database through the proxy. */
  databaseUrl: string;
  /** Cuts every connection, and each new one until `endOutage`. */
  startOutage(): void;
  endOutage(): void;
  stop(): Promise<void>;
}

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Lets a test take the database away from a server without touching PostgreSQL itself. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || DEFAULT_POSTGRESQL_PORT) };
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, socket => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function startOutage(): void {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    databaseUrl: url.href,
    startOutage,
    endOutage: () => {
      isAvailable = true;
    },
    stop: async () => {
      startOutage();
      await once(server.close(), 'close');
    },
  };
}
