import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { CaregiverCardReply } from '@tendnest/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { Column, IconButton, PagedList, Screen, useSettled } from '@/components';
import { AdSlot } from '@/features/ads';
import { useTimeZoneAt } from '@/features/places';
import { useLink } from '@/navigation';
import { useDistanceUnit, useMoney, useNow } from '@/services';
import { useFamily } from '@/services/api/endpoints/family';
import { useCaregiverSearch } from '@/services/api/endpoints/matching';
import { CaregiverCard } from '../components/CaregiverCard';
import { FilterSheet } from '../components/FilterSheet';
import { ListControls } from '../components/ListControls';
import { NobodyFound } from '../components/NobodyFound';
import { SearchControls } from '../components/SearchControls';
import { activeFilters, filterQuery } from '../filters';
import { offeredProofs } from '../offeredProofs';
import { changeFilters, leavePassedTime, useSearchChoices } from '../store';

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

export function BrowseScreen(): ReactElement {
  const { sort, filters } = useSearchChoices();
  const { profile, suitedProofs } = useFamily().data ?? {};
  const [isFiltering, setFiltering] = useState(false);
  const asked = filterQuery({ ...filters, q: useSettled(filters.q ?? '') });
  const query = { ...asked, sort };
  const caregivers = useCaregiverSearch({ query });
  const now = useNow();
  const zoneElsewhere = useTimeZoneAt(filters.near ?? undefined);
  const timeZone = filters.near ? zoneElsewhere : profile?.timeZone;
  const town = (filters.near ?? profile?.address)?.town;
  const unit = useDistanceUnit();
  const active = activeFilters(filters, { rate: useMoney().rate, timeZone, now, unit });
  const offered = offeredProofs(filters.careType, suitedProofs);
  useEffect(() => leavePassedTime(now, timeZone), [now, timeZone]);

  return (
    <Screen
      title="Browse"
      subtitle={town && `Near ${town}`}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label="Search by name or words"
            onPress={() => changeFilters({ q: filters.q ?? '' })}
          />
          <IconButton
            icon="options-outline"
            label={active.length > 0 ? `Filters (${active.length})` : 'Filters'}
            count={active.length}
            onPress={() => setFiltering(true)}
          />
          <IconButton icon="heart-outline" label="Favourites" onPress={useLink('Favourites')} />
        </>
      }
      scroll={false}
    >
      <SearchControls offered={offered} />
      <PagedList
        // Another search starts from its top.
        key={JSON.stringify(query)}
        query={caregivers}
        renderItem={renderRow}
        getItemType={rowType}
        header={<ListControls active={active} shownAbove={['q', 'careType', ...offered]} />}
        empty={<NobodyFound query={asked} active={active} />}
      />
      {isFiltering && (
        <FilterSheet homeZone={profile?.timeZone} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}
