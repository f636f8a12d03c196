import { countText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { checkable, Icon, Row, Tappable } from '@/components';
import { haptics } from '@/services';
import { TOUCH_TARGET } from '@/theme';

export const STAR_WORDS = ['Poor', 'Not great', 'Okay', 'Good', 'Excellent'];

interface Props {
  value?: number;
  onChange: (stars: number) => void;
  size: number;
}

export function StarPicker({ value = 0, onChange, size }: Props): ReactElement {
  function choose(stars: number): void {
    haptics.tap();
    onChange(stars);
  }
  return (
    <Row role="radiogroup" aria-label="Your rating" gap={0} justify="center">
      {STAR_WORDS.map((word, index) => (
        <Tappable
          key={word}
          aria-label={`${countText(index + 1, 'star')}, ${word}`}
          {...checkable({ value, onChange: choose }, index + 1)}
          style={[styles.star, { maxWidth: size + 18 }]}
        >
          <Icon
            name={index < value ? 'star' : 'star-outline'}
            size={size}
            colour={index < value ? 'star' : 'fieldOutline'}
          />
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { flex: 1, minWidth: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
