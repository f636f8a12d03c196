import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MEDIA_VARIANTS, MINUTE_MS, type MediaVariant } from '@tendnest/shared';
import { Not, Repository } from 'typeorm';
import {
  DatabaseService,
  DeadlinesService,
  FileStore,
  isBackupRunning,
  Log,
  Refusal,
  type ByteRange,
} from '#platform';
import type { Variants } from '../processing/prepared';
import { Upload } from '../upload.entity';
import { keyOf } from './file-keys';

export async function sizesOf(variants: Variants): Promise<Upload['sizes']> {
  const sizes = Object.entries(variants).map(
    async ([name, path]) => [name, (await stat(path)).size] as const
  );
  return Object.fromEntries(await Promise.all(sizes));
}

/** The stored variants of each upload, and their deletion once it is due. */
@Injectable()
export class UploadFilesService implements OnModuleInit {
  constructor(
    @InjectRepository(Upload) private readonly uploadRepository: Repository<Upload>,
    private readonly database: DatabaseService,
    private readonly store: FileStore,
    private readonly deadlines: DeadlinesService,
    private readonly log: Log
  ) {}

  onModuleInit(): void {
    this.deadlines.lease({
      name: 'discard upload',
      entity: Upload,
      column: 'discardAt',
      leaseMs: 10 * MINUTE_MS,
      handle: ({ id }) => this.discard(id),
    });
  }

  async write(id: string, variants: Variants): Promise<void> {
    for (const [variant, path] of Object.entries(variants)) {
      const bytes = createReadStream(path);
      await this.reach(this.store.put(keyOf(id, variant), bytes)).finally(() => bytes.destroy());
    }
  }

  async read(id: string, variant: MediaVariant, range?: ByteRange): Promise<Readable> {
    const content = await this.reach(this.store.read(keyOf(id, variant), range));
    if (!content) throw Refusal.notFound('file');
    return content;
  }

  async erase(id: string, variants: readonly string[] = MEDIA_VARIANTS): Promise<void> {
    await Promise.all(variants.map((variant) => this.store.delete(keyOf(id, variant))));
  }

  private async discard(id: string): Promise<void> {
    const uploads = this.uploadRepository;
    const { affected } = await uploads.update(
      { id, state: Not('attached') },
      { state: 'released' }
    );
    // A backup may have recorded it as still in use. The lease brings it back afterwards.
    if (affected === 0 || (await isBackupRunning(this.database))) return;
    await this.erase(id);
    await uploads.delete(id);
  }

  private reach<Result>(work: Promise<Result>): Promise<Result> {
    return work.catch((error: unknown) => {
      this.log.error('file store failed', error);
      throw Refusal.unavailable(
        'storage_unavailable',
        "We can't reach our file storage just now. Please try again in a few minutes."
      );
    });
  }
}
