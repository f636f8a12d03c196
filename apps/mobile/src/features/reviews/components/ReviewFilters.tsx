import {
  careTypeNames,
  countText,
  numberText,
  type Reputation,
  type reviewRoutes,
  type RouteRequest,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, RadioCards, Row, Sheet, type Choice } from '@/components';

export type ReviewFilter = RouteRequest<typeof reviewRoutes.list>['query'];

interface MenuProps<Value> {
  title: string;
  /** What choosing nothing is called. */
  unset: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function Menu<Value>({ title, unset, options, value, onChange }: MenuProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? unset}
        icon="chevron-down"
        selected={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <RadioCards<Value | undefined>
          label={title}
          options={[{ value: undefined, label: unset }, ...options]}
          value={value}
          onChange={(choice) => {
            setOpen(false);
            onChange(choice);
          }}
        />
      </Sheet>
    </>
  );
}

const ORDERS = [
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
    <Row wrap style={styles.chips}>
      <Menu
        title="Sort by"
        unset="Newest"
        options={ORDERS}
        value={filter.sort}
        onChange={(sort) => onChange({ ...filter, sort })}
      />
      <Menu
        title="Stars"
        unset="All stars"
        options={ratings.reverse()}
        value={filter.stars}
        onChange={(stars) => onChange({ ...filter, stars })}
      />
      {(careTypes.length > 1 || filter.careType) && (
        <Menu
          title="Type of care"
          unset="All care"
          options={careTypes.map((value) => ({ value, label: careTypeNames[value] }))}
          value={filter.careType}
          onChange={(careType) => onChange({ ...filter, careType })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
