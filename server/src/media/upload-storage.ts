import { accessSync, constants, mkdirSync } from 'node:fs';
import { mkdir, opendir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { Inject, Injectable, Logger } from '@nestjs/common';

import { SECONDS_PER_HOUR } from '../database/time.ts';
import { describeError } from '../logging/describe-error.ts';
import { SETTINGS, type Settings, SettingsError } from '../settings/settings.ts';
import { isSystemError } from '../system-error.ts';

/** Far longer than a request can last: Node allows five minutes to receive one. */
const STALE_UPLOAD_AGE_MS = SECONDS_PER_HOUR * 1000;

/** The names that multer generates. A file with any other name is not the server's to remove. */
const UPLOAD_NAME_PATTERN = /^[0-9a-f]{32}$/;

async function isStaleFile(filePath: string): Promise<boolean> {
  try {
    const { mtimeMs } = await stat(filePath);
    return Date.now() - mtimeMs > STALE_UPLOAD_AGE_MS;
  } catch (error) {
    // Its request or another server's sweep removed it after the directory was read.
    if (isSystemError(error) && error.code === 'ENOENT') return false;
    throw error;
  }
}

/** Holds raw uploads, which may carry GPS tags, while they are received and decoded. */
@Injectable()
export class UploadStorage {
  private readonly logger = new Logger(UploadStorage.name);
  readonly directory: string;

  constructor(@Inject(SETTINGS) { MEDIA_DIR }: Settings) {
    this.directory = path.join(MEDIA_DIR, 'uploads');
    try {
      mkdirSync(this.directory, { recursive: true });
      accessSync(this.directory, constants.W_OK);
    } catch (error) {
      if (!isSystemError(error)) throw error;
      throw new SettingsError(`MEDIA_DIR: cannot write to ${this.directory} (${error.code})`);
    }
  }

  /** Called before each use, because the volume can be replaced while the server runs. */
  async createDirectory(): Promise<void> {
    await mkdir(this.directory, { recursive: true });
  }

  /** Does not throw: the sweep removes what is left. */
  async removeUpload(filePath: string): Promise<void> {
    try {
      await rm(filePath, { force: true });
    } catch (error) {
      this.logger.warn({ msg: 'removing an upload failed', error: describeError(error) });
    }
  }

  /** Removes the uploads that a killed server left behind. */
  async removeStaleUploads(): Promise<void> {
    await this.createDirectory();
    for await (const { name } of await opendir(this.directory)) {
      const filePath = path.join(this.directory, name);
      if (UPLOAD_NAME_PATTERN.test(name) && (await isStaleFile(filePath))) {
        await this.removeUpload(filePath);
      }
    }
  }
}
