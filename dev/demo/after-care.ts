import type { CareType, DependantDetails, VisitChip } from '@tendnest/shared';
import {
  addEmergencyContact,
  answerAboutFamily,
  noteCareDetails,
  report,
  sendVisitReport,
} from '../cast';
import { nth } from '../dice';
import type { TownFamily } from './families';
import type { Visit } from './history';
import { named } from './named';
import { sceneFor } from './pictures';

const CARE_SHEETS: Record<string, Partial<DependantDetails>> = {
  Dana: {
    allergies: 'Peanuts, severe. Her EpiPen is in the red bag by the door.',
    notes: 'Bed at 7:30, with the hall light on.',
  },
  Victor: {
    allergies: 'Penicillin.',
    medicines: 'Two tablets from the weekday box, with lunch.',
    notes: 'Hears best on his left.',
  },
  Meredith: { medicines: 'Eczema cream after his bath.' },
  Ben: { species: 'Dog', vetName: 'Harbourside Vets', vetPhone: '(207) 555-0190' },
};

const REPORTS: Record<CareType, { chips: VisitChip[]; note: string }> = {
  babysitter: {
    chips: ['ate_well', 'slept_well', 'cheerful'],
    note: 'We painted until bath time. Three stories, then straight to sleep.',
  },
  nanny: {
    chips: ['ate_little', 'slept_well', 'long_walk', 'cheerful'],
    note: 'A long morning outdoors. We are low on wipes.',
  },
  pet: {
    chips: ['long_walk', 'ate_well', 'calm'],
    note: 'Round the bay and back. Fresh water is down.',
  },
  elder: {
    chips: ['ate_well', 'medicines_taken', 'short_walk', 'calm'],
    note: 'Soup at noon, then a doze by the radio while I cleared the kitchen.',
  },
};

export async function fillCareSheets(families: TownFamily[]): Promise<void> {
  for (const [turn, [firstName, details]] of Object.entries(CARE_SHEETS).entries()) {
    const family = named(families, firstName);
    await noteCareDetails(family, details);
    await addEmergencyContact(family, {
      name: family.displayName,
      relationship: 'Call first',
      phone: `(207) 555-014${turn}`,
    });
  }
}

export async function answerAboutFamilies(visits: Visit[], round: number): Promise<void> {
  for (const [seat, { caregiver, session }] of visits.entries()) {
    const wouldReturn = (seat + round) % 7 !== 6;
    await answerAboutFamily(
      caregiver,
      session,
      wouldReturn,
      seat % 2 ? ['as_described'] : ['home_on_time', 'respectful']
    );
  }
}

/** Each visit gets its report, and one caregiver tells the operators that she felt unsafe. */
export async function reportOnVisits(visits: Visit[]): Promise<void> {
  for (const [seat, { family, caregiver, session }] of visits.entries()) {
    const photos = seat < 2 ? [await sceneFor(seat)] : [];
    await sendVisitReport(caregiver, session, { ...REPORTS[family.need], photos });
  }
  const { caregiver, session } = nth(visits, 5);
  await report(caregiver, 'session', session.id, {
    reason: 'unsafe',
    details: 'A lodger whom nobody had mentioned came home drunk, and would not leave the room.',
  });
}
