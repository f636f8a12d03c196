import type { ScaledSize } from 'react-native';
import * as Web from 'react-native';
import { device } from '../device';

export * from 'react-native';
export { AppState, Linking } from '../system';

/** The app knows two platforms, so its own code is told that this is one of them. */
export const Platform = {
  OS: 'ios',
  Version: '18.0',
  select: <Value>(choices: Record<string, Value>): Value | undefined =>
    choices.ios ?? choices.native ?? choices.default,
};

export function useWindowDimensions(): ScaledSize {
  return { ...Web.useWindowDimensions(), fontScale: device.getState().textScale };
}

/** As on iOS, where there is no back button to hear from. */
export const BackHandler = { addEventListener: () => ({ remove(): void {} }) };
