import { countText, MOST_MISSES_COUNTED } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Column, Empty, ItemRow, Loaded, RowGroup } from '@/components';
import { useStack } from '@/navigation';
import { useNearMisses } from '@/services/api/endpoints/matching';
import { filterQuery, NO_FILTERS, type ActiveFilter } from '../filters';
import { changeFilters, useSearchChoices } from '../store';

/** Says which filter to loosen, and how many caregivers that would find. */
export function NobodyFound({ active }: { active: ActiveFilter[] }): ReactElement {
  const { navigate } = useStack();
  const misses = useNearMisses({ query: filterQuery(useSearchChoices().filters) });
  return (
    <Loaded query={misses}>
      {({ items, unfiltered }) => {
        if (unfiltered === 0) {
          return (
            <Empty
              icon="people-outline"
              title="No caregivers near you yet"
              message="Post a job, and caregivers who join in your area will see it."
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
              finds: countText(count, 'caregiver'),
            }))
        );
        const orMore = unfiltered === MOST_MISSES_COUNTED ? ' or more' : '';
        const all = {
          title: 'Without any filters',
          off: NO_FILTERS,
          finds: countText(unfiltered, 'caregiver') + orMore,
        };
        return (
          <Column gap={0}>
            <Empty
              icon="search-outline"
              title="Nobody matches all of that"
              message="Loosen your search to see who is near you."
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
