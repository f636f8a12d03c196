import {
  addressSchema,
  isSameDoor,
  type Address,
  type Place,
  type Position,
} from '@tendnest/shared';
import { useEffect, useState, type ReactElement } from 'react';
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

/** The form refuses the latitude alone, so that it asks for the pin once. */
const NO_PIN = { lat: NaN, lng: 0 };

interface Props {
  title: string;
  address: Address | undefined;
  onChoose: (address: Address) => void;
  onClose: () => void;
}

function pinHint(isPlaced: boolean, wasLifted: boolean): string {
  if (isPlaced) return 'The pin is placed. Caregivers check in when they are close to it.';
  const how = canShowMap()
    ? 'Zoom in and tap the door, or use your current location if you are there now.'
    : 'Use your current location while you are at this address.';
  return wasLifted ? `The street has changed, so it needs a new pin. ${how}` : how;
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
  // The last pin, with the street line for which it was placed, if one had been typed by then.
  const [placed, setPlaced] = useState<Omit<Address, 'town'> | undefined>(address);
  const [street, town] = useWatch({ control: form.control, name: ['street', 'town'] });
  const pin = placed && (!placed.street || isSameDoor(placed.street, street)) ? placed : null;
  const { lat, lng } = pin ?? NO_PIN;
  const { setValue, clearErrors } = form;
  useEffect(() => {
    setValue('lat', lat, { shouldDirty: !Number.isNaN(lat) });
    setValue('lng', lng);
    clearErrors(['lat', 'lng']);
  }, [lat, lng, setValue, clearErrors]);

  function show(place: Place): void {
    const found = { street: place.street || form.getValues('street'), town: place.town };
    form.reset({ ...form.getValues(), ...found }, { keepDefaultValues: true });
    setPlaced(place.precision === 'door' ? { ...place, ...found } : undefined);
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
          <Field
            form={form}
            name="lat"
            label="Pin the door"
            hint={pinHint(pin !== null, placed !== undefined)}
          >
            {() => (
              <PlaceMap
                position={shown}
                label={town}
                scale={shown.precision === 'town' ? 'town' : 'street'}
                pin={pin}
                onPin={(position) => setPlaced({ ...position, street })}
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
