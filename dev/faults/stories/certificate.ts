import { setTimeout as pause } from 'node:timers/promises';
import { addCertification } from '../../cast';
import type { Story } from '../story';
import { somePair } from '../world';

export default {
  timesPerHundredSessions: 15,
  async play(world, dice): Promise<boolean> {
    const owner = somePair(world, dice).caregiver;
    // An upload that fails is not tried again: only one that was acknowledged has to last.
    const upload = addCertification(owner).then(
      ({ evidence }) => evidence && world.uploads.push({ owner, url: evidence.url }),
      () => 'it failed'
    );
    // A store that is starting keeps an upload waiting, and the clock need not wait with it.
    await Promise.race([upload, pause(500)]);
    return true;
  },
} satisfies Story;
