import { execFileSync } from 'node:child_process';

import { resolveProjectPath } from '../../support/paths.ts';
import { API_URL } from './addresses.ts';

export const PREVIEW_DIRECTORY = resolveProjectPath('dev/preview/dist');

/** Set REUSE_PREVIEW=1 to skip the export while only tests change. */
export default function exportPreview() {
  if (process.env.REUSE_PREVIEW) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY], {
    cwd: resolveProjectPath('dev/preview'),
    env: { ...process.env, API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
