import {
  dayAndTimeText,
  paymentTimelineNames,
  withFallback,
  type PaymentTimelineKind,
  type SessionReceipt,
  type Tone,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Column, IconTile, Row, Text, type Glyph } from '@/components';
import { useMoney } from '@/services';
import { themed } from '@/theme';

const MARKS: Record<PaymentTimelineKind, readonly [Glyph, Tone]> = withFallback(
  {
    held: ['lock-closed-outline', 'info'],
    declined: ['close', 'error'],
    release_failed: ['time-outline', 'warning'],
    challenged: ['shield-outline', 'info'],
    approval_ended: ['shield-outline', 'neutral'],
    released: ['lock-open-outline', 'neutral'],
    lapsed: ['lock-open-outline', 'warning'],
    capture_failed: ['close', 'error'],
    captured: ['checkmark', 'success'],
    owed: ['alert', 'error'],
    written_off: ['remove', 'neutral'],
    refund_requested: ['time-outline', 'violet'],
    refunded: ['arrow-undo-outline', 'violet'],
    refund_failed: ['close', 'error'],
    frozen: ['pause', 'warning'],
    unfrozen: ['flag-outline', 'neutral'],
    chargeback_opened: ['pause', 'warning'],
    chargeback_won: ['flag-outline', 'neutral'],
    chargeback_lost: ['arrow-undo-outline', 'violet'],
  },
  ['ellipsis-horizontal', 'neutral']
);

export function PaymentTimeline({
  entries,
}: {
  entries: SessionReceipt['timeline'];
}): ReactElement {
  const styles = useStyles();
  const { money } = useMoney();
  return (
    <Card style={styles.card}>
      {entries.map(({ id, kind, at, amount, note }, index) => {
        const [icon, tone] = MARKS[kind];
        const leadsOn = index < entries.length - 1;
        return (
          <Row key={id} gap={12} align="stretch" accessible>
            <Column gap={4} align="center">
              <IconTile icon={icon} tone={tone} size={28} />
              {leadsOn && <View style={styles.thread} />}
            </Column>
            <Column gap={0} grow style={leadsOn && styles.spaced}>
              <Row rowGap={0} justify="space-between" wrap style={styles.headline}>
                <Text variant="strong">{paymentTimelineNames[kind]}</Text>
                {amount ? <Text>{money(amount)}</Text> : null}
              </Row>
              {note ? <Text variant="small">{note}</Text> : null}
              <Text variant="caption">{dayAndTimeText(at)}</Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = themed((colours) => ({
  card: { gap: 4 },
  thread: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colours.outline },
  headline: { paddingTop: 2 },
  spaced: { paddingBottom: 12 },
}));
