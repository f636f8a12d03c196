import { calendarDayAfter, calendarDayOf, type CareType } from '@tendnest/shared';
import type { JobDetails } from '../cast';
import type { Stack } from '../stack';

export const TOWN_ZONE = 'America/New_York';

const USUAL_JOBS = {
  babysitter: {
    time: '18:00',
    durationMin: 180,
    title: 'Evening babysitter',
    description: 'Supper, a bath and two stories. We will be ten minutes away.',
  },
  nanny: {
    time: '09:00',
    durationMin: 360,
    title: 'A weekday with our little one',
    description: 'The park or library in the morning, then lunch and a nap.',
  },
  pet: {
    time: '12:00',
    durationMin: 60,
    title: 'Lunchtime dog walk',
    description: 'A good walk, fresh water and a biscuit.',
  },
  elder: {
    time: '10:00',
    durationMin: 240,
    title: 'Company and lunch',
    description: 'A short walk if it is dry, a hot lunch and some conversation.',
  },
};

/** The job that families with this need usually post, so many days from now. */
export function usualJob({ clock }: Stack, careType: CareType, daysAhead: number): JobDetails {
  const { time, ...details } = USUAL_JOBS[careType];
  const day = calendarDayAfter(calendarDayOf(clock.now(), TOWN_ZONE), daysAhead);
  return { ...details, careType, start: `${day}T${time}` };
}
