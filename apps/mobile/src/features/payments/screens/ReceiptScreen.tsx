import {
  careTypeNames,
  dayAndTimeText,
  dayText,
  paymentTitle,
  receiptTotalText,
  timeRangeText,
  type SessionReceipt,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  CareTypeTile,
  Column,
  Divider,
  Fact,
  Loaded,
  Ornament,
  Row,
  Screen,
  Section,
  Text,
} from '@/components';
import type { PropsOf } from '@/navigation';
import { useReceipt } from '@/services/api/endpoints/payments';
import { BackToPaying } from '../components/BackToPaying';
import { AccountLines } from '../components/AccountLines';
import { DebtBanner } from '../components/DebtBanner';
import { PaymentPill } from '../components/PaymentPill';
import { PaymentRepair } from '../components/PaymentRepair';
import { PaymentTimeline } from '../components/PaymentTimeline';
import { useAccountNote } from '../hooks/useAccountNote';

function whatComesNext({ status, holdAt, refundedAmount }: SessionReceipt): string | undefined {
  if (holdAt) {
    const when = dayAndTimeText(holdAt);
    return status === 'authorised'
      ? `A hold lasts only a few days, so we release this one and place another on ${when}.`
      : `We'll hold this on your card on ${when}.`;
  }
  if (status === 'authorised') return "This is held on your card. You're charged when care ends.";
  if (status === 'voided') return 'Your bank may take a few days to stop showing a released hold.';
  if (Number(refundedAmount) > 0) return 'Your bank may take a few days to show a refund.';
  return undefined;
}

function Summary({ receipt }: { receipt: SessionReceipt }): ReactElement {
  const { start, end, timeZone, capturedAmount, account, dependantNames } = receipt;
  const isCharged = Number(capturedAmount) > 0;
  const note = useAccountNote(account) ?? whatComesNext(receipt);
  // While the bank has a new try, the note would tell of the one before.
  const next = ['challenge', 'unknown'].includes(receipt.outcome.status) ? undefined : note;
  return (
    <Card>
      <Row gap={12} accessible>
        <Ornament>
          <CareTypeTile careType={receipt.careType} />
        </Ornament>
        <Column gap={0} grow>
          <Text variant="overline">{careTypeNames[receipt.careType]}</Text>
          <Text variant="subheading">{paymentTitle(receipt)}</Text>
          <Text variant="small">{`${dayText(start, timeZone)}, ${timeRangeText(start, end, timeZone)}`}</Text>
          {dependantNames.length > 0 && (
            <Text variant="small">{`For ${dependantNames.join(', ')}`}</Text>
          )}
        </Column>
      </Row>
      <Divider />
      <AccountLines account={account} totalLabel={receiptTotalText(account)} />
      <Divider />
      <Row justify="space-between" wrap>
        <PaymentPill payment={receipt} outcome={receipt.outcome} />
        {isCharged && <Text variant="caption" selectable>{`Receipt ${receipt.number}`}</Text>}
      </Row>
      {next ? <Fact icon="information-circle-outline">{next}</Fact> : null}
    </Card>
  );
}

export function ReceiptScreen({ route, navigation }: PropsOf<'Receipt'>): ReactElement {
  const { sessionId } = route.params;
  const query = useReceipt({ params: { id: sessionId } });
  return (
    <Screen title={Number(query.data?.capturedAmount) > 0 ? 'Receipt' : 'Payment'} refreshable>
      <Loaded query={query}>
        {(receipt) => (
          <>
            <BackToPaying receipt={receipt} />
            {receipt.outcome.status === 'none' ? (
              <DebtBanner beside={sessionId} />
            ) : (
              <PaymentRepair receipt={receipt} />
            )}
            <Summary receipt={receipt} />
            {receipt.timeline.length > 0 && (
              <Section title="Timeline">
                <PaymentTimeline entries={receipt.timeline} />
              </Section>
            )}
            {receipt.booked && (
              <Button
                variant="secondary"
                label="View session"
                onPress={() => navigation.navigate('SessionDetail', { sessionId }, { pop: true })}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
