import { dayText, type SessionEarning } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { CareTypeTile, Divider, Pill, Row, Text } from '@/components';
import { AccountLines, MoneyCard, useAccountNote } from '@/features/payments';
import { useLink } from '@/navigation';
import { useMoney } from '@/services';
import { useEarnings } from '@/services/api/endpoints/earnings';
import { earningStatus, payoutText } from '../earningWords';

export function EarningLine({ earning }: { earning: SessionEarning }): ReactElement {
  const { reference, account } = earning;
  const { money } = useMoney();
  const note = useAccountNote(account);
  const summary = useEarnings().data;
  const isHeldUp = Boolean(summary?.payoutDelayed || summary?.payoutProblem);
  const isItemised = account.lines.length > 1;
  const captions = [
    !isItemised && `${money(account.total)} less ${money(account.fee)} fee`,
    account.stage === 'paused'
      ? account.unpaidPart && `${money(account.unpaidPart)} not collected`
      : note,
    payoutText(earning, isHeldUp, money),
  ].filter((caption) => typeof caption === 'string');
  return (
    <MoneyCard
      tile={<CareTypeTile careType={earning.careType} />}
      title={earning.clientName}
      subtitle={dayText(earning.start, earning.timeZone)}
      amount={money(account.caregiverAmount)}
      pill={<Pill {...earningStatus(earning, isHeldUp)} />}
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
