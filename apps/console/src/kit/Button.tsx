import { useRef, type ButtonHTMLAttributes, type ReactElement } from 'react';
import { useShortcut } from './useShortcut';

interface Props extends ButtonHTMLAttributes<HTMLButtonElement> {
  look?: 'main' | 'plain' | 'danger' | 'quiet';
  busy?: boolean;
  /** A key that presses it, shown on it. */
  shortcut?: string;
}

export function Button({
  look = 'plain',
  busy,
  shortcut,
  disabled,
  children,
  ...props
}: Props): ReactElement {
  const button = useRef<HTMLButtonElement>(null);
  useShortcut(shortcut, () => button.current?.click());
  return (
    <button
      ref={button}
      type="button"
      className={`button ${look}`}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-keyshortcuts={shortcut}
      {...props}
    >
      {children}
      {shortcut && <kbd aria-hidden>{shortcut.slice(0, 3)}</kbd>}
    </button>
  );
}
