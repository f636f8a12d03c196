import { blockRoutes, HOUR_MS } from '@tendnest/shared';
import { blockPerson } from '../../cast';
import type { Story } from '../story';

/** One side of a coming session blocks the other, often just as its price changes or it starts. */
export default {
  timesPerHundredSessions: 2,
  async play(world, dice): Promise<boolean> {
    const { record, timeline, everybody } = world;
    const coming = [...record.sessions.values()].filter(
      (each) => each.confirmed && each.start > timeline.now
    );
    if (coming.length === 0) return false;
    const { clientId, caregiverId, start } = dice.pick(coming);
    const by = dice.pick(['client', 'caregiver'] as const);
    const [ownId, id] = by === 'client' ? [clientId, caregiverId] : [caregiverId, clientId];
    const blocker = everybody.find((member) => member.id === ownId);
    await timeline.until(start - dice.pick([48, 24, 2, 0]) * HOUR_MS);
    if (!blocker || !(await world.tapsOf(blocker).succeeds(() => blockPerson(blocker, id))))
      return false;
    record.endings.push({
      at: timeline.now,
      by,
      of: { clientId, caregiverId },
    });
    await timeline.pass(12);
    await world.tapsOf(blocker).once(() => blocker.call(blockRoutes.unblock, { params: { id } }));
    return true;
  },
} satisfies Story;
