import { useEffect, useEffectEvent } from 'react';

const TYPING = ':is(input:not([type=checkbox]), textarea, select):focus';

/** A single key, heard unless the operator is typing or a dialog is open. */
export function useShortcut(key: string | undefined, act: () => void): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.key !== key || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector(`dialog[open], ${TYPING}`)) return;
    event.preventDefault();
    act();
  });
  useEffect(() => {
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, []);
}
