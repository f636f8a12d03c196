import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo, ToastArea } from '@/components';
import { themed } from '@/theme';

/** Carries on from the system's launch screen, and frames what shows before there is a navigator. */
export function Launch({ children = <Logo size={96} /> }: { children?: ReactNode }): ReactElement {
  return (
    <ToastArea style={useStyles().page} clearance={useSafeAreaInsets().bottom}>
      <View>{children}</View>
    </ToastArea>
  );
}

const useStyles = themed((colours) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.page },
}));
