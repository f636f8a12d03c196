import { DEVICE_KEY, PREVIEW_PATH, type DeviceSettings } from '../protocol';

const phoneWindow = (): Window | null | undefined =>
  document.querySelector('iframe')?.contentWindow;

export async function control<Reply>(name: string, value = 0): Promise<Reply> {
  const response = await fetch(`${PREVIEW_PATH}control/${name}?value=${value}`, { method: 'POST' });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}

export function deviceSettings(): DeviceSettings {
  return JSON.parse(localStorage.getItem(DEVICE_KEY) ?? '{}');
}

export function setDevice(change: DeviceSettings): void {
  phoneWindow()?.phone?.device.setState(change);
}

/** Takes a `tendnest://` link, or the address of the page that hands over to one. */
export function openInApp(link: string): void {
  const url = link.trim().replace(/^http.*\/open\//, 'tendnest://notifications/');
  setDevice({ incomingLink: { url } });
}

/** Tokens can lapse faster than the app renews them while days fly by, so it is then woken to read again. */
export async function advanceClock(milliseconds: number): Promise<void> {
  await control('advance', milliseconds);
  setDevice({ foreground: false });
  setDevice({ foreground: true });
}

export function restartApp(): void {
  phoneWindow()?.location.reload();
}

/** Starts the app afresh, as on the phone of the login at that index, or of nobody. */
export async function switchLogin(index: number): Promise<void> {
  const keychain = await control<string | null>('sign-in', index);
  localStorage.clear();
  setDevice({ keychain });
  restartApp();
}
