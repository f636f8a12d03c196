import { accountStatus, dayText, type SessionEarning, type Tone } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { CareTypeTile, Divider, Pill, Row, Text } from '@/components';
import { AccountLines, MoneyCard, useAccountNote } from '@/features/payments';
import { useLink } from '@/navigation';
import { useMoney } from '@/services';

function pillOf(earning: SessionEarning): { label: string; tone: Tone } {
  const { stage, secured, paidOut, paidOutPart, sending, account } = earning;
  if (paidOutPart && (stage === 'pending' || stage === 'released'))
    return { label: 'Partly paid', tone: 'info' };
  switch (stage) {
    case 'upcoming':
      return secured
        ? { label: 'Payment secured', tone: 'success' }
        : { label: 'Booked', tone: 'neutral' };
    case 'collecting':
      return account.unpaidPart
        ? accountStatus(account)
        : { label: 'Not collected yet', tone: 'warning' };
    case 'pending':
      return { label: 'Pending', tone: 'info' };
    case 'released':
      if (sending) return { label: 'On its way', tone: 'info' };
      return { label: paidOut ? 'Paid' : 'Ready to send', tone: 'success' };
    default:
      return accountStatus(account);
  }
}

function payoutText(earning: SessionEarning): string | undefined {
  const { stage, payoutDueAt, paidOut, paidOutPart, sending, account } = earning;
  if (account.stage === 'paused') return 'Waits for a decision';
  if (stage === 'collecting' && account.unpaidPart && !paidOutPart)
    return 'The rest is paid out as usual';
  if (stage === 'released' && sending) return "In a payout that hasn't arrived yet";
  if (stage === 'released') return paidOut ? 'Sent to your bank' : 'Goes with your next payout';
  if (stage !== 'pending' || !payoutDueAt) return undefined;
  return Number(account.refundDue) > 0
    ? 'Your payout follows the refund'
    : `Payout on ${dayText(payoutDueAt)}`;
}

export function EarningLine({ earning }: { earning: SessionEarning }): ReactElement {
  const { reference, account, paidOutPart } = earning;
  const { money } = useMoney();
  const note = useAccountNote(account);
  const payout = payoutText(earning);
  const isItemised = account.lines.length > 1;
  const captions = [
    !isItemised && `${money(account.total)} less ${money(account.fee)} fee`,
    account.stage === 'paused'
      ? account.unpaidPart && `${money(account.unpaidPart)} not collected`
      : note,
    paidOutPart && `${money(paidOutPart)} sent to your bank`,
    paidOutPart && payout ? `The rest: ${payout}` : payout,
  ].filter((caption) => typeof caption === 'string');
  return (
    <MoneyCard
      tile={<CareTypeTile careType={earning.careType} />}
      title={earning.clientName}
      subtitle={dayText(earning.start, earning.timeZone)}
      amount={money(account.caregiverAmount)}
      pill={<Pill {...pillOf(earning)} />}
      onPress={useLink('SessionDetail', { sessionId: reference })}
    >
      <Divider />
      {isItemised && <AccountLines account={account} />}
      {captions.length > 0 && (
        <Row rowGap={4} columnGap={24} justify="space-between" wrap>
          {captions.map((caption) => (
            <Text key={caption} variant="caption">
              {caption}
            </Text>
          ))}
        </Row>
      )}
    </MoneyCard>
  );
}
