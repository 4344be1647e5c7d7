import type { CreateReport } from '@gingham/contract';

import { httpClient } from './http-client';
import { restartQueries, SPOT_LISTS_KEY } from './query-client';

export async function createReport(spotId: string, report: CreateReport): Promise<void> {
  await httpClient.post(`/spots/${spotId}/reports`, report);
  // The report may have hidden the spot.
  void restartQueries([SPOT_LISTS_KEY]);
}
