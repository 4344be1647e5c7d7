import { once } from 'node:events';
import {
  type AddressInfo,
  connect,
  createServer,
  type NetConnectOpts,
  type Socket,
} from 'node:net';

import { Client } from 'pg';

/** A loopback proxy that injects network faults between the server and `target`. */
async function startTcpProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let mode: 'forwarding' | 'stalled' | 'disconnected' = 'forwarding';
  let stalledOperations: (() => void)[] = [];
  let trigger: { text: string; injectFault: () => void } | undefined;

  function runUnlessStalled(operation: () => void) {
    if (mode === 'stalled') stalledOperations.push(operation);
    else operation();
  }

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (chunk) => {
      if (trigger && chunk.includes(trigger.text)) {
        trigger.injectFault();
        trigger = undefined;
      }
      runUnlessStalled(() => destination.write(chunk));
    });
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      runUnlessStalled(() => destination.end());
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'disconnected') {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(target).setNoDelay();
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function disconnect() {
    mode = 'disconnected';
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: (server.address() as AddressInfo).port,
    /** Closes every connection and resets new ones. */
    disconnect,
    /** Holds back all data and disconnections, so that neither side learns of the fault. */
    stall() {
      mode = 'stalled';
    },
    /** Calls `injectFault` once, just before `text` would be forwarded in either direction. */
    injectFaultAt(text: string, injectFault: () => void) {
      trigger = { text, injectFault };
    },
    restore() {
      mode = 'forwarding';
      trigger = undefined;
      for (const operation of stalledOperations) operation();
      stalledOperations = [];
    },
    async stop() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}

export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const isSocketDirectory = host.startsWith('/');
  const proxy = await startTcpProxy(
    isSocketDirectory ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(`postgresql://127.0.0.1:${proxy.port}/${database}`);
  url.search = new URLSearchParams({ user, password: password ?? '' }).toString();
  return { ...proxy, url: url.href };
}

export async function startSmtpProxy(smtpPort: number) {
  const proxy = await startTcpProxy({ host: '127.0.0.1', port: smtpPort });
  return { ...proxy, url: `smtp://127.0.0.1:${proxy.port}` };
}
