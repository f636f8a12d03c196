import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, Tappable, Text, type Glyph } from '@/components';
import { corners, themed } from '@/theme';

interface Props {
  side: 'mine' | 'waiting' | 'theirs';
  text: string;
  picture?: ReactNode;
  /** The time, or how sending stands. */
  footnote: string;
  icon?: Glyph;
  onPress?: () => unknown;
  /** What pressing does, for a screen reader. */
  hint?: string;
}

export function Bubble({
  side,
  text,
  picture,
  footnote,
  icon,
  onPress,
  hint,
}: Props): ReactElement {
  const styles = useStyles();
  const look = [styles.bubble, styles[side], picture ? styles.withPicture : null];
  const quiet = side === 'mine' ? 'onHeroSoft' : 'secondary';
  const content = (
    <>
      {picture ? <View style={styles.picture}>{picture}</View> : null}
      {text ? (
        <Text colour={side === 'mine' ? 'onHero' : 'text'} selectable={!onPress}>
          {text}
        </Text>
      ) : null}
      <Row gap={4} justify="flex-end">
        <Text variant="caption" colour={quiet}>
          {footnote}
        </Text>
        {icon && <Icon name={icon} size={14} colour={quiet} />}
      </Row>
    </>
  );
  return onPress ? (
    <Tappable style={look} accessibilityHint={hint} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View style={look} accessible>
      {content}
    </View>
  );
}

const useStyles = themed((colours) => ({
  bubble: {
    maxWidth: '84%',
    gap: 2,
    marginVertical: 3,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 6,
    borderRadius: corners.card,
    borderWidth: 1,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    borderColor: colours.heroTo,
    backgroundColor: colours.heroTo,
  },
  waiting: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    borderColor: colours.action,
    backgroundColor: colours.actionTint,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  withPicture: { width: 260 },
  picture: {
    marginHorizontal: -9,
    marginTop: -5,
    marginBottom: 2,
    borderRadius: corners.control,
    overflow: 'hidden',
  },
}));
