import type { Server } from 'node:http';

import { type BeforeApplicationShutdown, Inject, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';

import { SETTINGS, type Settings } from '../settings/settings.ts';

/** Shutdown waits for requests in flight, so without a deadline a stalled client would block it. */
@Injectable()
export class ShutdownDeadline implements BeforeApplicationShutdown {
  constructor(
    private readonly adapterHost: HttpAdapterHost,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  beforeApplicationShutdown(): void {
    const server: Server = this.adapterHost.httpAdapter.getHttpServer();
    setTimeout(() => server.closeAllConnections(), this.settings.SHUTDOWN_TIMEOUT_MS).unref();
  }
}
