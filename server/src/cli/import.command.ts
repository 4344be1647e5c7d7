import { LIMITS } from '@gingham/contract';
import { Command } from 'commander';

import { importFile, type ImportResult } from '../import/import-file.ts';
import type { OutcomeCounts, SkipReason } from '../import/plan.ts';
import { ProgressBar } from './progress-bar.ts';
import { runWithMigratedPool } from './run-with-pool.ts';

const SKIP_REASON_LABELS: [SkipReason, string][] = [
  ['notPublic', 'not open to the public'],
  ['notDrinkable', 'not drinkable'],
  ['nearCommunitySpot', `within ${LIMITS.duplicateRadiusM} m of a community spot of the same type`],
  ['noPosition', 'without a valid position'],
  ['noId', 'without an OpenStreetMap id'],
  ['repeated', 'repeated later in the file'],
];

function formatCounts(title: string, counts: OutcomeCounts): string {
  const { added = 0, revived = 0, updated = 0, unchanged = 0, retired = 0, ...skipped } = counts;
  const skippedCount = Object.values(skipped).reduce((sum, count) => sum + count, 0);
  const reasonLines = SKIP_REASON_LABELS.filter(([reason]) => skipped[reason]).map(
    ([reason, label]) => `  ${skipped[reason]} ${label}`,
  );
  return [
    `${title}: ${added + revived} added, ${updated} updated, ${unchanged} unchanged, ${retired} retired, ${skippedCount} skipped`,
    ...reasonLines,
  ].join('\n');
}

function formatDurations({ reading, loading, nearBits }: ImportResult['durationsMs']): string {
  const formatSeconds = (durationMs: number): string => `${(durationMs / 1000).toFixed(1)} s`;
  return `Time: reading ${formatSeconds(reading)}, loading ${formatSeconds(loading)}, near bits ${formatSeconds(nearBits)}`;
}

export const importCommand = new Command('import')
  .description('import spots and parks from OpenStreetMap data; safe to repeat')
  .argument('<file>', 'an .osm.pbf extract, or GeoJSON exported by Overpass Turbo')
  .option('--dry-run', 'print the counts and change nothing', false)
  .action((path: string, { dryRun }: { dryRun: boolean }) =>
    runWithMigratedPool(async (pool) => {
      const progress = new ProgressBar();
      const result = await importFile(pool, { path, isDryRun: dryRun, progress }).finally(() =>
        progress.stopOutput(),
      );
      console.log(formatCounts('Spots', result.spots));
      console.log(formatCounts('Parks', result.parks));
      console.log(dryRun ? 'Dry run: nothing was changed.' : formatDurations(result.durationsMs));
    }),
  );
