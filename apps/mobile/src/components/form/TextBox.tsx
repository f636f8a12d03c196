import { use, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, corners, themed, useColours } from '@/theme';
import { Icon, type Glyph } from '../display/Icon';
import { Tappable } from '../controls/Tappable';
import { Text } from '../display/Text';
import { FollowContext } from '../layout/Scroller';
import { KeyboardReadyContext } from '../overlays/Layer';

interface Box {
  /** For screen readers; `Labelled` or `Field` shows it. */
  label: string;
  icon?: Glyph;
  invalid?: boolean;
}

export interface TextBoxProps extends Box, TextInputProps {
  prefix?: string;
  suffix?: string;
  /** A button at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  icon,
  invalid,
  prefix,
  suffix,
  trailing,
  autoFocus,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const [isFocused, setFocused] = useState(false);
  const box = useRef<View>(null);
  const followInScroller = use(FollowContext);
  // iOS itself moves only a field of one line clear of the keyboard.
  const follow = input.multiline ? followInScroller : undefined;
  const takesFocus = use(KeyboardReadyContext) && autoFocus;
  const [waitedForKeyboard] = useState(autoFocus && !takesFocus);
  return (
    <View
      ref={box}
      onLayout={follow && (() => isFocused && follow(box.current))}
      style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}
    >
      {icon && <Icon name={icon} colour={isFocused ? 'action' : 'caption'} />}
      {prefix ? <Text colour="secondary">{prefix}</Text> : null}
      <TextInput
        // `autoFocus` acts only as a field is mounted.
        key={waitedForKeyboard && takesFocus ? 'again' : 'first'}
        autoFocus={takesFocus}
        aria-label={label}
        placeholderTextColor={colours.caption}
        cursorColor={colours.action}
        onFocus={(event) => {
          setFocused(true);
          follow?.(box.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          follow?.(null);
          onBlur?.(event);
        }}
        {...input}
        style={[styles.input, input.multiline && styles.lines, input.style]}
      />
      {suffix ? <Text colour="secondary">{suffix}</Text> : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

interface PickerBoxProps extends Box {
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a text box, and opens a picker. */
export function PickerBox({
  label,
  icon,
  invalid,
  value,
  placeholder,
  onPress,
}: PickerBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="combobox"
      aria-expanded={false}
      aria-label={value ? `${label}: ${value}` : label}
      onPress={onPress}
      style={[styles.box, styles.picker, invalid && styles.invalid]}
    >
      {icon && <Icon name={icon} colour="caption" />}
      <Text colour={value ? 'text' : 'caption'} grow>
        {value || placeholder}
      </Text>
      <Icon name="chevron-down" size={16} colour="caption" />
    </Tappable>
  );
}

const useStyles = themed((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colours.fieldOutline,
    backgroundColor: colours.card,
  },
  picker: { paddingVertical: 8 },
  focused: { borderColor: colours.action, boxShadow: `0 0 0 1px ${colours.action}` },
  invalid: { borderColor: colours.error, boxShadow: `0 0 0 1px ${colours.error}` },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontSize: 16,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
  trailing: { marginRight: -10 },
}));
