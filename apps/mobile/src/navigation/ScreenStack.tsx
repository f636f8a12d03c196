import {
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { palettes } from '@tendnest/shared';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useScheme } from '@/theme';
import { navigationRef } from './actions';
import { deepLinks } from './deepLinks';
import { frameScreen } from './frameScreen';
import type { AllScreens } from './types';

const Stack = createNativeStackNavigator<ParamListBase>();

function themeFor(scheme: 'light' | 'dark'): Theme {
  const { action, page, card, text, outline } = palettes[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: action,
      background: page,
      card,
      text,
      border: outline,
      notification: action,
    },
  };
}
const THEMES = { light: themeFor('light'), dark: themeFor('dark') };

interface Props {
  screens: Partial<Record<keyof AllScreens, unknown>>;
  first: keyof AllScreens;
}

export function ScreenStack({ screens, first }: Props): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEMES[useScheme()]}
      linking={first === 'Tabs' ? deepLinks : undefined}
    >
      <Stack.Navigator
        initialRouteName={first}
        screenOptions={{ headerShown: false, animation }}
        screenLayout={frameScreen}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
