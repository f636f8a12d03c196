import { HOUR_MS, sessionRoutes, shifted } from '@tendnest/shared';
import { proposeChange } from '../cast';
import type { TownCaregiver } from './caregivers';
import type { TownFamily } from './families';
import { MEMBER_LOGINS } from './logins';

/** Gives each test family with care booked a change to answer: a raise, or else a later start. */
export async function proposeChanges(
  families: TownFamily[],
  caregivers: TownCaregiver[]
): Promise<void> {
  const testFamilies = families.filter((family) =>
    MEMBER_LOGINS.some(({ email }) => email === family.email)
  );
  for (const family of testFamilies) {
    const [next, ...later] = (await family.call(sessionRoutes.list)).items.filter(
      ({ status }) => status === 'scheduled'
    );
    const caregiver = caregivers.find(({ id }) => id === next?.person.id);
    if (!next || !caregiver) continue;
    const change = later.some(({ bookingId }) => bookingId === next.bookingId)
      ? ({ scope: 'rest', rate: (Number(caregiver.rate) + 1.5).toFixed(2) } as const)
      : { start: shifted(new Date(next.start), HOUR_MS / 2) };
    await proposeChange(caregiver, next, change);
  }
}
