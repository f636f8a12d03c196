import type { Photo } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Column, confirm, Sheet, toast } from '@/components';
import { saveMyPhotos } from '@/services/api/endpoints/caregivers';

interface Props {
  id: string;
  photos: Photo[];
  onClose: () => void;
}

export function PhotoOptions({ id, photos, onClose }: Props): ReactElement {
  const index = photos.findIndex((photo) => photo.id === id);
  const moves = [
    { to: 0, label: 'Make it the cover', icon: 'star-outline', offered: index > 0 },
    { to: index - 1, label: 'Move earlier', icon: 'arrow-back', offered: index > 1 },
    {
      to: index + 1,
      label: 'Move later',
      icon: 'arrow-forward',
      offered: index < photos.length - 1,
    },
  ] as const;

  function save(arrange: (others: string[]) => string[]): void {
    onClose();
    saveMyPhotos((ids) => arrange(ids.filter((other) => other !== id))).catch(toast.error);
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: 'Remove this photo?',
      message: photos.length === 1 ? "Without a photo, families can't find you." : undefined,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isSure) save((others) => others);
  }

  return (
    <Sheet visible title={index === 0 ? 'Cover photo' : `Photo ${index + 1}`} onClose={onClose}>
      <Column gap={8}>
        {moves
          .filter(({ offered }) => offered)
          .map(({ to, label, icon }) => (
            <Button
              key={label}
              variant="secondary"
              icon={icon}
              label={label}
              onPress={() => save((others) => [...others.slice(0, to), id, ...others.slice(to)])}
            />
          ))}
        <Button variant="danger" icon="trash-outline" label="Remove photo" onPress={remove} />
      </Column>
    </Sheet>
  );
}
