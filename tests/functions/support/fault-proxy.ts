import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { Semaphore } from 'async-mutex';

import { LOOPBACK_HOST } from '../../../dev/stack-address';

/** OkHttp's default. A further request waits until the client closes one of these. */
const MAX_CONNECTION_COUNT = 5;

/** A loopback TCP proxy in front of one emulator. */
export async function startFaultProxy(port: number, targetPort: number) {
  const clients = new Set<Socket>();
  const connectionLimit = new Semaphore(MAX_CONNECTION_COUNT);
  let mode: 'healthy' | 'black_hole' | 'http_error' = 'healthy';
  let errorResponse = '';

  function serveClient(client: Socket) {
    if (mode === 'black_hole' || client.destroyed) return;
    if (mode === 'http_error') return void client.end(errorResponse);
    const target = connect(targetPort, LOOPBACK_HOST).on('error', () => client.destroy());
    client.on('close', () => target.destroy());
    client.pipe(target).pipe(client);
  }

  const server = createServer(async (client) => {
    clients.add(client);
    const closure = new Promise((resolve) => client.on('close', resolve));
    client.on('error', () => client.destroy());
    await connectionLimit.runExclusive(() => {
      serveClient(client);
      // An unread socket would not detect that the client has closed it.
      client.resume();
      return closure;
    });
    clients.delete(client);
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    getConnectionCount: () => clients.size,
    /** Drops all data. A connection that is open during the black hole never delivers data again. */
    startBlackHole() {
      mode = 'black_hole';
      clients.forEach((client) => client.unpipe().resume());
    },
    respondWithError(status: number, message: string) {
      mode = 'http_error';
      errorResponse = `HTTP/1.1 ${status} Error\r\nConnection: close\r\n\r\n${JSON.stringify({ error: { message } })}`;
      clients.forEach((client) => client.destroy());
    },
    restore() {
      mode = 'healthy';
    },
    async close() {
      clients.forEach((client) => client.destroy());
      await once(server.close(), 'close');
    },
  };
}
