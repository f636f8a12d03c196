import {
  DAY_MINUTES,
  SESSION_MINUTES,
  slotsToSpans,
  visitMinutes,
  withFallback,
  type CareType,
  type WeeklySlot,
} from '@tendnest/shared';

interface Hours {
  startMin: number;
  durationMin: number;
}

const AN_EVENING = { startMin: 18 * 60, durationMin: 3 * 60 };
const TYPICAL_HOURS: Record<CareType, Hours> = withFallback(
  {
    nanny: { startMin: 8 * 60, durationMin: 8 * 60 },
    babysitter: AN_EVENING,
    pet: { startMin: 12 * 60, durationMin: 60 },
    elder: { startMin: 10 * 60, durationMin: 3 * 60 },
  },
  AN_EVENING
);
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

function daysCovering(week: WeeklySlot[], { startMin, durationMin }: Hours): number {
  const spans = slotsToSpans(week);
  const endMin = (startMin + durationMin) % DAY_MINUTES || DAY_MINUTES;
  return WEEKDAYS.filter((weekday) =>
    slotsToSpans([{ weekday, startMin, endMin }]).every(([from, to]) =>
      spans.some(([opens, closes]) => opens <= from && to <= closes)
    )
  ).length;
}

/** The hours typical of that care, moved and shortened as far as the caregiver's usual week needs. */
export function firstHours(careType: CareType, week: WeeklySlot[] = []): Hours {
  const typical = TYPICAL_HOURS[careType];
  const lengths = week.map(visitMinutes).sort((a, b) => a - b);
  const middling = lengths[Math.floor(lengths.length / 2)] ?? 0;
  if (middling < SESSION_MINUTES.min) return typical;
  const durationMin = Math.min(typical.durationMin, middling);
  const atSlotEdges = week.flatMap(({ startMin, endMin }) => [
    startMin,
    (endMin - durationMin + DAY_MINUTES) % DAY_MINUTES,
  ]);
  const starts = [...new Set([typical.startMin, ...atSlotEdges])]
    .sort((a, b) => Math.abs(a - typical.startMin) - Math.abs(b - typical.startMin))
    .map((startMin) => ({ startMin, days: daysCovering(week, { startMin, durationMin }) }));
  // One free evening does not outweigh five free days.
  const enoughDays = Math.max(...starts.map(({ days }) => days)) / 2;
  const { startMin } = starts.find(({ days }) => days >= enoughDays) ?? typical;
  return { startMin, durationMin };
}
