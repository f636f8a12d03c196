import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AllScreens } from './types';

/** `navigate`, `replace`, `goBack` and the rest, typed for every screen of the app. */
export function useStack(): NativeStackNavigationProp<AllScreens> {
  return useNavigation<NativeStackNavigationProp<AllScreens>>();
}
