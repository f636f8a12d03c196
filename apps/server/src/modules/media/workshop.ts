import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { MINUTE_MS, SECOND_MS } from '@tendnest/shared';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { Log, Refusal } from '#platform';
import type { Repacked } from './media.worker';
import { preparePhoto } from './photos';
import { onDisk, overLimit, unusableFile, type Prepared } from './prepared';
import type { PhotoSizes } from './purposes';

/** Does the heavy work on photos and video, away from the thread that answers requests. */
@Injectable()
export class Workshop implements OnApplicationShutdown {
  // sharp shares Node's four I/O threads with file reads and password hashing.
  private readonly inTurn = pLimit(2);
  // An idle worker is ended, because a WebAssembly decoder never gives memory back.
  private readonly workers = new Piscina({
    filename: new URL('media.worker.js', import.meta.url).href,
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    resourceLimits: { maxOldGenerationSizeMb: 256 },
    idleTimeout: 2 * SECOND_MS,
  });

  constructor(log: Log) {
    this.workers.on('error', (error) => log.error('media worker failed', error));
  }

  photo(path: string, sizes: PhotoSizes): Promise<Prepared> {
    const decodeHeic = (): Promise<Uint8ClampedArray> => this.run('decodeHeic', path);
    return this.inTurn(() => preparePhoto(path, sizes, decodeHeic)).catch(asDamaged('photo'));
  }

  async video(from: string): Promise<Prepared> {
    const to = `${from}.mp4`;
    const result = await this.run<Repacked>('repackVideo', { from, to }).catch(asDamaged('video'));
    if (result === 'unplayable') {
      throw unusableFile("Phones can't play this video. Save it as H.264 or HEVC with AAC sound.");
    }
    if ('objection' in result) throw overLimit(result.objection);
    return { ...result, variants: { full: await onDisk(to) } };
  }

  onApplicationShutdown(): Promise<void> {
    return this.workers.destroy();
  }

  private run<Result>(name: string, task: unknown): Promise<Result> {
    return this.workers.run(task, { name, signal: AbortSignal.timeout(5 * MINUTE_MS) });
  }
}

/** A decoder's complaint is about the file. A failing disk or a long queue is not. */
function asDamaged(kind: string): (error: unknown) => never {
  return (error) => {
    const ours = error instanceof Error && ('syscall' in error || error.name === 'AbortError');
    if (ours || error instanceof Refusal) throw error;
    throw unusableFile(`This ${kind} is damaged, so we can't open it. Try another copy.`);
  };
}
