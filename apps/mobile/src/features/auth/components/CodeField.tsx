import { CODE_DIGITS, plainCharacters } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { Field, Row, Text, type FieldOf } from '@/components';
import { corners, themed } from '@/theme';

const LABEL = `${CODE_DIGITS}-digit code`;
const PLACES = Array.from({ length: CODE_DIGITS }, (_, place) => place);

interface Props<Values extends FieldValues> extends Omit<FieldOf<Values>, 'label'> {
  onComplete: () => unknown;
}

/** One unseen input over a box per digit, so that pasting and the keyboard's suggestion work. */
export function CodeField<Values extends FieldValues>({
  onComplete,
  ...field
}: Props<Values>): ReactElement {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <Field {...field} label={LABEL}>
      {({ ref, value, onChange }, invalid) => (
        <View>
          <Row aria-hidden>
            {PLACES.map((place) => (
              <View
                key={place}
                style={[
                  styles.box,
                  invalid && styles.invalid,
                  isFocused && place === value.length && styles.current,
                ]}
              >
                <Text variant="title" maxFontSizeMultiplier={1.5}>
                  {value[place]}
                </Text>
              </View>
            ))}
          </Row>
          <TextInput
            ref={ref}
            aria-label={LABEL}
            value={value}
            onChangeText={(typed) => {
              const digits = plainCharacters(typed).replace(/\D/g, '');
              // Typing or pasting after a whole code starts a new one.
              const startsAgain = value.length === CODE_DIGITS && digits.length > CODE_DIGITS;
              const code = digits.slice(startsAgain ? CODE_DIGITS : 0).slice(0, CODE_DIGITS);
              onChange(code);
              if (code.length === CODE_DIGITS && code !== value) onComplete();
            }}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            caretHidden
            style={styles.input}
          />
        </View>
      )}
    </Field>
  );
}

const useStyles = themed((colours) => ({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colours.fieldOutline,
    backgroundColor: colours.card,
  },
  current: { borderWidth: 2, borderColor: colours.action },
  invalid: { borderWidth: 2, borderColor: colours.error },
  // iOS sends no touches to a view that is wholly transparent.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
}));
