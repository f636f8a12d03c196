import { askForExtra, settleUp } from '../cast';
import type { Visit } from './history';

const OUTLAYS = {
  nanny: { amount: '18.50', note: 'Two tickets for the zoo' },
  babysitter: { amount: '14.20', note: 'Pizza for supper' },
  pet: { amount: '6.75', note: 'A bag of treats' },
  elder: { amount: '23.40', note: 'Groceries and a prescription' },
};

function askToBeRepaid({ family, caregiver, session }: Visit): Promise<unknown> {
  return askForExtra(caregiver, session, { kind: 'expense', ...OUTLAYS[family.need] });
}

/** Some visits ran over, and were settled up with a tip. */
export async function settleSomeVisits(visits: Visit[], round: number): Promise<void> {
  for (const visit of visits.filter((_, seat) => (seat + round) % 6 === 1)) {
    await askToBeRepaid(visit);
    await settleUp(visit.family, visit.session, { minutes: 30, tip: '10.00' });
  }
}

/** Gives a test login something to settle up. */
export async function leaveUnsettled(visit: Visit): Promise<void> {
  await askForExtra(visit.caregiver, visit.session, { kind: 'time', minutes: 40 });
  await askToBeRepaid(visit);
}
