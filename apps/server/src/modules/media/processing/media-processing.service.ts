import { Injectable } from '@nestjs/common';
import pLimit, { type LimitFunction } from 'p-limit';
import { Refusal } from '#platform';
import { isLight, preparePhoto, type PhotoTask } from './photos';
import { asDamaged, type Prepared, type Verdict } from './prepared';
import { overLimit, unusableFile } from '../uploads/refusals';
import { askWorker } from './worker-process';

const MOST_WAITING = 100;

/**
 * Checks and cleans photos and video. Heavy files go to a process that ends with each, because a
 * thread's decoders leave the server holding their memory.
 */
@Injectable()
export class MediaProcessingService {
  // sharp shares Node's four I/O threads with file reads and password hashing.
  private readonly light = pLimit(2);
  private readonly heavy = pLimit(1);

  async photo(task: PhotoTask): Promise<Prepared> {
    return (await isLight(task.path).catch(() => false))
      ? inTurn(this.light, 'photo', () => preparePhoto(task).catch(asDamaged))
      : inTurn(this.heavy, 'photo', () => askWorker('photo', task));
  }

  video(path: string): Promise<Prepared> {
    return inTurn(this.heavy, 'video', () => askWorker('video', { path }));
  }
}

async function inTurn(
  queue: LimitFunction,
  kind: string,
  judge: () => Promise<Verdict>
): Promise<Prepared> {
  if (queue.pendingCount >= MOST_WAITING) {
    throw Refusal.unavailable(
      'uploads_busy',
      "We're taking in a lot of files just now. Please try again in a few minutes."
    );
  }
  const verdict = await queue(judge);
  if (verdict === 'damaged') {
    throw unusableFile(`This ${kind} is damaged, so we can't open it. Try another copy.`);
  }
  if (verdict === 'unplayable') {
    throw unusableFile("Phones can't play this video. Save it as H.264 or HEVC with AAC sound.");
  }
  if ('overLimit' in verdict) throw overLimit(verdict.overLimit);
  return verdict;
}
