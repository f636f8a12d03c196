import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MINUTE_MS } from '@tendnest/shared';
import { Repository } from 'typeorm';
import { BackgroundService, DeadlinesService, isDiskFull, Log, Refusal } from '#platform';
import { convertVideoIn, isFfmpegInstalled } from './ffmpeg';
import type { Variants } from './prepared';
import { PURPOSES } from '../uploads/purposes.rules';
import { TempFoldersService } from '../uploads/temp-folders.service';
import { sizesOf, UploadFilesService } from '../files/upload-files.service';
import { Upload } from '../upload.entity';
import { MediaProcessingService } from './media-processing.service';

/** Where ffmpeg is installed, gives each video a poster and a copy that every phone plays. */
@Injectable()
export class VideoConverterService implements OnModuleInit {
  constructor(
    @InjectRepository(Upload) private readonly uploadRepository: Repository<Upload>,
    private readonly deadlines: DeadlinesService,
    private readonly background: BackgroundService,
    private readonly tempFolders: TempFoldersService,
    private readonly files: UploadFilesService,
    private readonly processing: MediaProcessingService,
    private readonly log: Log
  ) {}

  async onModuleInit(): Promise<void> {
    if (!(await isFfmpegInstalled())) {
      return this.log.info('ffmpeg or ffprobe is not installed; videos are served as recorded');
    }
    this.deadlines.lease({
      name: 'convert video',
      entity: Upload,
      column: 'convertAt',
      leaseMs: 30 * MINUTE_MS,
      handle: (video) =>
        this.tempFolders.use(async (folder) => this.keep(video, await this.convert(video, folder))),
    });
  }

  private async convert({ id, ownerId }: Upload, cwd: string): Promise<Variants> {
    const signal = this.background.stopping;
    await writeFile(join(cwd, 'full.mp4'), await this.files.read(id, 'full'));
    try {
      await convertVideoIn(cwd, signal);
      const poster = await this.processing.photo(ownerId, {
        path: join(cwd, 'poster.png'),
        sizes: PURPOSES.intro_video.sizes,
      });
      return { '720p': join(cwd, '720p.mp4'), poster: poster.variants.full };
    } catch (error) {
      const isBusy = error instanceof Refusal && error.status === 503;
      if (signal.aborted || isBusy || isDiskFull(error)) throw error;
      // Another try would fail the same way, and the video still plays as it was recorded.
      this.log.warn('video not converted', { id, cause: (error as Error).message });
      return {};
    }
  }

  private async keep({ id, sizes }: Upload, variants: Variants): Promise<void> {
    await this.files.write(id, variants);
    const { affected } = await this.uploadRepository.update(
      { id, state: 'attached' },
      { sizes: { ...sizes, ...(await sizesOf(variants)) }, convertAt: null }
    );
    // It was removed while ffmpeg ran.
    if (affected === 0) await this.files.erase(id, Object.keys(variants));
  }
}
