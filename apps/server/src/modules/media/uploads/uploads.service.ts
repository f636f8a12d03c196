import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { DAY_MS, MEGABYTE, shifted, type Attachment, type MediaKind } from '@tendnest/shared';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { Repository } from 'typeorm';
import { Clock, DatabaseService, FairQueue, RateLimitsService, type RateLimit } from '#platform';
import { MediaService } from '../media.service';
import type { Prepared } from '../processing/prepared';
import { PURPOSES, type Purpose } from './purposes.rules';
import { announcedBytes, assertWithinSize, receiveFile } from './receive';
import { unusableFile, uploadsBusy } from './refusals';
import { TempFoldersService } from './temp-folders.service';
import { sizesOf, UploadFilesService } from '../files/upload-files.service';
import { Upload } from '../upload.entity';
import { attachmentOf } from '../media.views';
import { MediaProcessingService } from '../processing/media-processing.service';

type Origin = Pick<Upload, 'ownerId' | 'purpose' | 'kind'>;

const FILES_A_DAY = 500;
const DAILY_VOLUME: RateLimit = {
  name: 'upload volume',
  allowance: 1000 * MEGABYTE,
  windowMs: DAY_MS,
  reason: `You can upload 1,000 MB or ${FILES_A_DAY} files a day.`,
};
const SIGNATURE_BYTES = 4100;

const KIND_OF_FORMAT: Record<string, MediaKind> = {
  jpg: 'photo',
  png: 'photo',
  apng: 'photo',
  webp: 'photo',
  heic: 'photo',
  avif: 'photo',
  mp4: 'video',
  m4v: 'video',
  mov: 'video',
  '3gp': 'video',
  pdf: 'document',
};

/** Told from the first bytes. The name and the declared type are never looked at. */
async function kindOf(file: Blob, purpose: Purpose): Promise<MediaKind> {
  const { kinds, expected } = PURPOSES[purpose];
  if (file.size === 0) throw unusableFile(`This file is empty. Choose ${expected}.`);
  const format = await fileTypeFromBuffer(await file.slice(0, SIGNATURE_BYTES).arrayBuffer()).catch(
    () => undefined
  );
  const kind = format && KIND_OF_FORMAT[format.ext];
  if (kind && kinds.includes(kind)) return kind;
  const found = format ? `${format.ext.toUpperCase()} files` : 'this kind of file';
  throw unusableFile(`We can't use ${found} here. Choose ${expected}.`);
}

/** Takes a file from a request to the store, or refuses it and keeps nothing. */
@Injectable()
export class UploadsService {
  // A request that waits here is unread, so it takes no room on the disk.
  private readonly arrivals = new FairQueue({
    running: 2000,
    runningEach: 10,
    waiting: 1000,
    refusal: uploadsBusy,
  });

  constructor(
    @InjectRepository(Upload) private readonly uploadRepository: Repository<Upload>,
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly limits: RateLimitsService,
    private readonly tempFolders: TempFoldersService,
    private readonly processing: MediaProcessingService,
    private readonly files: UploadFilesService,
    private readonly media: MediaService
  ) {}

  take(request: FastifyRequest, ownerId: string, purpose: Purpose): Promise<Attachment> {
    const { socket } = request;
    const { timeout = 0 } = socket;
    // No byte moves while it waits its turn, and that is no stall of the sender's.
    socket.setTimeout(0);
    return this.arrivals.run(ownerId, () => {
      socket.setTimeout(timeout);
      return this.receive(request, ownerId, purpose);
    });
  }

  private async receive(
    request: FastifyRequest,
    ownerId: string,
    purpose: Purpose
  ): Promise<Attachment> {
    const [likelyKind] = PURPOSES[purpose].kinds;
    const cost = Math.max(
      announcedBytes(request, likelyKind),
      DAILY_VOLUME.allowance / FILES_A_DAY
    );
    await this.limits.spend(DAILY_VOLUME, ownerId, cost);
    return this.tempFolders.use(async (folder) => {
      const path = join(folder, 'received');
      const bytes = await receiveFile(request, likelyKind, path);
      const kind = await kindOf(await openAsBlob(path), purpose);
      assertWithinSize(kind, bytes);
      const origin = { ownerId, purpose, kind };
      return this.keep(origin, await this.prepare(origin, path));
    });
  }

  private async prepare({ ownerId, purpose, kind }: Origin, path: string): Promise<Prepared> {
    const { sizes } = PURPOSES[purpose];
    if (kind === 'photo') return this.processing.photo(ownerId, { path, sizes });
    if (kind === 'video') return this.processing.video(ownerId, path);
    return { variants: { full: path } };
  }

  /** The row comes first, so that no crash can leave a file that nothing will delete. */
  private async keep(
    origin: Origin,
    { variants, width = 0, height = 0, placeholder = '', durationSeconds = 0 }: Prepared
  ): Promise<Attachment> {
    const id = randomUUID();
    const createdAt = this.clock.now();
    await this.uploadRepository.insert({
      ...origin,
      id,
      width,
      height,
      placeholder,
      durationSeconds,
      state: 'loose',
      sizes: await sizesOf(variants),
      createdAt,
      discardAt: shifted(createdAt, DAY_MS),
    });
    try {
      await this.files.write(id, variants);
    } catch (error) {
      await this.database.transaction((tx) => this.media.release(tx, [id]));
      throw error;
    }
    return attachmentOf({ id, kind: origin.kind });
  }
}
