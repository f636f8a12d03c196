import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

/** The formatters as they are on a phone set to this locale. */
async function phoneIn(locale) {
  const { DateTimeFormat, NumberFormat } = Intl;
  for (const [name, Format] of Object.entries({ DateTimeFormat, NumberFormat })) {
    vi.spyOn(Intl, name).mockImplementation(function (asked = locale, options) {
      return new Format(asked, options);
    });
  }
  vi.resetModules();
  return import('.');
}

const plain = (texts) => texts.map((text) => text.replace(/\s/g, ' '));

beforeEach(() => {
  vi.stubEnv('TZ', 'America/New_York');
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-03-12T15:00:00Z') });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

describe('quantities', () => {
  it.each([
    ['en-US', 'USD', ['$1,250.50', '$20/h', '$21.45/h', '$']],
    ['de-DE', 'EUR', ['1.250,50 €', '20 €/h', '21,45 €/h', '€']],
  ])('writes money as %s does', async (locale, currency, expected) => {
    const { moneyText, rateText, currencySymbol } = await phoneIn(locale);
    expect(
      plain([
        moneyText('1250.50', currency),
        rateText('20.00', currency),
        rateText('21.45', currency),
        currencySymbol(currency),
      ])
    ).toEqual(expected);
  });

  it('picks the unit after rounding', async () => {
    const { countText, distanceText, durationText } = await phoneIn('en-US');
    expect([45, 59.6, 90, 2880].map(durationText)).toEqual(['45 min', '1 h', '1 h 30 min', '48 h']);
    expect([500, 999.6, 2440, 12_400].map((metres) => distanceText(metres, 'km'))).toEqual([
      '500 m',
      '1 km',
      '2.4 km',
      '12 km',
    ]);
    expect([countText(1, 'review'), countText(1200, 'family', 'families')]).toEqual([
      '1 review',
      '1,200 families',
    ]);
  });
});

describe('dates', () => {
  it('names a zone only where its clocks differ, and the day on which a night ends', async () => {
    const { timeRangeText } = await phoneIn('en-US');
    const range = (zone) => timeRangeText('2027-03-13T03:00:00Z', '2027-03-13T07:00:00Z', zone);
    expect(plain(['America/Toronto', 'America/Los_Angeles'].map(range))).toEqual([
      '10:00 PM – Sat 2:00 AM',
      '7:00 PM – 11:00 PM PST',
    ]);
  });

  it("follows the locale's clock and order, and gives the year unless it is this one", async () => {
    const { dayAndTimeText, dayText } = await phoneIn('en-GB');
    expect(dayAndTimeText('2027-03-12T23:30:00Z')).toMatch(/^Fri,? 12 Mar at 18:30$/);
    expect(dayText('2028-01-01')).toMatch(/^Sat,? 1 Jan 2028$/);
  });

  it("uses the phone's own clock for a zone that the phone does not know", async () => {
    const { dayAndTimeText } = await phoneIn('en-US');
    expect(plain([dayAndTimeText('2027-03-12T23:30:00Z', 'Europe/Renamed')])).toEqual([
      'Fri, Mar 12 at 6:30 PM',
    ]);
  });

  it('counts days on the calendar across a clock change', async () => {
    const { nearDayText } = await phoneIn('en-US');
    const lateSaturday = new Date('2027-03-14T04:30:00Z');
    const instants = [
      '2027-03-13T04:59:00Z',
      '2027-03-14T04:59:00Z',
      '2027-03-14T05:00:00Z',
      '2027-03-15T04:10:00Z',
    ];
    expect(instants.map((instant) => nearDayText(instant, undefined, lateSaturday))).toEqual([
      'Yesterday',
      'Today',
      'Tomorrow',
      'Mon, Mar 15',
    ]);
  });

  it('gives the date where a near day is another for the reader', async () => {
    vi.stubEnv('TZ', 'Europe/London');
    const { nearDayText } = await phoneIn('en-US');
    const mondayInMaine = (now) =>
      nearDayText('2027-03-08T14:00:00Z', 'America/New_York', new Date(now));
    expect(
      ['2027-03-07T23:30Z', '2027-03-08T00:30Z', '2027-03-08T05:00Z'].map(mondayInMaine)
    ).toEqual(['Tomorrow', 'Mon, Mar 8', 'Today']);
  });

  it('says how long ago, up to a week', async () => {
    const { relativeTimeText } = await phoneIn('en-US');
    const instants = [
      '2027-03-12T14:59:30Z',
      '2027-03-12T14:55:00Z',
      '2027-03-12T18:00:00Z',
      '2027-03-11T14:00:00Z',
      '2027-03-01T15:00:00Z',
    ];
    expect(instants.map((instant) => relativeTimeText(instant))).toEqual([
      'just now',
      '5 min ago',
      'in 3 h',
      '1 day ago',
      'Mar 1, 2027',
    ]);
  });

  it("finds an instant's calendar day in any zone, whatever calendar and digits the phone uses", async () => {
    const { calendarDayOf } = await phoneIn('fa-IR');
    const instants = fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    });
    const sameDay = fc.property(instants, fc.integer({ min: -12, max: 14 }), (instant, hours) => {
      const zone = `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
      const onItsClocks = new Date(instant.getTime() + hours * 3_600_000);
      expect(calendarDayOf(instant, zone)).toBe(onItsClocks.toISOString().slice(0, 10));
    });
    fc.assert(sameDay, { seed: 3 });
  });
});
