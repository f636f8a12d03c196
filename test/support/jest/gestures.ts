import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const CONTROL_ROLES = /^(button|link|tab|radio|checkbox|switch|combobox)$/;

function withScreenText(error) {
  const texts = screen
    .queryAllByText(/./)
    .map(({ children }) => children.filter((part) => typeof part === 'string').join(''));
  error.stack = error.stack.replace(/\n +at /, (at) => `\nOn screen: ${texts.join(' | ')}${at}`);
  return error;
}

/** Retries a check until it passes. A failure lists the words on screen. */
export function eventually(check) {
  let last = { restUntil: 0 };
  // Searching a screen is slow, and the app and server share this thread, so it rests between tries.
  function checkIfRested() {
    const began = performance.now();
    if (began < last.restUntil) throw last.error;
    try {
      return check();
    } catch (error) {
      last = { error, restUntil: began + 3 * (performance.now() - began) };
      throw error;
    }
  }
  return waitFor(checkIfRested, { interval: 20, onTimeout: withScreenText });
}

/** A string is a control's whole name. Of several, the last is the one on top. */
export function control(name) {
  const found = screen.queryAllByRole(CONTROL_ROLES, { name }).at(-1);
  if (!found) throw new Error(`No control is named ${name}`);
  return found;
}

export async function tap(name) {
  const target = await eventually(() => {
    const found = control(name);
    expect(found).toBeEnabled();
    return found;
  });
  fireEvent.press(target);
}

export async function fill(label, text) {
  const field = await eventually(() => {
    const found = screen.queryAllByLabelText(label).findLast(({ type }) => type === 'TextInput');
    if (!found) throw new Error(`No field is labelled ${label}`);
    return found;
  });
  fireEvent.changeText(field, text);
}

const isShown = (words) => screen.queryAllByText(words, { exact: false }).length > 0;

/** Waits until some text on screen holds these words. */
export function see(words) {
  return eventually(() => {
    if (!isShown(words)) throw new Error(`Not on screen: ${words}`);
  });
}

export function seeNo(words) {
  return eventually(() => {
    if (isShown(words)) throw new Error(`Still on screen: ${words}`);
  });
}
