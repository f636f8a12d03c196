import { useWindowDimensions } from 'react-native';

/** Whether ornament fits without pushing the form under the keyboard. */
export function useIsRoomy(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= 740;
}
