import type { Address } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, PickerBox, Sheet, type FieldOf } from '@/components';
import { AddressSheet } from './AddressSheet';
import { PlaceSearch } from './PlaceSearch';

interface Props<Values extends FieldValues> extends FieldOf<Values> {
  /** Asks for no street or pin: the field holds the town and position of any search result. */
  areaOnly?: boolean;
}

/** Holds an `Address`, or nothing until one is chosen. */
export function AddressField<Values extends FieldValues>({
  areaOnly,
  ...field
}: Props<Values>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const sheet = { title: field.label, onClose: (): void => setOpen(false) };
  return (
    <Field {...field}>
      {({ value, onChange }, invalid) => {
        const address = (value ?? undefined) as Address | undefined;
        const choose = (chosen: Partial<Address>): void => {
          onChange(chosen);
          setOpen(false);
        };
        return (
          <>
            <PickerBox
              label={field.label}
              icon="location-outline"
              value={[address?.street, address?.town].filter(Boolean).join(', ')}
              placeholder={areaOnly ? 'Find your area' : 'Find the address'}
              invalid={invalid}
              onPress={() => setOpen(true)}
            />
            {areaOnly ? (
              <Sheet {...sheet} visible={isOpen}>
                <PlaceSearch
                  near={address}
                  onChoose={({ town, lat, lng }) => choose({ town, lat, lng })}
                />
              </Sheet>
            ) : (
              isOpen && <AddressSheet {...sheet} address={address} onChoose={choose} />
            )}
          </>
        );
      }}
    </Field>
  );
}
