import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, themed, TOUCH_TARGET } from '@/theme';
import { checkable, type Checkable, type Choice, type Chooses } from './choices';
import { Icon, type Glyph } from '../display/Icon';
import { Tappable } from './Tappable';
import { Text } from '../display/Text';

interface Props extends Partial<Omit<Checkable, 'onPress'>> {
  label: string;
  onPress: () => unknown;
  icon?: Glyph;
  selected?: boolean;
  /** Shows a cross: pressing takes the thing away. */
  removable?: boolean;
}

export function Chip({ label, icon, selected, removable, onPress, ...state }: Props): ReactElement {
  const styles = useStyles();
  const isOn = selected || removable || state['aria-checked'];
  const ink = isOn ? 'action' : 'secondary';
  const glyph = state['aria-checked'] ? 'checkmark' : icon;
  return (
    <Tappable
      {...state}
      aria-label={removable ? `Remove ${label}` : label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isOn && styles.on]}>
        {glyph && <Icon name={glyph} size={16} colour={ink} />}
        <Text variant="label" colour={ink}>
          {label}
        </Text>
        {removable && <Icon name="close" size={16} colour={ink} />}
      </View>
    </Tappable>
  );
}

type GroupProps<Value> = Chooses<Value> & { label: string; options: readonly Choice<Value>[] };

export function Chips<Value>(props: GroupProps<Value>): ReactElement {
  return (
    <View
      role={props.multiple ? 'group' : 'radiogroup'}
      aria-label={props.label}
      style={useStyles().group}
    >
      {props.options.map(({ value, label, icon }) => (
        <Chip key={String(value)} label={label} icon={icon} {...checkable(props, value)} />
      ))}
    </View>
  );
}

const useStyles = themed((colours) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: {
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: 4,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: corners.sheet,
    borderWidth: 1,
    borderColor: colours.fieldOutline,
    backgroundColor: colours.card,
  },
  on: { borderColor: colours.action, backgroundColor: colours.actionTint },
}));
