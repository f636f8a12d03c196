import { countText, relativeTimeText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  useConnection,
  useHasConnection,
  useHasFailedRefresh,
  useLastUpdated,
  useNow,
} from '@/services';
import { corners, GUTTER, themed } from '@/theme';
import { useTellsOutage } from '../data/useTellsOutage';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/Layout';
import { Text } from '../display/Text';

function Banner({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  const unsent = useConnection((connection) => connection.unsent);
  const updatedAt = useLastUpdated();
  const now = useNow();
  return (
    <Row accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} colour="warning" />
      <Column gap={0} style={styles.words}>
        <Text variant="label" colour="warning">
          {title}
          {unsent > 0 && ` · ${countText(unsent, 'message')} waiting`}
        </Text>
        {updatedAt !== undefined && (
          <Text variant="caption" colour="warning">
            Last updated {relativeTimeText(new Date(updatedAt), now)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function ConnectionBanner(): ReactElement | null {
  const isOnline = useHasConnection();
  const hasOutage = useHasFailedRefresh() || !isOnline;
  if (!useTellsOutage(isOnline ? 'refresh' : 'banner', hasOutage)) return null;
  return <Banner title={isOnline ? "Couldn't refresh" : 'No connection'} />;
}

const useStyles = themed((colours) => ({
  words: { flexShrink: 1 },
  banner: {
    alignSelf: 'center',
    marginHorizontal: GUTTER,
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: corners.sheet,
    backgroundColor: colours.warningTint,
    boxShadow: `0 2px 8px ${colours.shadow}`,
  },
}));
