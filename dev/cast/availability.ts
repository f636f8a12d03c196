import { availabilityRoutes, DAY_MINUTES, type WeeklySlot } from '@tendnest/shared';
import type { Visitor } from '../http';
import type { Stack } from '../stack';
import { newCaregiver, type CaregiverWishes } from './caregivers';
import type { Member } from './member';

const ALWAYS: WeeklySlot[] = Array.from({ length: 7 }, (_, weekday) => ({
  weekday,
  startMin: 0,
  endMin: DAY_MINUTES,
}));

export async function setUsualWeek(caregiver: Visitor, slots = ALWAYS): Promise<void> {
  await caregiver.call(availabilityRoutes.setWeek, { body: { slots } });
}

/** A listed caregiver with a usual week, by default around the clock. */
export async function newFreeCaregiver(
  stack: Pick<Stack, 'url'>,
  wishes?: CaregiverWishes,
  slots = ALWAYS
): Promise<Member> {
  const caregiver = await newCaregiver(stack, wishes);
  await setUsualWeek(caregiver, slots);
  return caregiver;
}
