import { describe, expect, onTestFinished, test } from 'vitest';

import { BATCH_SIZE } from '../../../server/src/import/plan.ts';
import { acquireSpotWriteLock, waitForLockQueue } from '../../support/database-locks.ts';
import { createSpot, createUser } from '../../support/factories.ts';
import { encodePbf } from '../../support/osm-files.ts';
import { spawnNode } from '../../support/server-process.ts';
import {
  BENCH,
  createNode,
  FOUNTAIN,
  getPosition,
  setUpImportFixture,
  TOILET,
  UNDRINKABLE_FOUNTAIN,
} from './import-fixture.ts';

const fixture = setUpImportFixture();

/** A line of spots 60 m apart, so that near bits depend on spots in other batches. */
const MANY_NODES = Array.from({ length: 3 * BATCH_SIZE }, (_, index) =>
  createNode(index + 1, [TOILET, FOUNTAIN][index % 9] ?? BENCH, getPosition(60 * index)),
);

function startImport(...importArguments: string[]) {
  return spawnNode(['server/dist/cli.js', 'import', ...importArguments], {
    DATABASE_URL: fixture.backend.database.url,
  });
}

async function writePbfFile(elements) {
  return fixture.writeInputFile(encodePbf(elements));
}

/** Starts an import of MANY_NODES and blocks it before its second batch. Locks are granted in order. */
async function pauseImportAfterFirstBatch() {
  const releaseFirstLock = await acquireSpotWriteLock(fixture.backend);
  const importProcess = startImport(await writePbfFile(MANY_NODES));
  await waitForLockQueue(fixture.backend, 1);
  const secondLock = acquireSpotWriteLock(fixture.backend);
  await waitForLockQueue(fixture.backend, 2);
  releaseFirstLock();
  const resumeImport = await secondLock;
  await waitForLockQueue(fixture.backend, 1);
  return { ...importProcess, resumeImport };
}

describe('the import command', () => {
  test('ends with the counts, and the reasons for skipping', async () => {
    const filePath = await writePbfFile([
      createNode(1, BENCH),
      createNode(2, UNDRINKABLE_FOUNTAIN),
      createNode(3, { ...TOILET, access: 'customers' }),
      createNode(4, { leisure: 'park', name: 'Green' }),
    ]);

    const { exitCode, output } = await startImport(filePath, '--dry-run').exit;

    expect(exitCode).toBe(0);
    expect(output).toContain(
      [
        'Spots: 1 added, 0 updated, 0 unchanged, 0 retired, 2 skipped',
        '  1 not open to the public',
        '  1 not drinkable',
        'Parks: 1 added, 0 updated, 0 unchanged, 0 retired, 0 skipped',
        'Dry run: nothing was changed.',
      ].join('\n'),
    );
    expect(await fixture.listImportedSpots()).toEqual([]);
  });

  test('fails with one sentence for a truncated file', async () => {
    const filePath = await fixture.writeInputFile(encodePbf(MANY_NODES).subarray(0, -1));
    expect(await startImport(filePath).exit).toEqual({
      exitCode: 1,
      output: `${filePath} is truncated: it ends in the middle of a block.`,
    });
  });

  test.each([
    ['missing.osm.pbf', 'no such file or directory'],
    ['server', 'not a regular file'],
  ])('fails with one sentence for the path %s', async (filePath, expectedCause) => {
    expect(await startImport(filePath).exit).toEqual({
      exitCode: 1,
      output: `${filePath} cannot be read: ${expectedCause}.`,
    });
  });

  test('completes, with correct near bits, when it is killed and run again', async () => {
    const { child, exit, resumeImport } = await pauseImportAfterFirstBatch();
    child.kill('SIGKILL');
    await exit;
    resumeImport();
    const keptCount = (await fixture.listImportedSpots()).length;
    expect(await fixture.listSpotsWithWrongNearBits()).toEqual([]);

    const { spots } = await fixture.importElements(...MANY_NODES);

    expect(spots).toEqual({ unchanged: keptCount, added: MANY_NODES.length - keptCount });
    expect(await fixture.listSpotsWithWrongNearBits()).toEqual([]);
  });

  test('keeps near bits correct when a user adds a spot between two batches', async () => {
    const user = await createUser(fixture.backend);
    const { exit, resumeImport } = await pauseImportAfterFirstBatch();
    const creation = createSpot(fixture.backend, user, {
      type: 'bin',
      ...getPosition(60 * BATCH_SIZE),
    });
    await waitForLockQueue(fixture.backend, 2);

    resumeImport();
    await creation;

    expect((await exit).exitCode).toBe(0);
    expect(await fixture.listSpotsWithWrongNearBits()).toEqual([]);
  });

  test('lets a user add a spot although it is suspended in the middle of a batch', async () => {
    const user = await createUser(fixture.backend);
    const { child, resumeImport } = await pauseImportAfterFirstBatch();
    onTestFinished(() => void child.kill('SIGKILL'));

    child.kill('SIGSTOP');
    resumeImport();

    expect(await createSpot(fixture.backend, user)).toMatchObject({ status: 'active' });
  });

  test('adds each spot once when two imports run concurrently', async () => {
    const filePath = await writePbfFile(MANY_NODES);
    const results = await Promise.all([startImport(filePath).exit, startImport(filePath).exit]);
    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    expect(await fixture.listImportedSpots()).toHaveLength(MANY_NODES.length);
  });
});
