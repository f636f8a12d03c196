import { accountLineText, feeRateText, type SessionAccount } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Divider, ValueRow } from '@/components';
import { useMe, useMoney } from '@/services';

interface Props {
  account: SessionAccount;
  /** The family's bottom line. */
  totalLabel?: string;
}

/** A session's money as the server accounts for it, down to the reader's own bottom line. */
export function AccountLines({ account, totalLabel = 'You pay' }: Props): ReactElement {
  const isClient = useMe().role === 'client';
  const { money } = useMoney();
  return (
    <>
      {account.lines.map((line, index) => (
        <ValueRow key={index} label={accountLineText(line, money)} value={money(line.amount)} />
      ))}
      {!isClient && Number(account.fee) > 0 && (
        <ValueRow
          label={`Tendnest fee (${feeRateText(account)})`}
          value={money(`-${account.fee}`)}
        />
      )}
      <Divider />
      <ValueRow
        strong
        label={isClient ? totalLabel : 'You take home'}
        value={money(isClient ? account.total : account.caregiverAmount)}
      />
    </>
  );
}
