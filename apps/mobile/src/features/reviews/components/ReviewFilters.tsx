import {
  careTypeNames,
  countText,
  numberText,
  type Reputation,
  type reviewRoutes,
  type RouteRequest,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ChipMenu, Row } from '@/components';

export type ReviewFilter = RouteRequest<typeof reviewRoutes.list>['query'];

const ORDERS = [
  { value: undefined, label: 'Newest' },
  { value: 'oldest', label: 'Oldest' },
  { value: 'highest', label: 'Most stars' },
  { value: 'lowest', label: 'Fewest stars' },
] as const;

interface Props {
  reputation: Reputation;
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

export function ReviewFilters({ reputation, filter, onChange }: Props): ReactElement {
  const { starCounts, careTypes } = reputation;
  const ratings = starCounts.map((count, index) => ({
    value: index + 1,
    label: `${countText(index + 1, 'star')} (${numberText(count)})`,
  }));
  return (
    <Row wrap rowGap={0}>
      <ChipMenu
        label="Sort by"
        icon="swap-vertical"
        options={ORDERS}
        value={filter.sort}
        onChange={(sort) => onChange({ ...filter, sort })}
      />
      <ChipMenu
        label="Stars"
        options={[{ value: undefined, label: 'All stars' }, ...ratings.reverse()]}
        value={filter.stars}
        onChange={(stars) => onChange({ ...filter, stars })}
      />
      {(careTypes.length > 1 || filter.careType) && (
        <ChipMenu
          label="Type of care"
          options={[
            { value: undefined, label: 'All care' },
            ...careTypes.map((value) => ({ value, label: careTypeNames[value] })),
          ]}
          value={filter.careType}
          onChange={(careType) => onChange({ ...filter, careType })}
        />
      )}
    </Row>
  );
}
