import { Driver } from './driver';

/** A page that the app opened in the phone's browser. */
export class BrowserTab extends Driver {
  /** Waits for the last page, since Chromium can drop a close that meets a redirect (crbug 536385539). */
  async returnToApp(): Promise<void> {
    await this.see('Back to Tendnest');
    await this.page.close();
  }
}
