import { Browsing } from '@tendnest/dev/browser';
import { afterAll, afterEach } from 'vitest';

/** Chromium for the file's tests. A page that throws or logs an error fails its test. */
export async function browserForFile(stack) {
  const browser = await Browsing.start(stack);
  afterEach(() => browser.closeWindows());
  afterAll(() => browser.stop());
  return browser;
}
