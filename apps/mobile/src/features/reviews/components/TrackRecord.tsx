import { countText, numberText, SESSIONS_FOR_RATES, type AttendanceRecord } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup, Section } from '@/components';

function familiesText({ families, returningFamilies }: AttendanceRecord): string | null {
  if (families === 0) return null;
  const served = `With ${countText(families, 'family', 'families')}`;
  return returningFamilies > 0
    ? `${served} · ${numberText(returningFamilies)} booked again`
    : served;
}

export function TrackRecord({ record }: { record: AttendanceRecord }): ReactElement | null {
  const { sessions, onTimePercent, noShows, lateCancellations } = record;
  const hasIncidents = noShows + lateCancellations > 0;
  if (sessions === 0 && !hasIncidents) return null;
  return (
    <Section title="Track record" hint="Counted from bookings and check-ins, never typed in.">
      <RowGroup>
        <ItemRow
          icon="checkmark-done-outline"
          title={`${countText(sessions, 'session')} completed`}
          subtitle={familiesText(record)}
        />
        {onTimePercent === null ? (
          <ItemRow
            icon="time-outline"
            tone="neutral"
            title="No on-time rate yet"
            subtitle={`It shows from ${SESSIONS_FOR_RATES} sessions`}
          />
        ) : (
          <ItemRow
            icon="time-outline"
            tone="info"
            title={`${onTimePercent}% on time`}
            subtitle="Across all completed sessions"
          />
        )}
        <ItemRow
          icon={hasIncidents ? 'alert-circle-outline' : 'calendar-outline'}
          tone={hasIncidents ? 'warning' : 'success'}
          title={`${countText(noShows, 'no-show')}, ${countText(lateCancellations, 'late cancellation')}`}
          subtitle="In the last 12 months"
        />
      </RowGroup>
    </Section>
  );
}
