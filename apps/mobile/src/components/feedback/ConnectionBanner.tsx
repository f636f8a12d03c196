import { countText } from '@tendnest/shared';
import { use, type ReactElement } from 'react';
import { OnScreenContext, useConnection } from '@/services';
import { corners, GUTTER, themed } from '@/theme';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Layout';
import { Text } from '../display/Text';

export function ConnectionBanner(): ReactElement | null {
  const styles = useStyles();
  const { isOnline, unsent } = useConnection();
  if (isOnline || !use(OnScreenContext)) return null;
  return (
    <Row accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} colour="warning" />
      <Text variant="label" colour="warning">
        No connection{unsent > 0 && ` · ${countText(unsent, 'message')} waiting`}
      </Text>
    </Row>
  );
}

const useStyles = themed((colours) => ({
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
