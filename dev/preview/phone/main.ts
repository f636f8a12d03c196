import { DEVICE_KEY, INSTALLED_MARK, type DeviceSettings } from '../protocol';
import { followServerClock } from '../server-clock';
import { device, onDeviceChange } from '../twins/device';
import { installRuntime } from '../twins/runtime';
import { chooseFiles } from './file-chooser';

function keepDeviceAcrossRestarts(): void {
  localStorage.setItem(...INSTALLED_MARK);
  device.setState(JSON.parse(localStorage.getItem(DEVICE_KEY) ?? '{}'));
  device.subscribe(({ online, textScale, position, locationAccess, keychain }) => {
    const settings: DeviceSettings = { online, textScale, position, locationAccess, keychain };
    localStorage.setItem(DEVICE_KEY, JSON.stringify(settings));
  });
}

/** A new tab is the system browser, and the app comes back when that tab is closed or left. */
function openLinksInTabs(): void {
  const comeBack = (): void => device.setState({ foreground: true });
  document.addEventListener('visibilitychange', () => document.hidden || comeBack());
  onDeviceChange('openedLinks', (links) => {
    const url = links.at(-1);
    const tab = url?.startsWith('http') ? window.open(url) : null;
    const watch = setInterval(() => {
      if (tab && !tab.closed) return;
      clearInterval(watch);
      comeBack();
    }, 100);
  });
}

function showTime(): void {
  const time = new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });
  document.getElementById('system-bars')?.setAttribute('data-time', time);
}

keepDeviceAcrossRestarts();
openLinksInTabs();
device.setState({ chooseFiles });
const [clockOffset] = await Promise.all([followServerClock(), document.fonts.load('1em Ionicons')]);
installRuntime(clockOffset);
showTime();
setInterval(showTime, 1000);
// Not awaited: the app's chunk imports this one, which must finish first.
void import('./app');
