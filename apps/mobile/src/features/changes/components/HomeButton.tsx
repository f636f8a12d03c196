import type { SessionChangeRequest } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button, Row, type SchemaForm } from '@/components';
import { isSamePlace } from '@/features/places';
import { useFamily } from '@/services/api/endpoints/family';

/** Spares a family that has moved the typing and pinning of its new home. */
export function HomeButton({
  form,
}: {
  form: SchemaForm<SessionChangeRequest>;
}): ReactElement | null {
  const { value, onChange } = useController({ control: form.control, name: 'address' }).field;
  const home = useFamily().data?.profile?.address;
  if (!home || (value && isSamePlace(value, home))) return null;
  return (
    <Row>
      <Button
        variant="quiet"
        compact
        icon="home-outline"
        label={`Use your home, ${home.street}`}
        onPress={() => onChange(home)}
      />
    </Row>
  );
}
