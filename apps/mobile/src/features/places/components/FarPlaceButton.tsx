import type { Address } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button, Row, type FieldOf } from '@/components';
import { useRegulars } from '@/services/api/endpoints/bookingRequests';
import { areFarApart } from '../samePlace';

/** Spares someone who arranges care from afar the typing and pinning of an address used before. */
export function FarPlaceButton<Values extends FieldValues>({
  form,
  name,
}: Pick<FieldOf<Values>, 'form' | 'name'>): ReactElement | null {
  const { value, onChange } = useController({ control: form.control, name }).field;
  const chosen = value as Address | undefined;
  const far = useRegulars
    .known()
    ?.items.flatMap(({ lastTime }) => lastTime?.address ?? [])
    .find((address) => chosen && areFarApart(address, chosen));
  if (!far) return null;
  return (
    <Row>
      <Button
        variant="quiet"
        compact
        icon="location-outline"
        label={`Use ${far.street}, ${far.town}`}
        onPress={() => onChange(far)}
      />
    </Row>
  );
}
