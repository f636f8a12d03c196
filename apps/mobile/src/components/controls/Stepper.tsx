import type { ReactElement } from 'react';
import { corners, themed } from '@/theme';
import { IconButton } from './IconButton';
import { Row } from '../layout/Layout';
import { Text } from '../display/Text';

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  describe?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  describe = String,
}: Props): ReactElement {
  const look = { colour: 'action', fill: 'actionTint' } as const;
  return (
    <Row style={useStyles().frame}>
      <IconButton
        {...look}
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="subheading" align="center" aria-live="polite" grow>
        {describe(value)}
      </Text>
      <IconButton
        {...look}
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const useStyles = themed((colours) => ({
  frame: {
    padding: 5,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colours.fieldOutline,
    backgroundColor: colours.card,
  },
}));
