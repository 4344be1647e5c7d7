// The development entry of the API: the release server, with CORS open to the browser preview.
import { parseSettings } from '../server/src/settings/settings.ts';
import { startServer } from '../server/src/start-server.ts';
import { LOOPBACK_ADDRESS, PORTS } from './network.ts';

const corsOrigins = ['localhost', LOOPBACK_ADDRESS].map((host) => `http://${host}:${PORTS.metro}`);

process.on('disconnect', () => process.exit());
await startServer(parseSettings(process.env), { corsOrigins });
process.send?.('listening');
