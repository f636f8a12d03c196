import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS } from '@tendnest/shared';
import { BackgroundService, Settings } from '#platform';

/** Folders for files on their way in. They are on the data disk, since /tmp is often memory. */
@Injectable()
export class TempFoldersService implements OnModuleInit {
  private readonly root: string;

  constructor(
    settings: Settings,
    private readonly background: BackgroundService
  ) {
    this.root = resolve(settings.values.DATA_DIR, 'incoming');
  }

  async onModuleInit(): Promise<void> {
    await mkdir(this.root, { recursive: true });
    await this.clearAbandoned();
    this.background.repeat('clear abandoned uploads', HOUR_MS, () => this.clearAbandoned());
  }

  async use<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
    const folder = await mkdtemp(join(this.root, 'upload-'));
    return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
  }

  /** Removes what a crash left. A younger folder may belong to another server on this disk. */
  private async clearAbandoned(): Promise<void> {
    for (const name of await readdir(this.root)) {
      const folder = join(this.root, name);
      const facts = await stat(folder).catch(() => undefined);
      if (facts && facts.mtimeMs < Date.now() - HOUR_MS) {
        await rm(folder, { recursive: true, force: true });
      }
    }
  }
}
