import { calendarDayOf, type SessionDetail } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { ItemRow, RowGroup } from '@/components';
import { useMe, useNow } from '@/services';
import { CancelDatesSheet } from './CancelDatesSheet';
import { ProposeSheet } from './ProposeSheet';

/** The ways to change a session that has not started, short of cancelling it alone. */
export function ChangeOptions({ session }: { session: SessionDetail }): ReactElement {
  const isClient = useMe().role === 'client';
  const now = useNow();
  const [sheet, setSheet] = useState<'propose' | 'dates'>();
  const close = (): void => setSheet(undefined);
  const day = calendarDayOf(session.start, session.timeZone);
  return (
    <>
      {session.status === 'scheduled' && now < new Date(session.start) && (
        <RowGroup>
          <ItemRow
            icon="swap-horizontal"
            title="Propose a change"
            subtitle={isClient ? 'Time, length, rate or address' : 'Time, length or rate'}
            onPress={() => setSheet('propose')}
          />
          {session.hasLater && (
            <ItemRow
              icon="airplane-outline"
              title="Cancel a range of dates"
              subtitle="For a holiday. The booking goes on afterwards"
              onPress={() => setSheet('dates')}
            />
          )}
        </RowGroup>
      )}
      {sheet === 'propose' && <ProposeSheet session={session} onClose={close} />}
      {sheet === 'dates' && (
        <CancelDatesSheet
          range={{ from: day, to: day, bookingId: session.bookingId }}
          editable
          onClose={close}
        />
      )}
    </>
  );
}
