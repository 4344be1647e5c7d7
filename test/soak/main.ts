// Runs mixed reads and writes against two servers while one is killed and restarted repeatedly.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import sharp from 'sharp';

import { createApiClient, startBackend } from '../support/backend.ts';
import {
  isConnectionError,
  listLostWrites,
  listMissingPhotoFiles,
  runWriteSequence,
  type WriteSequence,
} from '../support/write-sequence.ts';

const CLIENTS_PER_SERVER = 2;
const MAX_PAUSE_MS = 3000;
const MIN_UPTIME_MS = 10_000;
const MAX_KILL_DELAY_MS = 300;
const MEMORY_SAMPLE_INTERVAL_MS = 1000;
const MAX_MEMORY_GROWTH_RATIO = 1.1;

const { values } = parseArgs({ options: { minutes: { type: 'string', default: '10' } } });
const durationMinutes = Number(values.minutes);
assert(
  durationMinutes >= 1,
  `--minutes must be a number of at least 1, received ${values.minutes}`,
);

// Noise gives the file the size of a real photo that the app has resized.
const noise = { type: 'gaussian', mean: 128, sigma: 10 } as const;
const jpeg = await sharp({
  create: { width: 1600, height: 1200, channels: 3, background: 'grey', noise },
})
  .jpeg()
  .toBuffer();

const backend = await startBackend();
const stableServer = backend.server;
let restartedServer = await backend.startServer();
const sequences: WriteSequence[] = [];
let deadline = performance.now() + durationMinutes * 60_000;

async function sendReads(serverUrl: string, sequence: WriteSequence, { lat, lng }) {
  const urls = [
    '/spots?bbox=0,0,1,1',
    `/spots?bbox=${[lng - 0.05, lat - 0.05, lng + 0.05, lat + 0.05]}&types=bench`,
    `/spots?lat=${lat}&lng=${lng}&radiusKm=5`,
    `/spots/${sequence.spotId}`,
    `/spots/${sequence.spotId}/around`,
    `/s/${sequence.spotId}`,
    `/photos/${sequence.keptPhotoId}`,
    `/photos/${sequence.keptPhotoId}?size=thumb`,
    '/favourites',
    '/me/spots',
  ];
  for (const url of urls) await createApiClient(serverUrl, sequence.owner).get(url).expect(200);
}

/** Returns false if the connection to the server was lost. */
async function runUserSession(serverUrl: string) {
  const position = { lat: Math.random(), lng: Math.random() };
  const sequence = await runWriteSequence(backend, serverUrl, { position, jpeg });
  sequences.push(sequence);
  if (sequence.wasInterrupted) return false;
  try {
    await sendReads(serverUrl, sequence, position);
    return true;
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    return false;
  }
}

async function runClient(runSession: () => Promise<unknown>) {
  while (performance.now() < deadline) {
    await runSession();
    await setTimeout(randomInt(MAX_PAUSE_MS));
  }
}

/** Returns the number of kills. */
async function killServerRepeatedly() {
  let killCount = 0;
  while (performance.now() < deadline) {
    await setTimeout(MIN_UPTIME_MS);
    // The clients pause often, so this session makes sure that requests are in flight.
    await Promise.all([
      runUserSession(restartedServer.url),
      setTimeout(randomInt(MAX_KILL_DELAY_MS)).then(() => restartedServer.stop('SIGKILL')),
    ]);
    killCount += 1;
    restartedServer = await backend.startServer();
  }
  return killCount;
}

/** Returns the stable server's median resident memory in each quarter of the run, in MB. */
async function measureMemoryByQuarter() {
  const samplesKb = [];
  while (performance.now() < deadline) {
    samplesKb.push(Number(execFileSync('ps', ['-o', 'rss=', '-p', String(stableServer.pid)])));
    await setTimeout(MEMORY_SAMPLE_INTERVAL_MS);
  }
  const quarterLength = Math.floor(samplesKb.length / 4);
  return [0, 1, 2, 3].map((index) => {
    const quarter = samplesKb.slice(index * quarterLength, (index + 1) * quarterLength);
    return Math.round(quarter.sort((a, b) => a - b)[Math.floor(quarterLength / 2)] / 1024);
  });
}

const clients = Array.from({ length: CLIENTS_PER_SERVER }).flatMap(() => [
  runClient(async () =>
    assert(await runUserSession(stableServer.url), 'The stable server dropped a connection'),
  ),
  runClient(() => runUserSession(restartedServer.url)),
]);
const tasks = [killServerRepeatedly(), measureMemoryByQuarter(), ...clients] as const;

try {
  const [killCount, memoryMbByQuarter] = await Promise.all(tasks);
  const lostWrites = await listLostWrites(stableServer.url, sequences);
  const missingFiles = await listMissingPhotoFiles(backend);

  console.table({
    'Duration in minutes': durationMinutes,
    Kills: killCount,
    'Acknowledged writes': sequences.reduce(
      (sum, { acknowledgedCount }) => sum + acknowledgedCount,
      0,
    ),
    'Lost writes': lostWrites.length,
    'Missing photo files': missingFiles.length,
    'Stable server RSS by quarter, MB': memoryMbByQuarter.join(', '),
  });
  assert.deepEqual(lostWrites, []);
  assert.deepEqual(missingFiles, []);
  // The first quarter is warm-up.
  const [, secondQuarterMb, , lastQuarterMb] = memoryMbByQuarter;
  assert(
    lastQuarterMb <= secondQuarterMb * MAX_MEMORY_GROWTH_RATIO,
    `RSS grew from ${secondQuarterMb} MB to ${lastQuarterMb} MB`,
  );
} finally {
  // After a failure, this ends the other tasks.
  deadline = 0;
  await Promise.allSettled(tasks);
  await backend.stop();
}
