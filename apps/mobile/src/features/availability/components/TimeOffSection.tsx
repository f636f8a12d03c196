import { dayAndTimeText, dayText, timeRangeText, type TimeOffReply } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, confirm, IconButton, ItemRow, Notice, Section, toast } from '@/components';
import { useStack } from '@/navigation';
import { useRemoveTimeOff } from '@/services/api/endpoints/availability';
import { TimeOffSheet } from './TimeOffSheet';

function TimeOffCard({ entry, timeZone }: { entry: TimeOffReply; timeZone: string }): ReactElement {
  const { navigate } = useStack();
  const removal = useRemoveTimeOff();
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
      {entry.bookedSessions.length > 0 && (
        <Notice tone="warning" title="You're still booked">
          {"Time off cancels nothing. If you can't come, open the session and cancel it."}
        </Notice>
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
