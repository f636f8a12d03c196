import { hoursText, PAYOUT_DELAY_MS, type EarningsSummary } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Column, Hero, IconButton, ItemRow, Notice, RowGroup, Text } from '@/components';
import { useMoney } from '@/services';
import { EarningsFigures } from './EarningsFigures';
import { usePayoutSetup } from '../hooks/usePayoutSetup';

interface Props {
  summary: EarningsSummary;
}

function PayoutAccountStatus({ summary }: Props): ReactElement {
  const { payoutStatus, payoutProblem, bankLast4, available, sending } = summary;
  const { money } = useMoney();
  const setup = usePayoutSetup();
  if (summary.payoutNeedsDetails) {
    return (
      <Notice
        tone="warning"
        title="We need a few more details to pay you"
        action={{ label: 'Add your details', ...setup }}
      >
        {payoutProblem}
      </Notice>
    );
  }
  if (payoutProblem) {
    return (
      <Notice
        tone="error"
        title={`${money(available)} couldn't be sent`}
        action={{ label: 'Update bank details', ...setup }}
      >
        {payoutProblem}
      </Notice>
    );
  }
  if (payoutStatus === 'active') {
    return (
      <RowGroup>
        <ItemRow
          icon="business-outline"
          title={`Account ending ${bankLast4}`}
          subtitle={
            Number(sending) > 0 && !summary.payoutDelayed
              ? `${money(sending)} is on its way`
              : `Paid ${hoursText(PAYOUT_DELAY_MS)} after a session`
          }
          trailing={
            <IconButton
              icon="create-outline"
              label="Change bank account"
              colour="action"
              disabled={setup.busy}
              onPress={setup.onPress}
            />
          }
        />
      </RowGroup>
    );
  }
  return (
    <Hero>
      <Column gap={4} accessible>
        <Text variant="heading" colour="onHero">
          {Number(available) > 0
            ? `${money(available)} is waiting for you`
            : 'Get paid to your bank'}
        </Text>
        <Text colour="onHeroSoft">
          Add your bank account, and we send your earnings {hoursText(PAYOUT_DELAY_MS)} after each
          session.
        </Text>
      </Column>
      <Button
        variant="onHero"
        label={payoutStatus === 'pending' ? 'Finish setting up payouts' : 'Set up payouts'}
        {...setup}
      />
    </Hero>
  );
}

export function EarningsOverview({ summary }: Props): ReactElement {
  const { money } = useMoney();
  return (
    <>
      <PayoutAccountStatus summary={summary} />
      {summary.payoutDelayed && (
        <Notice
          tone="warning"
          title={`${Number(summary.sending) > 0 ? money(summary.sending) : 'A payout'} is delayed`}
        >
          Our team is looking into it. We'll tell you if we need anything from you.
        </Notice>
      )}
      {summary.available.startsWith('-') && (
        <Notice
          tone="warning"
          title={`${money(summary.available.slice(1))} comes off your next earnings`}
        >
          A session that we had already paid you for was refunded, or questioned by the family's
          bank.
        </Notice>
      )}
      <EarningsFigures summary={summary} />
    </>
  );
}
