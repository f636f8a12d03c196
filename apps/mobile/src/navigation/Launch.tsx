import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components';
import { themed } from '@/theme';

/** Carries on from the system's launch screen, and frames what shows before there is a navigator. */
export function Launch({ children = <Logo size={96} /> }: { children?: ReactNode }): ReactElement {
  return (
    <View style={useStyles().page}>
      <View>{children}</View>
    </View>
  );
}

const useStyles = themed((colours) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.page },
}));
