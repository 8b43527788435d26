import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Binds a server that has no request listener yet. Port 0 selects a free port. */
export async function bindServer(
  host: string,
  port: number,
): Promise<{ server: Server; url: string }> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  return { server, url: `http://${host}:${(server.address() as AddressInfo).port}` };
}

/** Stops accepting connections, and resolves when the requests in progress have finished. */
export async function closeServer(server: Server): Promise<void> {
  await once(server.close(), 'close');
}
