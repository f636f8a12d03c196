import type { Place } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Notice, toast } from '@/components';
import { openPhoneSettings, readPosition } from '@/services';
import { useLocality } from '@/services/api/endpoints/places';

const GOOD_ENOUGH_FOR_A_DOOR_M = 100;

const OBSTACLES = {
  denied: "Tendnest isn't allowed to use your location.",
  approximate:
    'Tendnest has only your approximate location. Allow precise location to use it here.',
  unavailable: "Your phone couldn't tell where you are. Check that location is on, and try again.",
};

export function PositionButton({ onFound }: { onFound: (place: Place) => void }): ReactElement {
  const [isBusy, setBusy] = useState(false);
  const [obstacle, setObstacle] = useState<keyof typeof OBSTACLES>();

  async function find(): Promise<void> {
    setBusy(true);
    setObstacle(undefined);
    const reading = await readPosition();
    if (reading.outcome !== 'found') return setObstacle(reading.outcome);
    const { lat, lng, accuracyM } = reading.fix;
    const position = { lat, lng };
    const { town } = await useLocality.ask({ body: position });
    const precision = accuracyM <= GOOD_ENOUGH_FOR_A_DOOR_M ? 'door' : 'street';
    onFound({ ...position, precision, town, street: '', label: town });
  }

  return (
    <>
      <Button
        variant="secondary"
        compact
        icon="locate-outline"
        label="Use my current location"
        busy={isBusy}
        onPress={() =>
          find()
            .catch(toast.error)
            .finally(() => setBusy(false))
        }
      />
      {obstacle && (
        <Notice
          tone="warning"
          action={
            obstacle === 'unavailable'
              ? undefined
              : { label: 'Open settings', onPress: openPhoneSettings }
          }
        >
          {OBSTACLES[obstacle]}
        </Notice>
      )}
    </>
  );
}
