import { useState, type ReactElement } from 'react';
import { Chips, Empty, Loaded, Screen } from '@/components';
import { openTab } from '@/navigation';
import { useTotals } from '@/services/api/endpoints/records';
import { YearStatement } from '../components/YearStatement';

export function StatementsScreen(): ReactElement {
  const [chosen, choose] = useState<number>();
  return (
    <Screen title="Statements" refreshable>
      <Loaded query={useTotals()}>
        {({ years }) => {
          const totals = years.find(({ year }) => year === chosen) ?? years[0];
          return totals ? (
            <>
              {years.length > 1 && (
                <Chips
                  label="Year"
                  options={years.map(({ year }) => ({ value: year, label: String(year) }))}
                  value={totals.year}
                  onChange={choose}
                />
              )}
              <YearStatement totals={totals} />
            </>
          ) : (
            <Empty
              icon="documents-outline"
              title="No statements yet"
              message="Once a session is paid for, its month and year appear here."
              action={{ label: 'See your schedule', onPress: () => openTab('Schedule') }}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
