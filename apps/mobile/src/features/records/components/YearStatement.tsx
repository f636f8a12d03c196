import { countText, monthText, type YearTotals } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Divider,
  ItemRow,
  RowGroup,
  Section,
  Text,
  toast,
  ValueRow,
} from '@/components';
import { useBrowser, useMe, useMoney } from '@/services';
import { useStatementLink } from '@/services/api/endpoints/records';

interface Props {
  year: number;
  totals: YearTotals;
}

export function YearStatement({ year, totals }: Props): ReactElement {
  const isClient = useMe().role === 'client';
  const { money } = useMoney();
  const link = useStatementLink();
  const browse = useBrowser();
  const own = isClient ? 'total' : 'caregiverAmount';
  const parts = [
    { label: `Care, ${countText(totals.sessions, 'session')}`, amount: totals.care },
    { label: 'Expenses', amount: totals.expenses },
    { label: 'Tips', amount: totals.tips },
    ...(isClient ? [] : [{ label: 'Tendnest fee', amount: `-${totals.fee}` }]),
  ].filter(({ amount }) => Number(amount) !== 0);
  const open = (format: 'pageUrl' | 'csvUrl'): Promise<void> =>
    link
      .mutateAsync({ body: { year } })
      .then((links) => browse(links[format]))
      .catch(toast.error);
  return (
    <>
      <Card>
        {parts.map(({ label, amount }) => (
          <ValueRow key={label} label={label} value={money(amount)} />
        ))}
        <Divider />
        <ValueRow
          strong
          label={`${isClient ? 'Paid' : 'Earned'} in ${year}`}
          value={money(totals[own])}
        />
      </Card>
      <Button
        icon="print-outline"
        label="Open the statement"
        disabled={link.isPending}
        onPress={() => open('pageUrl')}
      />
      <Button
        variant="secondary"
        icon="download-outline"
        label="Download as CSV"
        disabled={link.isPending}
        onPress={() => open('csvUrl')}
      />
      <Section title="By month" hint="After refunds, by the day of the care">
        <RowGroup>
          {totals.months.map((month) => (
            <ItemRow
              key={month.month}
              title={monthText(`${month.month}-01`, 'long')}
              subtitle={countText(month.sessions, 'session')}
              aside={<Text variant="strong">{money(month[own])}</Text>}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
