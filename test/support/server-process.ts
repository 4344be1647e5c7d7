import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { PROJECT_ROOT } from './paths.ts';
import { waitUntil } from './wait-until.ts';

export type Environment = Record<string, string | undefined>;
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs Node with exactly `environment`, collecting the lines of stdout and stderr. */
export function spawnNode(nodeArguments: string[], environment: Environment) {
  const child = spawn(process.execPath, nodeArguments, { cwd: PROJECT_ROOT, env: environment });
  const outputLines: string[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    createInterface(stream).on('line', (line) => outputLines.push(line));
  }
  const exit = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output: outputLines.join('\n'),
  }));
  return { child, outputLines, exit };
}

export function runCli(cliArguments: string[], environment: Environment) {
  return spawnNode(['server/dist/cli.js', ...cliArguments], environment).exit;
}

export async function startServerProcess(
  environment: Environment,
  nodeArguments = ['server/dist/main.js'],
) {
  const { child, outputLines, exit } = spawnNode(nodeArguments, environment);
  const listeningLine = await waitUntil('the server listens', () => {
    if (child.exitCode !== null) throw new Error(`The server exited:\n${outputLines.join('\n')}`);
    return outputLines.find((line) => line.includes('"msg":"listening"'));
  }).catch((error) => {
    child.kill('SIGKILL');
    throw error;
  });
  return {
    url: JSON.parse(listeningLine).url as string,
    pid: child.pid,
    logLines: outputLines,
    waitForLogLine: (text: string) =>
      waitUntil(`the server logs ${text}`, () => outputLines.find((line) => line.includes(text))),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
