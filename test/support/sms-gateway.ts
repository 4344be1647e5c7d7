import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

type GatewayMode = 'accept' | 'refuse' | 'hang';

/** A stand-in for Kannel's `sendsms` interface, with the status codes of Kannel 1.4.5. */
export async function startSmsGateway() {
  const requests: Record<string, string>[] = [];
  let mode: GatewayMode = 'accept';

  const server = createServer((request, response) => {
    requests.push(Object.fromEntries(new URL(request.url, 'http://localhost').searchParams));
    if (mode === 'accept') response.writeHead(202).end('0: Accepted for delivery');
    if (mode === 'refuse') response.writeHead(403).end('Authorization failed for sendsms');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=gingham&password=secret&from=Gingham`,
    getLastRequest: () => requests.at(-1),
    getLastCode: () => requests.at(-1).text.match(/\d{6}/)[0],
    setMode(newMode: GatewayMode) {
      mode = newMode;
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
