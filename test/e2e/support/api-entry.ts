// The real server, with CORS for the preview's origin.
import { parseSettings } from '../../../server/src/settings/settings.ts';
import { startServer } from '../../../server/src/start-server.ts';
import { APP_URL } from './addresses.ts';

await startServer(parseSettings(process.env), { corsOrigins: [APP_URL] });
