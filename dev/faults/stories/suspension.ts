import { HOUR_MS, memberOperatorRoutes, MINUTE_MS } from '@tendnest/shared';
import { suspendMember } from '../../cast';
import type { Story } from '../story';
import { somePair } from '../world';

export default {
  timesPerHundredSessions: 0.6,
  async play(world, dice): Promise<boolean> {
    const { record, timeline, operator, lockedOut } = world;
    const side = dice.chance(0.75) ? 'caregiver' : 'client';
    const member = somePair(world, dice)[side];
    const { id } = member;
    lockedOut.add(member);
    // Nothing may refuse it but its own repeat, so the audit expects it done whatever the answer.
    await world.tapsOf().maybeTwice(() => suspendMember(operator, member));
    const [at, until] = [timeline.now, timeline.now + dice.pick([12, 60, 60]) * HOUR_MS];
    record.endings.push({ at, by: 'suspension', of: { [`${side}Id`]: id } });
    record.payoutRules.push({ payeeId: id, last4: null, from: at + MINUTE_MS, until });

    await timeline.until(until);
    const request = { params: { id }, body: { reason: 'The reports were mistaken.' } };
    await world.tapsOf().maybeTwice(() => operator.call(memberOperatorRoutes.reinstate, request));
    // A request of theirs may have been refused in this same instant.
    await timeline.pass(1);
    lockedOut.delete(member);
    return true;
  },
} satisfies Story;
