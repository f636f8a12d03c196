import { addressSchema, type Address, type Place, type Position } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Field,
  Labelled,
  PickerBox,
  Sheet,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '@/components';
import { canShowMap, PlaceMap } from './PlaceMap';
import { PlaceSearch } from './PlaceSearch';
import { PositionButton } from './PositionButton';

/** The form refuses this, with its request to place the pin. */
const NO_PIN = { lat: NaN, lng: NaN };

interface Props {
  title: string;
  address: Address | undefined;
  onChoose: (address: Address) => void;
  onClose: () => void;
}

function pinHint(isPlaced: boolean): string {
  if (isPlaced) return 'The pin is placed. Caregivers check in when they are close to it.';
  return canShowMap()
    ? 'Zoom in and tap the door, or use your position if you are there now.'
    : 'Use your position while you are at this address.';
}

/** First a search, then the street line and the pin. */
export function AddressSheet({ title, address, onChoose, onClose }: Props): ReactElement {
  const [shown, setShown] = useState<(Position & Pick<Place, 'precision'>) | undefined>(
    address && { ...address, precision: 'door' }
  );
  const form = useSchemaForm(addressSchema, {
    defaultValues: address ?? { street: '', town: '', ...NO_PIN },
    onSubmit: onChoose,
    askBeforeLeaving: false,
  });
  const [town, lat, lng] = useWatch({ control: form.control, name: ['town', 'lat', 'lng'] });
  const pin = Number.isNaN(lat) ? null : { lat, lng };

  function change(parts: Partial<Address>): void {
    form.reset({ ...form.getValues(), ...parts }, { keepDefaultValues: true });
  }

  function show(place: Place): void {
    const { label, precision, ...found } = place;
    const street = found.street || form.getValues('street');
    change({ ...found, street, ...(precision !== 'door' && NO_PIN) });
    setShown(place);
  }

  return (
    <Sheet
      visible
      title={title}
      form={form}
      onClose={onClose}
      footer={shown && <SubmitButton form={form} label="Use this address" />}
    >
      {shown ? (
        <>
          <Labelled label="Town">
            <PickerBox
              label="Town"
              icon="search-outline"
              value={town}
              placeholder="Search"
              onPress={() => setShown(undefined)}
            />
          </Labelled>
          <TextField
            form={form}
            name="street"
            label="Street and number"
            placeholder="With the flat or floor, if any"
            autoComplete="street-address"
            autoCapitalize="words"
          />
          <Field form={form} name="lat" label="Pin the door" hint={pinHint(pin !== null)}>
            {() => (
              <PlaceMap
                position={shown}
                label={town}
                scale={shown.precision === 'town' ? 'town' : 'street'}
                pin={pin}
                onPin={change}
              />
            )}
          </Field>
          <PositionButton onFound={show} />
        </>
      ) : (
        <PlaceSearch near={address} onChoose={show} />
      )}
    </Sheet>
  );
}
