import { createApiClient, prepareBackend } from './backend.ts';
import type { Environment } from './server-process.ts';

/** Two server processes on one database and media directory. `request` alternates between them. */
export async function startServerPair(overrides: Environment = {}) {
  const backend = await prepareBackend();
  const servers = await Promise.all([
    backend.startServer(overrides),
    backend.startServer(overrides),
  ]);
  let clientCount = 0;
  backend.request = (user) => {
    clientCount += 1;
    return createApiClient(servers[clientCount % servers.length].url, user);
  };
  return backend;
}
