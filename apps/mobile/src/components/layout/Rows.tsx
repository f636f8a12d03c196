import type { ColourName, Person, Tone } from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, useWindowDimensions, View } from 'react-native';
import { typeScale, useColours, useIsCramped } from '@/theme';
import { Avatar } from '../display/Avatar';
import { Icon, IconTile, type Glyph } from '../display/Icon';
import { Ornament } from './Cramped';
import { Column, Row } from './Layout';
import { Tappable } from '../controls/Tappable';
import { Text } from '../display/Text';

interface RowWords {
  title: string;
  subtitle?: string | null;
  icon?: Glyph;
  tone?: Tone;
}

interface ItemProps extends RowWords {
  /** In place of an icon. Both give way in large text. */
  face?: Pick<Person, 'displayName' | 'photoUrl'>;
  leading?: ReactNode;
  /** Words at the end, such as a price or a link. In large text they go under the others. */
  aside?: ReactNode;
  trailing?: ReactNode;
  /** Adds a chevron and makes the row one button. */
  onPress?: () => unknown;
}

export function ItemRow({
  title,
  subtitle,
  icon,
  tone,
  face,
  leading,
  aside,
  trailing,
  onPress,
}: ItemProps): ReactElement {
  const isCramped = useIsCramped();
  const content = (
    <>
      <Ornament>
        {icon && <IconTile icon={icon} tone={tone} size={36} />}
        {face && <Avatar person={face} />}
      </Ornament>
      {leading}
      <Column gap={0} grow style={styles.words}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        {isCramped && aside && <Row>{aside}</Row>}
      </Column>
      {!isCramped && aside}
      {trailing}
    </>
  );
  return onPress ? (
    <Tappable style={styles.item} onPress={() => onPress()}>
      {content}
      <Icon name="chevron-forward" size={18} colour="caption" />
    </Tappable>
  ) : (
    <View style={styles.item}>{content}</View>
  );
}

interface SwitchRowProps extends RowWords {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...words }: SwitchRowProps): ReactElement {
  const colours = useColours();
  return (
    <ItemRow
      {...words}
      trailing={
        <Switch
          aria-label={words.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={10}
          trackColor={{ false: colours.fieldOutline, true: colours.action }}
          ios_backgroundColor={colours.fieldOutline}
          thumbColor={colours.onHero}
        />
      }
    />
  );
}

interface ValueProps {
  label: string;
  value: string;
  /** For the line that sums up the others. */
  strong?: boolean;
  colour?: ColourName;
}

/** In large text, a value that does not fit beside its label goes under it. */
export function ValueRow({ label, value, strong, colour }: ValueProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Row rowGap={0} columnGap={16} align="baseline" wrap={isCramped} accessible>
      <Text
        variant={strong ? 'strong' : 'body'}
        colour={strong ? 'text' : 'secondary'}
        grow={!isCramped}
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'subheading' : 'strong'}
        colour={colour}
        align="right"
        style={[styles.value, !isCramped && styles.besideLabel]}
      >
        {value}
      </Text>
    </Row>
  );
}

interface FactProps {
  icon: Glyph;
  colour?: ColourName;
  children: ReactNode;
}

/** One line of a card: a small icon and a few words. */
export function Fact({ icon, colour, children }: FactProps): ReactElement {
  const lineHeight = typeScale.small.lineHeight * useWindowDimensions().fontScale;
  return (
    <Row gap={6} align="flex-start" style={styles.fact}>
      <View style={{ height: lineHeight, justifyContent: 'center' }}>
        <Icon name={icon} size={16} colour={colour ?? 'caption'} />
      </View>
      <Text variant="small" colour={colour}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10 },
  words: { minWidth: '35%' },
  value: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
  besideLabel: { maxWidth: '62%' },
  fact: { flexShrink: 1, maxWidth: '100%' },
});
