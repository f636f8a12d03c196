import { askedRate, type CareType, type Regular } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Section, Skeleton } from '@/components';
import { BookSheet, useLeadsToBooking } from '@/features/requests';
import { openTab, useLeadsTo, useStack, type Destination } from '@/navigation';
import { useMoney } from '@/services';
import { useRegulars } from '@/services/api/endpoints/bookingRequests';
import { useFamily } from '@/services/api/endpoints/family';
import { useCaregiverSearch } from '@/services/api/endpoints/matching';
import { Faces } from './Faces';

const MATCHES_SHOWN = 8;

function Regulars({ caregivers }: { caregivers: Regular[] }): ReactElement {
  const [chosen, setChosen] = useState<Regular>();
  useLeadsToBooking(caregivers.map(({ id }) => id));
  return (
    <Section title="Your caregivers">
      <Faces
        caregivers={caregivers}
        captionOf={({ lastTime }) => (lastTime ? 'Rebook' : 'Book')}
        onPress={setChosen}
      />
      {chosen && (
        <BookSheet caregiverId={chosen.id} known={chosen} onClose={() => setChosen(undefined)} />
      )}
    </Section>
  );
}

/** Those whom the family knows, or until it knows anyone, its best matches. */
export function HomeCaregivers(): ReactElement | null {
  const { navigate } = useStack();
  const { rate } = useMoney();
  const regulars = useRegulars();
  const known = regulars.data?.items ?? [];
  const matches = useCaregiverSearch({ query: { sort: 'best' } }, { enabled: known.length === 0 });
  // The phone has this saved, or is about to fetch it ahead.
  const needed = useFamily(undefined, { enabled: false }).data?.profile?.careTypes;
  const isNeeded = (type: CareType): boolean => !needed?.length || needed.includes(type);
  const best = ((known.length === 0 && matches.data?.items) || [])
    .map((match) => ({ ...match, careTypes: match.careTypes.filter(isNeeded) }))
    .filter(({ careTypes }) => careTypes.length > 0)
    .slice(0, MATCHES_SHOWN);
  useLeadsTo(...best.map(({ id }): Destination => ['CaregiverProfile', { caregiverId: id }]));
  if (known.length > 0) return <Regulars caregivers={known} />;
  if (regulars.isLoading || (!matches.data && matches.isFetching)) return <Skeleton cards={1} />;
  if (best.length === 0) return null;
  return (
    <Section
      title="Best matches nearby"
      action={{ label: 'See all', onPress: () => openTab('Browse') }}
    >
      <Faces
        caregivers={best}
        captionOf={(caregiver) => {
          const { amount, isLowest } = askedRate(caregiver);
          return `${isLowest ? 'From ' : ''}${rate(amount)}`;
        }}
        onPress={({ id }) => navigate('CaregiverProfile', { caregiverId: id })}
      />
    </Section>
  );
}
