import { networkInterfaces } from 'node:os';

import getPort from 'get-port';

import { StartupError } from './startup-error.ts';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const PORTS = { api: 3000, inbox: 1080, metro: 8081 };

export async function assertPortsAreFree(): Promise<void> {
  for (const port of Object.values(PORTS)) {
    if ((await getPort({ port })) !== port) {
      throw new StartupError(
        `Port ${port} is in use: stop the program that has it, and try again.`,
      );
    }
  }
}

/** The address at which a phone on the same network reaches this computer. */
export function getLanAddress(): string {
  const address =
    process.env.DEV_LAN_ADDRESS ||
    Object.values(networkInterfaces())
      .flat()
      .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) {
    throw new StartupError(
      'This computer has no local network address: join the phone’s network, or set DEV_LAN_ADDRESS.',
    );
  }
  return address;
}
