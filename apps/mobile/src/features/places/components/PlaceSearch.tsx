import {
  PLACE_QUERY_LENGTH,
  snapPosition,
  withFallback,
  type Place,
  type Position,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Column,
  ItemRow,
  Loaded,
  Notice,
  RowGroup,
  Skeleton,
  TextBox,
  useSettled,
  type Glyph,
} from '@/components';
import { usePlaceSearch } from '@/services/api/endpoints/places';
import { PositionButton } from './PositionButton';

const ICONS: Record<Place['precision'], Glyph> = withFallback(
  {
    door: 'home-outline',
    street: 'trail-sign-outline',
    town: 'business-outline',
  },
  'location-outline'
);

interface Props {
  near: Position | undefined;
  onChoose: (place: Place) => void;
}

export function PlaceSearch({ near, onChoose }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const q = useSettled(text.trim());
  const isSearching = q.length >= PLACE_QUERY_LENGTH.min;
  // Addresses of requests end up in proxy logs, so only the rough position goes in.
  const found = usePlaceSearch(
    { query: { q, ...(near && snapPosition(near)) } },
    { enabled: isSearching }
  );
  return (
    // A steady height keeps the box still while results come and go.
    <Column style={{ minHeight: height * 0.75 }}>
      <TextBox
        label="Search for an address or town"
        placeholder="Address or town"
        icon="search-outline"
        autoFocus
        autoCorrect={false}
        maxLength={PLACE_QUERY_LENGTH.max}
        value={text}
        onChangeText={setText}
      />
      {isSearching && (
        <Loaded query={found} placeholder={<Skeleton cards={1} />}>
          {({ items }) =>
            items.length === 0 ? (
              <Notice title="Which town is it in?">
                Add the town or postcode after a comma. If your village isn't listed, search for the
                nearest town.
              </Notice>
            ) : (
              <RowGroup>
                {items.map((place) => {
                  // A street typed before a town is kept for the next step, but it was not found.
                  const found =
                    place.precision === 'town'
                      ? place.label.slice(place.street.length)
                      : place.label;
                  const [title = '', ...area] = found.split(', ').filter(Boolean);
                  return (
                    <ItemRow
                      key={place.label}
                      icon={ICONS[place.precision]}
                      title={title}
                      subtitle={area.join(', ')}
                      onPress={() => onChoose(place)}
                    />
                  );
                })}
              </RowGroup>
            )
          }
        </Loaded>
      )}
      <PositionButton onFound={onChoose} />
    </Column>
  );
}
