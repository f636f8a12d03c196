import type { PaymentOutcome, Tone } from '@tendnest/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  Button,
  Card,
  Column,
  IconTile,
  Ornament,
  Row,
  Text,
  toast,
  type Action,
  type Glyph,
} from '@/components';
import { useBrowser } from '@/services';
import type { ChosenCard } from '../hooks/useChosenCard';
import { CardSheet } from './CardSheet';

interface Props {
  outcome: PaymentOutcome;
  busy?: boolean;
  card: ChosenCard;
  /** Pays with the chosen card. */
  pay: Action;
  /** Where trying again is not the same as paying with the chosen card. */
  onRetry?: () => unknown;
  onCheckAgain: () => unknown;
  /** Words for a failure, where the screen shows another payment too. */
  failure?: { title: string; message: string; retryLabel: string };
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
    message: 'Confirm your card on the secure page and approve the payment, then come back here.',
  },
  unknown: {
    tone: 'warning',
    icon: 'time-outline',
    title: "We don't have an answer yet",
    message:
      "Your bank hasn't said whether this went through. We keep asking, and you won't be charged twice.",
  },
};

function verdictOn({ status, approvals }: PaymentOutcome): Verdict | undefined {
  const verdict = VERDICTS[status];
  if (!verdict || !approvals) return verdict;
  const { given, needed } = approvals;
  return {
    ...verdict,
    title: given > 0 ? `${given} of ${needed} approved` : `Your bank needs ${needed} approvals`,
    message: `Each session has a hold of its own. ${given > 0 ? 'Now approve the next one.' : verdict.message}`,
  };
}

/** While the outcome is unknown there is nothing to press but Check again. */
export function PaymentOutcomePanel(props: Props): ReactElement | null {
  const { outcome, busy, card, pay, onRetry = pay.onPress, onCheckAgain, failure } = props;
  const [isChoosing, setChoosing] = useState(false);
  const { status, reason, challengeUrl } = outcome;
  const open = useBrowser(onCheckAgain);
  const usual = verdictOn(outcome);
  const verdict = usual && status === 'failed' ? { ...usual, ...failure } : usual;
  const title = verdict?.title;
  useEffect(() => {
    if (title && !busy) AccessibilityInfo.announceForAccessibility(title);
  }, [title, busy]);
  if (!verdict) return null;
  return (
    <Card tone={verdict.tone}>
      <Row gap={12} align="flex-start" accessible>
        <Ornament>
          <IconTile icon={verdict.icon} tone={verdict.tone} />
        </Ornament>
        <Column gap={2} grow>
          <Text variant="strong">{verdict.title}</Text>
          <Text colour="secondary">{verdict.message ?? reason}</Text>
        </Column>
      </Row>
      {status === 'unknown' && <Button label="Check again" busy={busy} onPress={onCheckAgain} />}
      {status === 'failed' && (
        <Button label={failure?.retryLabel ?? 'Retry'} busy={busy} onPress={onRetry} />
      )}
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
      <CardSheet
        visible={isChoosing}
        waitingCardId={outcome.cardId}
        card={card}
        action={pay}
        onClose={() => setChoosing(false)}
      />
    </Card>
  );
}
