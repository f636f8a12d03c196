import { useState, type ReactElement } from 'react';
import { Chips, Empty, Loaded, Screen } from '@/components';
import { openTab, useReadsAhead } from '@/navigation';
import type { Reads } from '@/services/api/ahead';
import { useTotals } from '@/services/api/endpoints/records';
import { YearStatement } from '../components/YearStatement';

const inYear = (year: number): { query: { from: string } } => ({ query: { from: `${year}-01` } });
const readsOfYears = (years: number[]): Reads => years.map((year) => useTotals.key(inYear(year)));

export function StatementsScreen(): ReactElement {
  const [chosen, choose] = useState<number>();
  const years = useTotals().data?.years ?? [];
  const [latest, ...earlier] = years;
  const earlierYear = earlier.find((each) => each === chosen);
  const year = earlierYear ?? latest;
  const shown = useTotals(earlierYear ? inYear(earlierYear) : {});
  useReadsAhead(readsOfYears, earlier);
  return (
    <Screen title="Statements" refreshable>
      {earlier.length > 0 && (
        <Chips
          label="Year"
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={choose}
        />
      )}
      <Loaded query={shown}>
        {(totals) =>
          year ? (
            <YearStatement year={year} totals={totals} />
          ) : (
            <Empty
              icon="documents-outline"
              title="No statements yet"
              message="Once a session is paid for, its month and year appear here."
              action={{ label: 'See your schedule', onPress: () => openTab('Schedule') }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
