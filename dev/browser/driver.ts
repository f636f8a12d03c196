import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_TAP_MS, SECOND_TAP_REACH } from '@tendnest/shared';
import type { Locator, Page, Request } from 'playwright-core';

export type Words = string | RegExp;

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'combobox'] as const;
const QUIET_MS = 250;

/** Uses a page as a person would: by the words on it. Each step waits for its subject. */
export class Driver {
  private readonly requests = new Set<Request>();
  private lastTrafficAt = Date.now();
  private lastTap = { x: NaN, y: NaN };

  constructor(readonly page: Page) {
    const finish = (request: Request): void => {
      if (this.requests.delete(request)) this.lastTrafficAt = Date.now();
    };
    page.on('request', (request) => {
      if (request.resourceType() !== 'eventsource' && request.resourceType() !== 'media') {
        this.requests.add(request);
      }
    });
    page.on('requestfinished', finish).on('requestfailed', finish);
  }

  /** A string is a control's whole name. Of several, the last is the one on top. */
  control(name: Words): Locator {
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((any, another) => any.or(another))
      .last();
  }

  /** Every visible element whose text holds these words. */
  text(words: Words): Locator {
    return this.page.getByText(words).filter({ visible: true });
  }

  field(label: Words): Locator {
    const fields = this.page.locator('input, textarea, select').filter({ visible: true });
    return this.page.getByLabel(label, { exact: true }).and(fields).last();
  }

  tap(name: Words): Promise<void> {
    return this.explained(this.tapDeliberately(this.control(name)));
  }

  fill(label: Words, text: string): Promise<void> {
    return this.explained(this.field(label).fill(text));
  }

  see(words: Words): Promise<void> {
    return this.explained(this.text(words).first().waitFor());
  }

  seeNo(words: Words): Promise<void> {
    return this.explained(this.text(words).first().waitFor({ state: 'detached' }));
  }

  /** Waits until no request has been under way for a moment. */
  async settle(): Promise<void> {
    this.lastTrafficAt = Date.now();
    do {
      await sleep(50);
      await this.page.evaluate(
        'new Promise((idle) => requestIdleCallback(idle, { timeout: 500 }))'
      );
    } while (this.requests.size > 0 || Date.now() - this.lastTrafficAt < QUIET_MS);
  }

  /** A quick tap on the same spot is ignored as a double tap, so this moves aside, or else waits. */
  private async tapDeliberately(control: Locator): Promise<void> {
    await control.click({ trial: true });
    const { x = 0, y = 0, width = 0, height = 0 } = (await control.boundingBox()) ?? {};
    const middle = { x: width / 2, y: height / 2 };
    const fromLast = { x: x + middle.x - this.lastTap.x, y: y + middle.y - this.lastTap.y };
    const step = SECOND_TAP_REACH + 8;
    const isSameSpot = Math.hypot(fromLast.x, fromLast.y) < step - 2;
    const aside = isSameSpot && width > 3 * step ? (Math.sign(fromLast.x) || 1) * step : 0;
    if (isSameSpot && !aside) await sleep(SECOND_TAP_MS + QUIET_MS);
    const position = { ...middle, x: middle.x + aside };
    await control.click(aside ? { position } : {});
    this.lastTap = { x: x + position.x, y: y + position.y };
  }

  protected async explained<Result>(step: Promise<Result>): Promise<Result> {
    try {
      return await step;
    } catch (error) {
      const shown = await this.page.locator('body').ariaSnapshot();
      throw new Error(`${String(error)}\nOn screen:\n${shown}`, { cause: error });
    }
  }
}
