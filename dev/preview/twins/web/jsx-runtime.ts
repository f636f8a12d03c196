import type { ElementType, Key, ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View, type TextProps, type ViewProps } from 'react-native';
import * as runtime from 'react/jsx-runtime';
import { device } from '../device';

type Props = TextProps & Pick<ViewProps, 'hitSlop'>;

const withoutGaps = (props: object): object =>
  Object.fromEntries(Object.entries(props).filter(([, value]) => value !== undefined));

/** React Native's accessibility props that react-native-web ignores, in the web's terms. */
function webAccessibility(type: ElementType, props: Props): object {
  const { accessibilityState: state, accessibilityValue: value, hitSlop } = props;
  const isHidden =
    props.accessibilityElementsHidden || props.importantForAccessibility === 'no-hide-descendants';
  const role = props.role ?? props.accessibilityRole;
  const isLabelled = props.accessibilityLabel ?? props['aria-label'];
  const isGroup = !role && isLabelled && (props.accessible || type === View || type === Text);
  const selected = state?.selected ?? props['aria-selected'];
  const translated = withoutGaps({
    'aria-busy': state?.busy,
    'aria-checked': state?.checked,
    'aria-disabled': state?.disabled,
    'aria-expanded': state?.expanded,
    'aria-selected': selected,
    'aria-valuemax': value?.max,
    'aria-valuemin': value?.min,
    'aria-valuenow': value?.now,
    'aria-valuetext': value?.text,
    'aria-hidden': isHidden || undefined,
    role: isGroup ? 'group' : undefined,
    dataSet: hitSlop ? { hitSlop: JSON.stringify(hitSlop) } : undefined,
  });
  if (selected === undefined || !role || role === 'tab') return translated;
  // Any control can be selected on a phone, but on the web only a tab.
  const marker = role === 'button' ? 'aria-pressed' : 'aria-checked';
  return { [marker]: selected, ...translated, 'aria-selected': undefined };
}

const TRANSLATED = /^(accessib|aria-(label|selected)$|importantForAccessibility$|hitSlop$)/;

/** A phone's text size setting scales letters and line heights, and nothing else. */
function scaledText({ style, allowFontScaling = true, maxFontSizeMultiplier }: Props): Props {
  const scale = Math.min(device.getState().textScale, maxFontSizeMultiplier || Infinity);
  if (!allowFontScaling || scale === 1) return {};
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const sizes = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { style: [style, withoutGaps(sizes)] };
}

function adapting(create: typeof runtime.jsx) {
  return (type: ElementType, props: Props, key?: Key): ReactElement => {
    // Most elements need neither, and the time spent here would count as the app's in the bench.
    const isSpoken = Object.keys(props).some((name) => TRANSLATED.test(name));
    const isScaled = (type === Text || type === TextInput) && device.getState().textScale !== 1;
    if (!isSpoken && !isScaled) return create(type, props, key);
    const adapted = {
      ...props,
      ...webAccessibility(type, props),
      ...(isScaled && scaledText(props)),
    };
    return create(type, adapted, key);
  };
}

export const { Fragment } = runtime;
export const jsx = adapting(runtime.jsx);
export const jsxs = adapting(runtime.jsxs);
