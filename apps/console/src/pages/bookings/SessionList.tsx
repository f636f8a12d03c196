import {
  accountStages,
  accountStatus,
  dayText,
  sessionStatusNames,
  sessionStatusTones,
  type bookingOperatorRoutes,
  type RouteReply,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Pill, Section, Table, useMoney } from '@/kit';

export interface ListPlace {
  from?: string;
  /** Of each page after the first, up to the one shown. */
  cursors: string[];
}

interface Props {
  booking: RouteReply<typeof bookingOperatorRoutes.read>;
  place: ListPlace;
  onMove(place: ListPlace): void;
  onOpen(sessionId: string): void;
}

/** A booking's sessions, one page at a time, since a booking can run for years. */
export function SessionList({
  booking,
  place: { from, cursors },
  onMove,
  onOpen,
}: Props): ReactElement {
  const money = useMoney();
  const { sessions, timeZone, nextCursor: next } = booking;
  return (
    <Section title="Sessions">
      <div className="row spread">
        <label className="row">
          From
          <input
            type="date"
            min="2000-01-01"
            defaultValue={from}
            onChange={({ target }) =>
              target.validity.valid && onMove({ from: target.value || undefined, cursors: [] })
            }
          />
        </label>
        <div className="row">
          <Button
            disabled={cursors.length === 0}
            onClick={() => onMove({ from, cursors: cursors.slice(0, -1) })}
          >
            Earlier
          </Button>
          <Button
            disabled={!next}
            onClick={() => next && onMove({ from, cursors: [...cursors, next] })}
          >
            Later
          </Button>
        </div>
      </div>
      <Table
        rows={sessions}
        columns={[
          {
            title: 'Day',
            cell: ({ id, start }) => (
              <Button look="quiet" onClick={() => onOpen(id)}>
                {dayText(start, timeZone)}
              </Button>
            ),
          },
          {
            title: 'Status',
            cell: ({ status }) => (
              <Pill tone={sessionStatusTones[status]}>{sessionStatusNames[status]}</Pill>
            ),
          },
          {
            title: 'Payment',
            cell: (each) =>
              (each.money ? accountStatus(each.money.account) : accountStages.not_charged).label,
          },
          {
            title: 'Family pays',
            numeric: true,
            cell: (each) => each.money && money(each.money.account.total),
          },
        ]}
      />
    </Section>
  );
}
