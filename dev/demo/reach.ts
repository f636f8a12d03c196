import { alertRoutes } from '@tendnest/shared';
import { addPhone, enquire, readUpTo, sendMessage } from '../cast';
import type { Stack } from '../stack';
import type { TownCaregiver } from './caregivers';
import type { TownFamily } from './families';
import { named } from './named';

/** Gives Maya an enquiry to answer, a number and the daily digest, and Dana an unread reply. */
export async function arrangeReach(
  stack: Stack,
  families: TownFamily[],
  caregivers: TownCaregiver[]
): Promise<void> {
  const dana = named(families, 'Dana');
  const [maya, grace] = [named(caregivers, 'Maya'), named(caregivers, 'Grace')];
  await addPhone(stack, maya, '+12075550134');
  await maya.call(alertRoutes.choose, { body: { channel: 'mail', kind: 'digest', wanted: true } });
  await enquire(
    named(families, 'Colleen'),
    maya,
    'Hello Maya. No date yet, but would you take a three-year-old who fights bedtime?'
  );
  const question = await enquire(dana, grace, 'Hello Grace. Do you ever do school holidays?');
  await readUpTo(grace, question);
  await sendMessage(grace, dana, 'I do, on Tuesdays and Thursdays. Book a day and try me.');
}
