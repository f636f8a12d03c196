import type { Address } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { RadioCards } from '@/components';
import { isSamePlace } from '@/features/places';
import type { LikelyPlaces } from '../requestDraft';

export const WHERE = 'Where is the care?';

const PLACES = [
  { value: 'home', label: 'At home' },
  { value: 'last', label: 'Same as last time' },
] as const;

interface Props {
  places: LikelyPlaces;
  address: Address | undefined;
  onChange: (address: Address) => void;
}

export function PlaceChoice({ places, address, onChange }: Props): ReactElement {
  return (
    <RadioCards
      label={WHERE}
      options={PLACES.map((option) => {
        const { street, town } = places[option.value];
        return { ...option, description: `${street}, ${town}` };
      })}
      value={PLACES.find(({ value }) => address && isSamePlace(places[value], address))?.value}
      onChange={(value) => onChange(places[value])}
    />
  );
}
