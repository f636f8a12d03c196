import type { PaymentOutcome, Tone } from '@tendnest/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  Button,
  Card,
  Column,
  IconTile,
  Row,
  Sheet,
  Text,
  toast,
  type Action,
  type Glyph,
} from '@/components';
import { useBrowser } from '@/services';
import type { ChosenCard } from '../hooks/useChosenCard';
import { CardChooser } from './CardChooser';

interface Props {
  outcome: PaymentOutcome;
  busy?: boolean;
  card: ChosenCard;
  /** Pays with the chosen card. */
  pay: Action;
  /** Where trying again is not the same as paying with the chosen card. */
  onRetry?: () => unknown;
  onCheckAgain: () => unknown;
}

interface Verdict {
  tone: Tone;
  icon: Glyph;
  title: string;
  message?: string;
}

const VERDICTS: Record<PaymentOutcome['status'], Verdict | undefined> = {
  none: undefined,
  authorised: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    title: 'Payment authorised',
    message: "The amount is held on your card. You're charged when care ends.",
  },
  failed: { tone: 'error', icon: 'alert-circle-outline', title: "Payment didn't go through" },
  challenge: {
    tone: 'info',
    icon: 'shield-checkmark-outline',
    title: 'Your bank needs your approval',
    message: "Approve this payment on your bank's page, then come back here.",
  },
  unknown: {
    tone: 'warning',
    icon: 'time-outline',
    title: "We don't have an answer yet",
    message:
      "Your bank hasn't said whether this went through. We keep asking, and you won't be charged twice.",
  },
};

/** While the outcome is unknown there is nothing to press but Check again. */
export function PaymentOutcomePanel(props: Props): ReactElement | null {
  const { outcome, busy, card, pay, onRetry = pay.onPress, onCheckAgain } = props;
  const [isChoosing, setChoosing] = useState(false);
  const { status, reason, challengeUrl } = outcome;
  const open = useBrowser(onCheckAgain);
  const verdict = VERDICTS[status];
  useEffect(() => {
    if (verdict && !busy) AccessibilityInfo.announceForAccessibility(verdict.title);
  }, [verdict, busy]);
  if (!verdict) return null;
  return (
    <Card tone={verdict.tone}>
      <Row gap={12} align="flex-start" accessible>
        <IconTile icon={verdict.icon} tone={verdict.tone} />
        <Column gap={2} grow>
          <Text variant="strong">{verdict.title}</Text>
          <Text colour="secondary">{verdict.message ?? reason}</Text>
        </Column>
      </Row>
      {status === 'unknown' && <Button label="Check again" busy={busy} onPress={onCheckAgain} />}
      {status === 'failed' && <Button label="Retry" busy={busy} onPress={onRetry} />}
      {challengeUrl ? (
        <Button
          label="Approve with your bank"
          busy={busy}
          onPress={() => open(challengeUrl).catch(toast.error)}
        />
      ) : null}
      {(status === 'failed' || status === 'challenge') && (
        <Button
          variant="secondary"
          label="Use another card"
          disabled={busy}
          onPress={() => setChoosing(true)}
        />
      )}
      <Sheet
        visible={isChoosing}
        title="Pay with"
        onClose={() => setChoosing(false)}
        footer={
          <Button
            label={pay.label}
            disabled={!card.cardId}
            onPress={() => {
              setChoosing(false);
              pay.onPress();
            }}
          />
        }
      >
        <CardChooser card={card} />
      </Sheet>
    </Card>
  );
}
