import type { FileChooser } from 'playwright-core';
import type { DeviceSettings } from '../preview/protocol';
import { BrowserTab } from './browser-tab';
import { Driver } from './driver';

export class Phone extends Driver {
  /** Opens a screen or a tab by its route name. */
  async go(screen: string, params?: object): Promise<void> {
    await this.explained(
      this.page.waitForFunction((to) => window.phone?.go(to.screen, to.params), { screen, params })
    );
  }

  /** Going offline also closes the app's socket, and lasts through a restart. */
  setDevice(change: DeviceSettings): Promise<void> {
    return this.page.evaluate((state) => window.phone?.device.setState(state), change);
  }

  /** The next request to this address is carried out, and the phone goes offline before its reply. */
  async loseSignalDuring(address: string): Promise<void> {
    await this.page.route(
      address,
      async (route) => {
        await route.fetch();
        await this.setDevice({ online: false });
        await route.abort();
      },
      { times: 1 }
    );
  }

  /** Kills the app and starts it again, with only what it stored. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.started();
  }

  async started(): Promise<void> {
    await this.page.waitForFunction(() => window.phone);
  }

  /** Answers the photo, camera or document picker that `open` brings up. */
  async chooseFiles(
    files: Parameters<FileChooser['setFiles']>[0],
    open: () => Promise<unknown>
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), open()]);
    await chooser.setFiles(files);
  }

  /** Sets the open date or time picker, to "2027-03-12" or "18:30". */
  pick(value: string): Promise<void> {
    return this.explained(this.page.getByTestId('date-time-picker').last().fill(value));
  }

  /** The system browser's tab that `open` brings up. */
  async followLink(open: () => Promise<unknown>): Promise<BrowserTab> {
    const [tab] = await Promise.all([this.page.waitForEvent('popup'), open()]);
    return new BrowserTab(tab);
  }
}
