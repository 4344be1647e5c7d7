import type { CreateReport } from '@gingham/contract';

import { httpClient } from './http-client';

export async function createReport(spotId: string, report: CreateReport): Promise<void> {
  await httpClient.post(`/spots/${spotId}/reports`, report);
}
