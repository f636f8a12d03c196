import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { OnScreenContext } from '@/services';

function Frame({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const [onScreen] = useState(() => createStore(() => isFocused));
  useEffect(() => {
    onScreen.setState(isFocused);
    return () => onScreen.setState(false);
  }, [onScreen, isFocused]);
  return <OnScreenContext value={onScreen}>{children}</OnScreenContext>;
}

/** Tells each screen whether it is the one showing. */
export function frameScreen({ children }: { children: ReactNode }): ReactElement {
  return <Frame>{children}</Frame>;
}
