import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Interval, Timeout } from '@nestjs/schedule';

import { CodesService } from '../auth/codes.service.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { SECONDS_PER_MINUTE } from '../database/time.ts';
import { describeError } from '../logging/describe-error.ts';
import { MediaStorage } from '../media/media-storage.ts';
import { UploadStorage } from '../media/upload-storage.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';

const SWEEP_INTERVAL_MS = 15 * SECONDS_PER_MINUTE * 1000;

/** Removes expired rows and abandoned files. Each step is idempotent, so servers need no lock. */
@Injectable()
export class SweepService implements OnModuleDestroy {
  private readonly logger = new Logger(SweepService.name);
  private readonly shutdownController = new AbortController();

  constructor(
    private readonly codes: CodesService,
    private readonly media: MediaStorage,
    private readonly rateLimits: RateLimitsService,
    private readonly sessions: SessionsService,
    private readonly uploads: UploadStorage,
  ) {}

  /** Without this, a server that restarts more often than the interval would never sweep. */
  @Timeout(0)
  runInitialSweep(): Promise<void> {
    return this.runSweep();
  }

  @Interval(SWEEP_INTERVAL_MS)
  async runSweep(): Promise<void> {
    const { signal } = this.shutdownController;
    const steps = {
      codes: () => this.codes.deleteExpiredCodes(),
      sessions: () => this.sessions.deleteExpiredSessions(),
      counters: () => this.rateLimits.deleteExpiredCounters(),
      uploads: () => this.uploads.removeStaleUploads(),
      photos: () => this.media.removeOrphanedPhotos(signal),
    } satisfies Record<string, () => Promise<void>>;

    for (const [step, runStep] of Object.entries(steps)) {
      if (signal.aborted) return;
      try {
        await runStep();
      } catch (error) {
        this.logger.warn({ msg: 'sweep step failed', step, error: describeError(error) });
      }
    }
    this.logger.log({ msg: 'sweep finished' });
  }

  onModuleDestroy(): void {
    this.shutdownController.abort();
  }
}
