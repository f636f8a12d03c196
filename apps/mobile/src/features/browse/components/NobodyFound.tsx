import { countText, MOST_MISSES_COUNTED } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Column, Empty, ItemRow, Loaded, RowGroup } from '@/components';
import { useStack } from '@/navigation';
import { useNearMisses } from '@/services/api/endpoints/matching';
import { NO_FILTERS, type ActiveFilter, type FilterQuery } from '../filters';
import { changeFilters, useSearchChoices } from '../store';

const ELSEWHERE = ' For someone who lives elsewhere, choose their town in Filters.';

const caregiversText = (count: number): string =>
  count < MOST_MISSES_COUNTED ? countText(count, 'caregiver') : `${count}+ caregivers`;

interface Props {
  query: FilterQuery;
  active: ActiveFilter[];
}

/** Says which filter to loosen, and how many caregivers that would find. */
export function NobodyFound({ query, active }: Props): ReactElement {
  const { navigate } = useStack();
  const misses = useNearMisses({ query });
  const near = useSearchChoices(({ filters }) => filters.near);
  return (
    <Loaded query={misses}>
      {({ items, unfiltered }) => {
        if (unfiltered === 0) {
          return (
            <Empty
              icon="people-outline"
              title={`No caregivers near ${near?.town ?? 'you'} yet`}
              message={`Post a job, and caregivers who join in the area will see it.${near ? '' : ELSEWHERE}`}
              action={{ label: 'Post a job', onPress: () => navigate('PostJob') }}
            />
          );
        }
        const singles = items.flatMap(({ filter, count }) =>
          active
            .filter(({ name }) => name === filter)
            .map(({ label, off }) => ({
              title: `Without “${label}”`,
              off,
              finds: caregiversText(count),
            }))
        );
        const all = {
          title: 'Without any filters',
          off: { ...NO_FILTERS, near },
          finds: caregiversText(unfiltered),
        };
        return (
          <Column gap={0}>
            <Empty
              icon="search-outline"
              title="Nobody matches all of that"
              message="Loosen your search to see who is nearby."
            />
            <RowGroup>
              {[...singles, ...(active.length > 1 ? [all] : [])].map(({ title, off, finds }) => (
                <ItemRow
                  key={title}
                  title={title}
                  subtitle={`Finds ${finds}`}
                  onPress={() => changeFilters(off)}
                />
              ))}
            </RowGroup>
          </Column>
        );
      }}
    </Loaded>
  );
}
