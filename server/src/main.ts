import { parseSettings, SettingsError } from './settings/settings.ts';
import { startServer } from './start-server.ts';

try {
  const app = await startServer(parseSettings(process.env));
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
