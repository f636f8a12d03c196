import { execFile, type ExecFileException } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MINUTE_MS } from '@tendnest/shared';
import { Repository } from 'typeorm';
import which from 'which';
import { BackgroundService, DeadlinesService, Log } from '#platform';
import type { Variants } from './prepared';
import { PURPOSES } from '../uploads/purposes.rules';
import { TempFoldersService } from '../uploads/temp-folders.service';
import { sizesOf, UploadFilesService } from '../files/upload-files.service';
import { Upload } from '../upload.entity';
import { MediaProcessingService } from './media-processing.service';

const CPU_LIMIT_SECONDS = 20 * 60;
const SHORT_SIDE = 'trunc(min(720,min(iw,ih))/2)*2';
const TO_720P = `scale='if(gt(iw,ih),-2,${SHORT_SIDE})':'if(gt(iw,ih),${SHORT_SIDE},-2)'`;

const FFMPEG_ARGUMENTS = [
  `-nostdin -v error -timelimit ${CPU_LIMIT_SECONDS}`,
  '-threads 2 -protocol_whitelist file -f mp4 -i full.mp4',
  `-map_metadata -1 -vf ${TO_720P} -fpsmax 30 -pix_fmt yuv420p -threads 2`,
  '-c:v libx264 -preset veryfast -crf 24 -maxrate 2500k -bufsize 5000k',
  '-c:a aac -b:a 96k -ac 2 -movflags +faststart 720p.mp4',
  // The most typical of the opening frames, since the very first is often black.
  `-vf ${TO_720P},thumbnail=45 -frames:v 1 poster.png`,
].flatMap((line) => line.split(' '));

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
    const ffmpeg = await which('ffmpeg', { nothrow: true });
    if (!ffmpeg) return this.log.info('ffmpeg is not installed; videos are served as recorded');
    this.deadlines.lease({
      name: 'convert video',
      entity: Upload,
      column: 'convertAt',
      leaseMs: 30 * MINUTE_MS,
      handle: (video) =>
        this.tempFolders.use(async (folder) =>
          this.keep(video, await this.convert(ffmpeg, video.id, folder))
        ),
    });
  }

  private async convert(ffmpeg: string, id: string, cwd: string): Promise<Variants> {
    const signal = this.background.stopping;
    await writeFile(join(cwd, 'full.mp4'), await this.files.read(id, 'full'));
    try {
      await promisify(execFile)(ffmpeg, FFMPEG_ARGUMENTS, { cwd, signal, killSignal: 'SIGKILL' });
      const poster = await this.processing.photo({
        path: join(cwd, 'poster.png'),
        sizes: PURPOSES.intro_video.sizes,
      });
      return { '720p': join(cwd, '720p.mp4'), poster: poster.variants.full };
    } catch (error) {
      if (signal.aborted) throw error;
      // Another try would fail the same way, and the video still plays as it was recorded.
      this.log.warn('video not converted', { id, cause: (error as ExecFileException).message });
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
