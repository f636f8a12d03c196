import { meRoutes } from '@tendnest/shared';
import { deleteAccount } from '../../cast';
import { giveBankAccount } from '../bank-accounts';
import type { Story } from '../story';
import { somePair } from '../world';

/** Somebody leaves with care booked and money on its way. A caregiver leaves a bank that works. */
export default {
  timesPerHundredSessions: 0.5,
  async play(world, dice): Promise<boolean> {
    const { record, timeline, lockedOut } = world;
    const by = dice.pick(['client', 'caregiver'] as const);
    const member = somePair(world, dice)[by];
    const tap = world.tapsOf(member);
    lockedOut.add(member);
    if (by === 'client' || (await giveBankAccount(world, member, 'works')))
      await tap.maybeTwice(() => deleteAccount(member));
    // A repeat after a lost reply is refused too, so only being shut out shows that it was done.
    if (await tap.once(() => member.call(meRoutes.read))) {
      lockedOut.delete(member);
      return false;
    }
    record.deletedIds.add(member.id);
    record.endings.push({ at: timeline.now, by, of: { [`${by}Id`]: member.id } });
    return true;
  },
} satisfies Story;
