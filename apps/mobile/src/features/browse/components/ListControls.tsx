import type { SearchSort } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, ChipMenu, type Choice } from '@/components';
import { NO_FILTERS, type ActiveFilter } from '../filters';
import { changeFilters, chooseSort, useSearchChoices } from '../store';

const SORTS: (Choice<SearchSort> & { description: string })[] = [
  {
    value: 'best',
    label: 'Best match',
    icon: 'sparkles-outline',
    description:
      'Your needs, preferences and budget, with distance, checks and rating. Nobody can pay to rank higher.',
  },
  {
    value: 'distance',
    label: 'Nearest',
    icon: 'location-outline',
    description: 'From the place that you search.',
  },
  {
    value: 'rating',
    label: 'Top rated',
    icon: 'star-outline',
    description: 'Many happy families count for more than one perfect review.',
  },
  { value: 'rate', label: 'Lowest rate', icon: 'pricetag-outline', description: 'By the hour.' },
];

interface Props {
  active: ActiveFilter[];
  /** The filters that have a control of their own above the list. */
  shownAbove: string[];
}

/** Scrolls with the list: its order, and the filters that were set in the sheet. */
export function ListControls({ active, shownAbove }: Props): ReactElement {
  const sort = useSearchChoices((choices) => choices.sort);
  return (
    <View style={styles.chips}>
      <ChipMenu
        label="Sort by"
        icon="swap-vertical"
        options={SORTS}
        value={sort}
        onChange={chooseSort}
      />
      {active
        .filter(({ name }) => !shownAbove.includes(name))
        .map(({ name, label, off }) => (
          <Chip key={name} label={label} removable onPress={() => changeFilters(off)} />
        ))}
      {active.length > 1 && (
        <Button
          variant="quiet"
          compact
          label="Clear all"
          onPress={() => changeFilters(NO_FILTERS)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: -4, marginBottom: -8 },
});
