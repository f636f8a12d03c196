import fc from 'fast-check';
import { expect, test } from 'vitest';
import { badgesFor } from './badges.rules';

const role = (startMonth, endMonth, status = 'verified') => ({
  kind: 'experience',
  status,
  careType: 'nanny',
  tags: [],
  startMonth,
  endMonth,
  checkedOn: '2027-03-01',
});

test('overlapping roles count once, and one that goes on counts up to its check', () => {
  expect(badgesFor([role('2020-01', '2020-12'), role('2020-07', '2021-06')]).verifiedMonths).toBe(
    18
  );
  expect(badgesFor([role('2026-04', null)]).verifiedMonths).toBe(12);
});

test('verified months are the calendar months that some verified role covers', () => {
  const calendar = Array.from({ length: 60 }, (_, index) =>
    new Date(Date.UTC(2020, index)).toISOString().slice(0, 7)
  );
  const month = fc.constantFrom(...calendar);
  const roles = fc
    .tuple(month, month, fc.constantFrom('verified', 'submitted', 'rejected'))
    .map(([one, other, status]) => role(...[one, other].sort(), status));
  fc.assert(
    fc.property(fc.array(roles), (claims) => {
      const covered = calendar.filter((each) =>
        claims.some(
          ({ status, startMonth, endMonth }) =>
            status === 'verified' && startMonth <= each && each <= endMonth
        )
      );
      expect(badgesFor(claims)).toMatchObject({
        verifiedMonths: covered.length,
        verifiedExperience: covered.length > 0,
      });
    }),
    { seed: 3 }
  );
});

test('a tag has the months of the verified roles that carry it, and no others are named', () => {
  const month = fc.integer({ min: 1, max: 9 }).map((number) => `2020-0${number}`);
  const roles = fc
    .tuple(
      month,
      month,
      fc.constantFrom('verified', 'submitted'),
      fc.subarray(['infants', 'twins'])
    )
    .map(([one, other, status, tags]) => ({ ...role(...[one, other].sort(), status), tags }));
  fc.assert(
    fc.property(fc.array(roles), (claims) => {
      const monthsOf = (tag) =>
        badgesFor(claims.filter(({ tags }) => tags.includes(tag))).verifiedMonths || undefined;
      expect(badgesFor(claims).verifiedTagMonths).toEqual({
        infants: monthsOf('infants'),
        twins: monthsOf('twins'),
      });
    }),
    { seed: 3 }
  );
});
