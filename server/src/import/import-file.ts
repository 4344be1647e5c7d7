import { type SQL, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';

import { runWithSessionLock } from '../database/advisory-locks.ts';
import { DRIZZLE_CONFIG } from '../database/database.ts';
import { type Phase, PhaseTimer } from './phase-timer.ts';
import {
  BATCH_SIZE,
  type Change,
  CHANGES,
  type OutcomeCounts,
  planParks,
  planSpots,
} from './plan.ts';
import type { Progress } from './progress.ts';
import { inspectSourceFile } from './source-file.ts';
import { stageFile } from './stage-file.ts';
import { writeParkBatch } from './write-parks.ts';
import { writeSpotBatch } from './write-spots.ts';

interface ImportOptions {
  path: string;
  isDryRun: boolean;
  progress: Progress;
}

interface ImportCounts {
  spots: OutcomeCounts;
  parks: OutcomeCounts;
}

export interface ImportResult extends ImportCounts {
  durationsMs: Record<Phase, number>;
}

interface Batch {
  change: Change;
  isInBatch: SQL;
}

/** A running server keeps the query plans that it made for an empty table until it is analysed. */
const ANALYZE_AFTER_BATCH_INDEX = 10;

/** Ends the session of a suspended or disconnected import, whose lock would block users' writes. */
const IDLE_TRANSACTION_TIMEOUT_MS = 5000;

function listBatches(counts: OutcomeCounts): Batch[] {
  return CHANGES.flatMap((change) =>
    Array.from({ length: Math.ceil((counts[change] ?? 0) / BATCH_SIZE) }, (_, batchIndex) => ({
      change,
      isInBatch: sql`outcome = ${change} AND batch_index = ${batchIndex}`,
    })),
  );
}

async function applyPlans(
  client: PoolClient,
  counts: ImportCounts,
  progress: Progress,
  timer: PhaseTimer,
): Promise<void> {
  const database = drizzle(client, DRIZZLE_CONFIG);
  const spotBatches = listBatches(counts.spots);
  const parkBatches = listBatches(counts.parks);
  const batchCount = spotBatches.length + parkBatches.length;
  if (batchCount === 0) return;

  progress.startStep('Writing', batchCount);
  await client.query(`SET idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`);
  // A batch then releases the spot write lock without waiting for the disk. A crash can undo the
  // latest batches, as an earlier interruption would. The commit of the final ANALYZE flushes them.
  await client.query('SET synchronous_commit = off');
  for (const [batchIndex, { change, isInBatch }] of spotBatches.entries()) {
    await writeSpotBatch(database, change, isInBatch, timer);
    if (batchIndex === ANALYZE_AFTER_BATCH_INDEX) await client.query('ANALYZE spots');
    progress.advanceStep(1);
  }
  for (const { change, isInBatch } of parkBatches) {
    await writeParkBatch(database, change, isInBatch);
    progress.advanceStep(1);
  }
  await client.query('RESET synchronous_commit');
  // The map and the place search use index-only scans, which need a current visibility map.
  await client.query('VACUUM ANALYZE spots, place_keys');
}

/**
 * Imports the spots and parks of a PBF or GeoJSON file. Nothing is written until the whole file
 * has been read, and the database is consistent after every batch, so an import can stop anywhere.
 */
export async function importFile(
  pool: Pool,
  { path, isDryRun, progress }: ImportOptions,
): Promise<ImportResult> {
  const file = await inspectSourceFile(path);
  const timer = new PhaseTimer();

  progress.startStep('Waiting for other imports', 1);
  return runWithSessionLock(pool, 'import', async (client) => {
    await timer.measurePhase('reading', () => stageFile(client, file, progress));

    progress.startStep('Comparing', 1);
    const counts = await timer.measurePhase('loading', async () => ({
      spots: await planSpots(client),
      parks: await planParks(client),
    }));
    if (!isDryRun) {
      await timer.measurePhase('loading', () => applyPlans(client, counts, progress, timer));
    }
    return { ...counts, durationsMs: timer.durationsMs };
  });
}
