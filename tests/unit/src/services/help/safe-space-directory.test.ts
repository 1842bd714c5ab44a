import { once } from 'node:events';
import { createServer } from 'node:http';

import { createSafeSpaceDirectory } from '@/services/help/safe-space-directory';
import { ConnectionError } from '@/utils/connection-error';

const SAFE_SPACE = { id: 'hall', name: 'Guild Hall', lat: 51.45, lon: -2.59, openingHours: null };
let server;

afterEach(() => server.close().closeAllConnections());

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

it('returns the listed safe spaces', async () => {
  const list = { safeSpaces: [SAFE_SPACE], closures: [] };
  const url = await startServer((_request, response) => response.end(JSON.stringify(list)));

  await expect(createSafeSpaceDirectory(url).fetchSafeSpaces()).resolves.toEqual(list);
});

it.each([
  ['a server error', (_request, response) => response.writeHead(503).end('Service Unavailable')],
  ['a captive portal’s page', (_request, response) => response.end('<html></html>')],
  ['no response', () => undefined],
])('rejects with a ConnectionError after %s', async (_name, handleRequest) => {
  const directory = createSafeSpaceDirectory(await startServer(handleRequest), 200);

  await expect(directory.fetchSafeSpaces()).rejects.toThrow(ConnectionError);
});
