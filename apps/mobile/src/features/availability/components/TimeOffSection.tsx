import {
  countText,
  dayAndTimeText,
  DAY_MS,
  dayText,
  LONGEST_CANCELLED_DAYS,
  shifted,
  timeRangeText,
  type DateRangeRequest,
  type TimeOffReply,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, confirm, IconButton, ItemRow, Notice, Section, toast } from '@/components';
import { CancelDatesSheet } from '@/features/changes';
import { useLeadsTo, useStack, type Destination } from '@/navigation';
import { useNow } from '@/services';
import { useRemoveTimeOff } from '@/services/api/endpoints/availability';
import { coveredBy } from '../coveredSessions';
import { TimeOffSheet } from './TimeOffSheet';

function TimeOffCard({ entry, timeZone }: { entry: TimeOffReply; timeZone: string }): ReactElement {
  const { navigate } = useStack();
  useLeadsTo(
    ...entry.bookedSessions.map(({ id }): Destination => ['SessionDetail', { sessionId: id }])
  );
  const removal = useRemoveTimeOff();
  const [cancelling, setCancelling] = useState<DateRangeRequest>();
  const furthest = shifted(useNow(), LONGEST_CANCELLED_DAYS * DAY_MS).toISOString();
  const { count, firstStart } = coveredBy(entry);
  const [from, until] = [entry.start, entry.end].map((edge) => dayAndTimeText(edge, timeZone));

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: 'Remove this time off?',
      message: `Families will find you free in your usual hours from ${from} until ${until}.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isSure) await removal.mutateAsync({ params: { id: entry.id } }).catch(toast.error);
  }

  return (
    <Card style={styles.card}>
      <ItemRow
        title={entry.reason || 'Away'}
        subtitle={`From ${from}\nUntil ${until}`}
        trailing={
          <IconButton
            icon="trash-outline"
            colour="secondary"
            label={`Remove time off from ${dayText(entry.start, timeZone)}`}
            disabled={removal.isPending}
            onPress={remove}
          />
        }
      />
      {firstStart && firstStart < furthest && (
        <Notice
          tone="warning"
          title="You're still booked"
          action={{
            label: count > 1 ? 'Cancel these sessions' : 'Cancel this session',
            onPress: () =>
              setCancelling({ from: firstStart, to: entry.end < furthest ? entry.end : furthest }),
          }}
        >
          Time off cancels nothing by itself.{' '}
          {entry.bookedSessions.length > 0
            ? 'Cancel here, or open a session to propose another time.'
            : 'Cancel here, so that the family hears of it now.'}
        </Notice>
      )}
      {cancelling && (
        <CancelDatesSheet range={cancelling} onClose={() => setCancelling(undefined)} />
      )}
      {entry.bookedSessions.map(({ id, clientName, start, end }) => (
        <ItemRow
          key={id}
          icon="calendar-outline"
          tone="warning"
          title={`Session with ${clientName}`}
          subtitle={`${dayText(start, timeZone)}, ${timeRangeText(start, end, timeZone)}`}
          onPress={() => navigate('SessionDetail', { sessionId: id })}
        />
      ))}
      {entry.laterSessions?.map((later) => (
        <ItemRow
          key={later.bookingId}
          icon="repeat"
          tone="warning"
          title={`${countText(later.count, 'weekly session')} with ${later.clientName}`}
          subtitle={`From ${dayText(later.firstStart, timeZone)}. Not on your schedule yet.`}
        />
      ))}
    </Card>
  );
}

interface Props {
  timeOff: TimeOffReply[];
  timeZone: string;
}

export function TimeOffSection({ timeOff, timeZone }: Props): ReactElement {
  const [isAdding, setAdding] = useState(false);
  return (
    <Section
      title="Time off"
      hint="You won't appear in searches or get quick-care alerts for these times."
    >
      {timeOff.map((entry) => (
        <TimeOffCard key={entry.id} entry={entry} timeZone={timeZone} />
      ))}
      <Button variant="secondary" icon="add" label="Add time off" onPress={() => setAdding(true)} />
      {isAdding && <TimeOffSheet timeZone={timeZone} onClose={() => setAdding(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 4 } });
