import type { SearchSort } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { careTypeChoices, Chip, ChipMenu, type Choice } from '@/components';
import { GUTTER } from '@/theme';
import { changeFilters, chooseSort, useSearchChoices } from '../store';
import { FilterSheet } from './FilterSheet';

const SORTS: (Choice<SearchSort> & { description: string })[] = [
  {
    value: 'best',
    label: 'Best match',
    icon: 'sparkles-outline',
    description:
      'Your needs, preferences and budget, with distance, checks and rating. Nobody can pay to rank higher.',
  },
  { value: 'distance', label: 'Nearest', icon: 'location-outline', description: 'From your home.' },
  {
    value: 'rating',
    label: 'Top rated',
    icon: 'star-outline',
    description: 'Many happy families count for more than one perfect review.',
  },
  { value: 'rate', label: 'Lowest rate', icon: 'pricetag-outline', description: 'By the hour.' },
];

interface Props {
  filterCount: number;
  timeZone: string | undefined;
}

/** Stays above the list: the filters, the order, and shortcuts to the most used. */
export function SearchControls({ filterCount, timeZone }: Props): ReactElement {
  const { sort, filters } = useSearchChoices();
  const [isFiltering, setFiltering] = useState(false);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="options-outline"
          label={filterCount > 0 ? `Filters (${filterCount})` : 'Filters'}
          selected={filterCount > 0}
          onPress={() => setFiltering(true)}
        />
        <ChipMenu
          label="Sort by"
          icon="swap-vertical"
          options={SORTS}
          value={sort}
          onChange={chooseSort}
        />
        {!filters.verifiedOnly && (
          <Chip
            icon="shield-checkmark-outline"
            label="Verified"
            onPress={() => changeFilters({ verifiedOnly: true })}
          />
        )}
        {!filters.careType &&
          careTypeChoices.map(({ value, label, icon }) => (
            <Chip
              key={value}
              icon={icon}
              label={label}
              onPress={() => changeFilters({ careType: value })}
            />
          ))}
      </ScrollView>
      {isFiltering && <FilterSheet timeZone={timeZone} onClose={() => setFiltering(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 2 },
});
