import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { CaregiverCardReply } from '@tendnest/shared';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Column, IconButton, PagedList, Screen } from '@/components';
import { AdSlot } from '@/features/ads';
import { useStack } from '@/navigation';
import { useMoney, useNow } from '@/services';
import { useFamily } from '@/services/api/endpoints/family';
import { useCaregiverSearch } from '@/services/api/endpoints/matching';
import { CaregiverCard } from '../components/CaregiverCard';
import { NobodyFound } from '../components/NobodyFound';
import { SearchControls } from '../components/SearchControls';
import { activeFilters, filterQuery, NO_FILTERS, type ActiveFilter } from '../filters';
import { changeFilters, forgetPassedTime, useSearchChoices } from '../store';

const CARDS_PER_AD = 10;

const isBeforeAd = (index: number): boolean => (index + 1) % CARDS_PER_AD === 0;
const rowType = (_: unknown, index: number): string => (isBeforeAd(index) ? 'with ad' : 'card');

function renderRow({ item, index }: ListRenderItemInfo<CaregiverCardReply>): ReactElement {
  return (
    <Column>
      <CaregiverCard caregiver={item} fromSearch />
      {isBeforeAd(index) && <AdSlot place={Math.floor(index / CARDS_PER_AD)} />}
    </Column>
  );
}

function FilterChips({ active }: { active: ActiveFilter[] }): ReactElement {
  return (
    <View style={styles.chips}>
      {active.map(({ name, label, off }) => (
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

export function BrowseScreen(): ReactElement {
  const { navigate } = useStack();
  const { sort, filters } = useSearchChoices();
  const profile = useFamily().data?.profile;
  const query = { ...filterQuery(filters), sort };
  const caregivers = useCaregiverSearch({ query });
  const now = useNow();
  const active = activeFilters(filters, {
    rate: useMoney().rate,
    timeZone: profile?.timeZone,
    now,
  });
  useEffect(() => forgetPassedTime(now), [now]);

  return (
    <Screen
      title="Browse"
      subtitle={profile ? `Near ${profile.address.town}` : undefined}
      actions={
        <IconButton
          icon="heart-outline"
          label="Favourites"
          onPress={() => navigate('Favourites')}
        />
      }
      scroll={false}
    >
      <SearchControls filterCount={active.length} timeZone={profile?.timeZone} />
      <PagedList
        // Another search starts from its top.
        key={JSON.stringify(query)}
        query={caregivers}
        renderItem={renderRow}
        getItemType={rowType}
        header={active.length > 0 ? <FilterChips active={active} /> : undefined}
        empty={<NobodyFound active={active} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: -8, marginBottom: -4 },
});
