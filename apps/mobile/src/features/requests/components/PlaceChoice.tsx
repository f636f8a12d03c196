import { firstNameOf, type Address, type Regular } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { RadioCards } from '@/components';
import { isSamePlace } from '@/features/places';
import type { LikelyPlaces } from '../requestPlaces';

export const WHERE = 'Where is the care?';

const PLACES = ['home', 'other'] as const;

interface Props {
  places: LikelyPlaces;
  caregiver: Regular;
  address: Address | undefined;
  onChange: (address: Address) => void;
}

export function PlaceChoice({ places, caregiver, address, onChange }: Props): ReactElement {
  const labels = {
    home: 'At home',
    other: caregiver.lastTime ? 'Same as last time' : `Nearer to ${firstNameOf(caregiver)}`,
  };
  return (
    <RadioCards
      label={WHERE}
      options={PLACES.map((value) => {
        const { street, town } = places[value];
        return { value, label: labels[value], description: `${street}, ${town}` };
      })}
      value={PLACES.find((value) => address && isSamePlace(places[value], address))}
      onChange={(value) => onChange(places[value])}
    />
  );
}
