import { execFileSync } from 'node:child_process';

import { PROJECT_ROOT } from './paths.ts';

/** Tests run the production build, so it is rebuilt before each run. */
export default function buildServer() {
  execFileSync('npm', ['run', 'build'], { cwd: PROJECT_ROOT, stdio: 'pipe' });
}
