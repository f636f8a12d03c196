import { countText, numberText, SESSIONS_FOR_RATES, type AttendanceRecord } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup, Section } from '@/components';

function incidentsText({ noShows, lateCancellations }: AttendanceRecord): string {
  const counts = [
    noShows > 0 && countText(noShows, 'no-show'),
    lateCancellations > 0 && countText(lateCancellations, 'late cancellation'),
  ];
  return counts.filter(Boolean).join(', ');
}

export function TrackRecord({ record }: { record: AttendanceRecord }): ReactElement | null {
  const { sessions, families, returningFamilies, onTimePercent } = record;
  const incidents = incidentsText(record);
  if (sessions === 0 && !incidents) return null;
  return (
    <Section title="Track record" hint="Counted from bookings and check-ins, never typed in.">
      <RowGroup>
        <ItemRow
          icon="checkmark-done-outline"
          title={`${countText(sessions, 'session')} completed`}
          subtitle={
            families > 0
              ? `With ${countText(families, 'family', 'families')}${returningFamilies > 0 ? ` · ${numberText(returningFamilies)} booked again` : ''}`
              : null
          }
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
          icon={incidents ? 'alert-circle-outline' : 'calendar-outline'}
          tone={incidents ? 'warning' : 'success'}
          title={incidents || 'No missed sessions or late cancellations'}
          subtitle="In the last 12 months"
        />
      </RowGroup>
    </Section>
  );
}
