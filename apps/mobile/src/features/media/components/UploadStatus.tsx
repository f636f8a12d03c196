import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  Ornament,
  Picture,
  ProgressBar,
  Row,
  Text,
} from '@/components';
import { causeOf, RequestFailure } from '@/services';
import { corners } from '@/theme';
import type { Transfer } from '../hooks/useUploads';

const THUMBNAIL = 44;
const GLYPHS = { video: 'videocam-outline', document: 'document-text-outline' } as const;

function Thumbnail({ transfer: { file, error } }: { transfer: Transfer }): ReactElement {
  if (error) return <IconTile icon="alert-circle-outline" tone="error" size={THUMBNAIL} />;
  if (file.kind === 'photo') return <Picture url={file.uri} style={styles.thumbnail} />;
  return <IconTile icon={GLYPHS[file.kind]} size={THUMBNAIL} />;
}

/** The banner says that the phone is offline, and this card may outlast that. */
function failureText(error: unknown): string {
  const wasOffline = error instanceof RequestFailure && error.code === 'offline';
  return wasOffline ? 'Not uploaded. Connect and try again.' : causeOf(error);
}

function TransferCard({ transfer }: { transfer: Transfer }): ReactElement {
  const { file, progress, error, retry, cancel } = transfer;
  return (
    <Card tone={error ? 'error' : undefined} style={styles.card}>
      <Row gap={12} align="flex-start">
        <Ornament>
          <Thumbnail transfer={transfer} />
        </Ornament>
        <Column gap={4} grow>
          <Text variant="label" numberOfLines={1}>
            {file.name}
          </Text>
          {error ? (
            <Text variant="small" colour="error" role="alert" aria-live="assertive">
              {failureText(error)}
            </Text>
          ) : (
            <>
              <ProgressBar value={progress} label={`Uploading ${file.name}`} />
              <Text variant="caption">
                {progress < 1 ? `Uploading, ${Math.floor(progress * 100)}%` : 'Getting it ready'}
              </Text>
            </>
          )}
        </Column>
        <IconButton
          icon="close"
          colour="secondary"
          label={`${error ? 'Dismiss' : 'Cancel uploading'} ${file.name}`}
          onPress={cancel}
        />
      </Row>
      {retry && (
        <Button variant="secondary" compact icon="refresh" label="Try again" onPress={retry} />
      )}
    </Card>
  );
}

/** A card for each upload that is under way or has failed. */
export function UploadStatus({ transfers }: { transfers: Transfer[] }): ReactElement[] {
  return transfers.map((transfer) => <TransferCard key={transfer.key} transfer={transfer} />);
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: corners.control },
});
