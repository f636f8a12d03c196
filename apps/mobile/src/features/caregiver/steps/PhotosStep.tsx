import { PROFILE_PHOTO_LIMIT, SIZE_LIMIT_MB } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Fact, Notice, Row, toast } from '@/components';
import { pickPhotos, UploadStatus, useUploads } from '@/features/media';
import { saveMyPhotos } from '@/services/api/endpoints/caregivers';
import { PhotoGrid } from '../components/PhotoGrid';
import { PhotoOptions } from '../components/PhotoOptions';
import { CollectionStep, type StepProps } from './StepFrame';

/** What the cover has to do with the identity badge, for someone who has earned it. */
function CoverNotice({ profile: { identity, claims } }: StepProps): ReactElement | null {
  const comparison = claims.find(({ kind }) => kind === 'cover_photo');
  if (comparison) {
    return (
      <Notice tone="warning" title="Your identity badge is hidden">
        {comparison.rejectionReason ??
          'It returns once we have compared your new cover with the photo that we approved.'}
      </Notice>
    );
  }
  return identity ? (
    <Notice title="Your cover is part of your identity check">
      If you change it, your badge is hidden until we have compared the new one.
    </Notice>
  ) : null;
}

export function PhotosStep(step: StepProps): ReactElement {
  const { photos } = step.profile;
  const [chosenId, setChosenId] = useState<string>();
  const { transfers, isBusy, start } = useUploads('profile_photo', ({ id }) =>
    saveMyPhotos((ids) => [...ids.filter((other) => other !== id), id])
  );
  const room = PROFILE_PHOTO_LIMIT - photos.length - transfers.filter(({ error }) => !error).length;
  const look = { variant: 'secondary', compact: true, grow: true } as const;

  async function addFrom(source: 'camera' | 'library'): Promise<void> {
    if (room > 0) start(await pickPhotos(source, room));
    else toast.info(`A profile holds ${PROFILE_PHOTO_LIMIT} photos. Remove one to add another.`);
  }

  return (
    <CollectionStep {...step} isBusy={isBusy}>
      <CoverNotice {...step} />
      <Row wrap>
        <Button
          {...look}
          icon="camera-outline"
          label="Take a photo"
          onPress={() => addFrom('camera')}
        />
        <Button
          {...look}
          icon="images-outline"
          label="Choose photos"
          onPress={() => addFrom('library')}
        />
      </Row>
      <UploadStatus transfers={transfers} />
      <PhotoGrid
        photos={photos}
        onChoose={({ id }) => setChosenId(id)}
        onAdd={() => addFrom('library')}
      />
      {photos.length > 0 && (
        <Fact icon="swap-horizontal-outline">Tap a photo to move or remove it.</Fact>
      )}
      <Fact icon="lock-closed-outline">
        Up to {SIZE_LIMIT_MB.photo} MB each. We remove the location that a camera stores in a photo.
      </Fact>
      {chosenId && (
        <PhotoOptions id={chosenId} photos={photos} onClose={() => setChosenId(undefined)} />
      )}
    </CollectionStep>
  );
}
