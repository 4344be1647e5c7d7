import { type ChildProcess, fork } from 'node:child_process';

import { type FSWatcher, watch } from 'chokidar';

import type { Environment } from '../server/src/settings/settings.ts';
import { resolveProjectPath } from './paths.ts';
import { StartupError } from './startup-error.ts';
import { stopProcess } from './stop-process.ts';

const SOURCE_DIRECTORIES = ['server/src', 'server/views', 'contract/src'];

/** Runs dev/api.ts in a child process, so that a restart loads the changed source. */
export class ApiProcess {
  private child: ChildProcess;
  private watcher: FSWatcher | undefined;
  private pendingRestart: Promise<void> | undefined;

  constructor(private readonly environment: Environment) {
    this.child = this.forkChild();
  }

  waitUntilListening(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.child.once('message', () => resolve());
      this.child.once('exit', () => reject(new StartupError('The API exited during its start.')));
    });
  }

  restartOnSourceChange(): void {
    this.watcher = watch(SOURCE_DIRECTORIES, { cwd: resolveProjectPath(), ignoreInitial: true });
    this.watcher.on('all', (_event, changedPath) => {
      this.pendingRestart ??= this.restartChild(changedPath);
    });
  }

  async stop(): Promise<void> {
    await this.watcher?.close();
    await this.pendingRestart;
    await stopProcess(this.child);
  }

  private forkChild(): ChildProcess {
    return fork(resolveProjectPath('dev/api.ts'), { env: { ...process.env, ...this.environment } });
  }

  private async restartChild(changedPath: string): Promise<void> {
    console.log(`${changedPath} changed; restarting the API.`);
    await stopProcess(this.child);
    this.child = this.forkChild();
    this.pendingRestart = undefined;
  }
}
