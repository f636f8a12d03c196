import { memo, type ReactElement } from 'react';
import { Button, Column, Picture, Row, Text } from '@/components';
import { useHasConnection } from '@/services';
import { sendAgain } from '../services/delivery';
import { uriOf } from '../services/keptPhotos';
import { dropUnsent, type Unsent } from '../store';
import { Bubble } from './Bubble';

export const UnsentMessage = memo(function UnsentMessage({
  unsent,
}: {
  unsent: Unsent;
}): ReactElement {
  const { localId, text, photo, problem } = unsent;
  const progress = useHasConnection() ? 'Sending' : 'Queued';
  return (
    <Column gap={0}>
      <Bubble
        side="waiting"
        text={text}
        picture={
          photo && <Picture url={uriOf(photo)} label="Photo" isPrivate style={{ aspectRatio: 1 }} />
        }
        footnote={problem ? 'Not sent' : progress}
        icon={problem ? 'alert-circle-outline' : 'time-outline'}
      />
      {problem ? (
        <>
          <Text variant="small" colour="error" align="right" role="alert">
            {problem}
          </Text>
          <Row gap={16} justify="flex-end" wrap>
            <Button variant="quiet" compact label="Delete" onPress={() => dropUnsent(localId)} />
            <Button variant="quiet" compact label="Try again" onPress={() => sendAgain(localId)} />
          </Row>
        </>
      ) : null}
    </Column>
  );
});
