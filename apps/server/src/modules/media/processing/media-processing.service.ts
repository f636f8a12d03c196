import { Injectable } from '@nestjs/common';
import { FairQueue } from '#platform';
import { isLight, preparePhoto, type PhotoTask } from './photos';
import { asDamaged, type Prepared, type Verdict } from './prepared';
import { overLimit, unusableFile, uploadsBusy } from '../uploads/refusals';
import { askWorker } from './worker-process';

const IN_TURN = { runningEach: 1, waiting: 100, refusal: uploadsBusy };

/**
 * Checks and cleans photos and video. Heavy files go to a process that ends with each, because a
 * thread's decoders leave the server holding their memory.
 */
@Injectable()
export class MediaProcessingService {
  // sharp shares Node's four I/O threads with file reads and password hashing.
  private readonly light = new FairQueue({ ...IN_TURN, running: 2 });
  private readonly heavy = new FairQueue({ ...IN_TURN, running: 1 });

  async photo(ownerId: string, task: PhotoTask): Promise<Prepared> {
    const verdict =
      (await this.light.run(ownerId, () => prepareIfLight(task))) ??
      (await this.heavy.run(ownerId, () => askWorker('photo', task)));
    return accepted(verdict, 'photo');
  }

  async video(ownerId: string, path: string): Promise<Prepared> {
    return accepted(await this.heavy.run(ownerId, () => askWorker('video', { path })), 'video');
  }
}

async function prepareIfLight(task: PhotoTask): Promise<Verdict | undefined> {
  const light = await isLight(task.path).catch(() => false);
  return light ? preparePhoto(task).catch(asDamaged) : undefined;
}

function accepted(verdict: Verdict, kind: string): Prepared {
  if (verdict === 'damaged') {
    throw unusableFile(`This ${kind} is damaged, so we can't open it. Try another copy.`);
  }
  if (verdict === 'unplayable') {
    throw unusableFile("Phones can't play this video. Save it as H.264 or HEVC with AAC sound.");
  }
  if ('overLimit' in verdict) throw overLimit(verdict.overLimit);
  return verdict;
}
