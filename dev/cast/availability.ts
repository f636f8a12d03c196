import { availabilityRoutes, DAY_MINUTES, type WeeklySlot } from '@tendnest/shared';
import type { Visitor } from '../http';

const ALWAYS: WeeklySlot[] = Array.from({ length: 7 }, (_, weekday) => ({
  weekday,
  startMin: 0,
  endMin: DAY_MINUTES,
}));

export async function setUsualWeek(caregiver: Visitor, slots = ALWAYS): Promise<void> {
  await caregiver.call(availabilityRoutes.setWeek, { body: { slots } });
}
