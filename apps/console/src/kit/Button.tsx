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

  // A shortcut counts as a click on the middle of its button, so a double keystroke is caught too.
  useShortcut(shortcut, () => {
    if (!button.current || button.current.disabled) return;
    const { x, y, width, height } = button.current.getBoundingClientRect();
    if (isDeliberate(x + width / 2, y + height / 2)) button.current.click();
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
