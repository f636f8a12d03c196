import {
  addCertification,
  addExperience,
  newCaregiver,
  sampleVideo,
  setUsualWeek,
  verifyBackgroundReport,
  verifyByReference,
  verifyClaim,
  verifyIdentity,
  type Member,
  type Operator,
} from '../cast';
import { samplePortrait } from '../samples/portrait';
import type { Stack } from '../stack';

/** A profile with every part filled in: photos, a video, verified claims and a pending one. */
export async function seasonedCaregiver(stack: Stack, operator: Operator): Promise<Member> {
  const maya = await newCaregiver(stack, {
    headline: 'Former preschool teacher who loves muddy walks',
    bio: 'I taught three-year-olds for four years before I became a nanny, and I still plan a day the same way: something outdoors, something messy and a quiet hour with books.\n\nI am at ease with newborns, twins and toddlers who have opinions. I cook simple meals, keep to your routines and send a short note at the end of each day, so you never have to wonder how it went.\n\nAt weekends I sing in a choir and swim in the bay for as long as the weather lets me. I have my own car, with two child seats.',
    personality: ['patient', 'outdoorsy', 'musical', 'organised'],
    careTypes: ['nanny', 'babysitter'],
    yearsExperience: 9,
    hourlyRate: '24.00',
    rates: { babysitter: '20.00' },
    languages: ['en', 'es'],
    hasCar: true,
    photos: await Promise.all(
      ['cfe8e3', 'fde7c8', 'dbe6fb', 'f6dde3'].map((colour) =>
        samplePortrait('maya', { backgroundColor: [colour] })
      )
    ),
    video: await sampleVideo({ seconds: 42 }),
  });
  await verifyIdentity(operator, maya);
  await verifyBackgroundReport(operator, maya);
  await verifyByReference(stack, operator, maya, {
    details: 'Full days from four months old until they started preschool.',
    tags: ['infants', 'twins'],
  });
  for (const claim of [
    await addExperience(maya, {
      title: 'Preschool teacher',
      tags: ['toddlers'],
      startMonth: '2017-09',
      endMonth: '2021-06',
    }),
    await addCertification(maya, { expiresOn: '2028-05-31', certificateType: 'child_cpr' }),
  ]) {
    await verifyClaim(operator, claim);
  }
  await addExperience(maya, {
    title: 'Weekend sitter for two families',
    careType: 'babysitter',
    startMonth: '2024-10',
    endMonth: null,
  });
  await setUsualWeek(
    maya,
    [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startMin: 8 * 60, endMin: 18 * 60 }))
  );
  await stack.settle();
  return maya;
}
