import { eventually, phone, tap } from './app';

/** Taps a button that opens a link, does `visit` there, and comes back to the app. */
export async function inBrowser(button, visit) {
  const opened = phone.openedLinks.length;
  await tap(button);
  await eventually(() => expect(phone.openedLinks).toHaveLength(opened + 1));
  await visit(phone.openedLinks.at(-1));
  await phone.setDevice({ foreground: true });
}
