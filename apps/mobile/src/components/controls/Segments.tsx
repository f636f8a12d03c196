import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, themed } from '@/theme';
import { checkable, type Choice, type ChoosesOne } from './choices';
import { Tappable } from './Tappable';
import { Text } from '../display/Text';

interface Props<Value> extends ChoosesOne<Value> {
  label: string;
  options: readonly Choice<Value>[];
}

export function Segments<Value>(props: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => (
        <Tappable
          key={String(value)}
          {...checkable(props, value)}
          style={[styles.segment, value === props.value && styles.chosen]}
        >
          <Text
            variant="label"
            align="center"
            colour={value === props.value ? 'onAction' : 'secondary'}
          >
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed((colours) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: corners.control + 2,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: corners.control - 2,
  },
  chosen: { backgroundColor: colours.action },
}));
