import { MINUTE_MS } from '@tendnest/shared';
import pMap from 'p-map';
import { readUpTo, sendMessage, type Member } from '../cast';
import type { Stack } from '../stack';

/** By the round after which they are sent. */
const EXCHANGES: Record<number, [question: string, answer: string]> = {
  8: ['Thank you for today. Could you come again some time?', 'Gladly. My calendar is up to date.'],
  7: ['Is the blue scarf in our hall yours?', 'It is! I will collect it next time.'],
  6: [
    'Was there anything we should have left out for you?',
    'Nothing at all. Your notes covered it.',
  ],
};

/** Gives the busiest caregivers a time to answer, which takes three families. */
export async function askAfterVisits(
  stack: Stack,
  visits: { family: Member; caregiver: Member }[],
  round: number
): Promise<void> {
  const regulars = visits.filter(({ caregiver }) =>
    /^(Maya|Lucía|Grace) /.test(caregiver.displayName)
  );
  const [question, answer] = EXCHANGES[round] ?? [];
  if (!question || !answer) return;
  const asked = await pMap(regulars, async (visit) => ({
    ...visit,
    message: await sendMessage(visit.family, visit.caregiver, question),
  }));
  await stack.advance(8 * MINUTE_MS);
  await pMap(asked, async ({ family, caregiver, message }) => {
    await readUpTo(caregiver, message);
    await readUpTo(family, await sendMessage(caregiver, family, answer));
  });
}
