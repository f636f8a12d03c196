import { SIZE_LIMIT_MB, VIDEO_LIMIT_SECONDS } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, confirm, Fact, ItemRow, Row, RowGroup } from '@/components';
import { pickVideo, RECORDING, UploadStatus, useUploads, VideoPlayer } from '@/features/media';
import { saveMyProfile } from '@/services/api/endpoints/caregivers';
import { useSaveAction } from '../hooks/useSaveAction';
import { CollectionStep, type StepProps } from './StepFrame';

async function removeVideo(): Promise<void> {
  const question = { title: 'Remove your video?', confirmLabel: 'Remove', destructive: true };
  if (await confirm(question)) await saveMyProfile({ videoId: null });
}

export function VideoStep(step: StepProps): ReactElement {
  const { video, photos } = step.profile;
  const { transfers, isBusy, start } = useUploads('intro_video', ({ id }) =>
    saveMyProfile({ videoId: id })
  );
  const removal = useSaveAction(removeVideo);
  const look = { variant: 'secondary', compact: true, grow: true, disabled: isBusy } as const;
  return (
    <CollectionStep {...step} isBusy={isBusy}>
      <Row wrap>
        <Button
          {...look}
          icon="videocam-outline"
          label={video ? 'Record again' : 'Record a video'}
          onPress={async () => start(await pickVideo('camera'))}
        />
        <Button
          {...look}
          icon="film-outline"
          label={video ? 'Choose another' : 'Choose a video'}
          onPress={async () => start(await pickVideo('library'))}
        />
      </Row>
      <UploadStatus transfers={transfers} />
      {video ? (
        <>
          <VideoPlayer key={video.id} video={video} coverUrl={photos[0]?.url} />
          <Button {...removal} variant="danger" compact icon="trash-outline" label="Remove video" />
        </>
      ) : (
        <RowGroup>
          <ItemRow
            icon="hand-left-outline"
            title="Say hello"
            subtitle="Your first name, and the care you offer."
          />
          <ItemRow
            icon="sparkles-outline"
            title="Tell one short story"
            subtitle="A day at work that you were proud of."
          />
          <ItemRow
            icon="sunny-outline"
            title="Face a window"
            subtitle="Good light and a quiet room are all you need."
          />
        </RowGroup>
      )}
      <Fact icon="timer-outline">
        A recording made here stops after {RECORDING.durationLimit} seconds.
      </Fact>
      <Fact icon="lock-closed-outline">
        One that you choose can be up to {VIDEO_LIMIT_SECONDS} seconds and {SIZE_LIMIT_MB.video} MB.
        We remove the location that a camera stores in a video.
      </Fact>
    </CollectionStep>
  );
}
