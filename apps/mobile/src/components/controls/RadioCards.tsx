import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { corners, themed } from '@/theme';
import { checkable, type Checkable, type Choice, type ChoosesOne } from './choices';
import { Icon, IconTile } from '../display/Icon';
import { Ornament } from '../layout/Cramped';
import { Column, Row } from '../layout/Layout';
import { Fact } from '../layout/Rows';
import { Tappable } from './Tappable';
import { Text } from '../display/Text';

interface FrameProps extends Checkable {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card that turns teal when chosen. */
export function ChoiceCard({ style, ...rest }: FrameProps): ReactElement {
  const styles = useStyles();
  return <Tappable {...rest} style={[styles.card, rest['aria-checked'] && styles.chosen, style]} />;
}

interface Props<Value> extends ChoosesOne<Value> {
  label: string;
  options: readonly (Choice<Value> & { description?: string; points?: readonly string[] })[];
}

export function RadioCards<Value>(props: Props<Value>): ReactElement {
  return (
    <Column role="radiogroup" aria-label={props.label}>
      {props.options.map(({ value, label, icon, tone, description, points }) => (
        <ChoiceCard key={String(value)} {...checkable(props, value)}>
          <Row gap={12}>
            {icon && (
              <Ornament>
                <IconTile icon={icon} tone={tone} solid={value === props.value} />
              </Ornament>
            )}
            <Column gap={0} grow>
              <Text variant="strong">{label}</Text>
              {description ? <Text variant="small">{description}</Text> : null}
            </Column>
            {value === props.value ? (
              <Icon name="checkmark-circle" size={24} colour="action" />
            ) : (
              <Icon name="ellipse-outline" size={24} colour="fieldOutline" />
            )}
          </Row>
          {points?.map((point) => (
            <Fact key={point} icon="checkmark">
              {point}
            </Fact>
          ))}
        </ChoiceCard>
      ))}
    </Column>
  );
}

const useStyles = themed((colours) => ({
  card: {
    justifyContent: 'center',
    gap: 8,
    padding: 14,
    borderRadius: corners.card,
    borderWidth: 1.5,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.action, backgroundColor: colours.actionTint },
}));
