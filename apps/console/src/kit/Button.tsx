import { SecondTapGuard } from '@tendnest/shared';
import {
  useLayoutEffect,
  useRef,
  type ButtonHTMLAttributes,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { useShortcut } from './useShortcut';

interface Props extends ButtonHTMLAttributes<HTMLButtonElement> {
  look?: 'main' | 'plain' | 'danger' | 'quiet';
  busy?: boolean;
  /** A key that presses it, shown on it. */
  shortcut?: string;
}

const guard = new SecondTapGuard();

export function Button({
  look = 'plain',
  busy,
  shortcut,
  disabled,
  children,
  onClick,
  ...props
}: Props): ReactElement {
  const button = useRef<HTMLButtonElement>(null);
  useLayoutEffect(() => {
    const noteChange = (): void => guard.noteChange(button, performance.now());
    noteChange();
    return noteChange;
  }, [busy]);

  const isDeliberate = (x: number, y: number): boolean =>
    guard.admits({ control: button, x, y, at: performance.now() }, look === 'quiet');

  useShortcut(shortcut, () => {
    // Each key has a place of its own off the screen, so that a double keystroke is caught too.
    if (isDeliberate((shortcut ?? '').charCodeAt(0) * 100, -100)) button.current?.click();
  });

  function click(event: MouseEvent<HTMLButtonElement>): void {
    const isByPointer = event.detail > 0;
    if (!isByPointer || isDeliberate(event.clientX, event.clientY)) onClick?.(event);
    else event.preventDefault();
  }

  return (
    <button
      ref={button}
      type="button"
      className={`button ${look}`}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-keyshortcuts={shortcut}
      onClick={click}
      {...props}
    >
      {children}
      {shortcut && <kbd aria-hidden>{shortcut.slice(0, 3)}</kbd>}
    </button>
  );
}
