import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { buildConsole } from '../builds';
import { appLinkSentTo } from '../cast';
import { keychainOf, startPreview, type Credentials, type Preview } from '../preview';
import { DEVICE_KEY, PREVIEW_PATH, type DeviceSettings } from '../preview/protocol';
import type { Stack } from '../stack';
import { launchChromium } from './chromium';
import { Driver } from './driver';
import { Phone } from './phone';

const STEP_TIMEOUT_MS = 20_000;
/** The browser logs every refusal and lost connection, which are the app's to handle. */
const NETWORK_NOTICE = /^Failed to load resource(?!.*status of 500)|^WebSocket connection to/;

export interface WindowOptions {
  /** Size, colour scheme, locale, time zone and so on. */
  context?: BrowserContextOptions;
  /** Runs before anything loads, to intercept requests. */
  prepare?(page: Page): Promise<unknown>;
}

export interface PhoneOptions extends WindowOptions {
  screen?: string;
  params?: object;
  device?: DeviceSettings;
}

/** One Chromium, in which each phone and console has its own storage. */
export class Browsing {
  private faults: string[] = [];

  private constructor(
    private readonly stack: Stack,
    private readonly preview: Preview,
    private readonly browser: Browser
  ) {}

  static async start(stack: Stack): Promise<Browsing> {
    const [browser, preview] = await Promise.all([launchChromium(), startPreview({ stack })]);
    return new Browsing(stack, preview, browser);
  }

  /** A phone with its own sign-in as that member, or a new install if there is none. */
  async openPhone(member?: Credentials, options: PhoneOptions = {}): Promise<Phone> {
    const page = await this.openWindow({ width: 390, height: 844 }, options);
    const settings = { keychain: await keychainOf(this.stack, member), ...options.device };
    await page.addInitScript(
      ([key, value]) => localStorage.getItem(key) ?? localStorage.setItem(key, value),
      [DEVICE_KEY, JSON.stringify(settings)] as const
    );
    const phone = new Phone(page);
    await page.goto(`${this.preview.url}${PREVIEW_PATH}phone/`);
    await phone.started();
    if (options.screen) await phone.go(options.screen, options.params);
    return phone;
  }

  /** Opens the link in the member's newest alert mail, and starts their app by that page's button. */
  async openPhoneFromMail(member: Credentials, options: PhoneOptions = {}): Promise<Phone> {
    const launchLink = await appLinkSentTo(this.stack, member.email);
    return this.openPhone(member, { ...options, device: { ...options.device, launchLink } });
  }

  /** The console at a path such as "/reports", signed in unless there is no operator. */
  async openConsole(
    operator?: Credentials,
    path = '/',
    options: WindowOptions = {}
  ): Promise<Driver> {
    await buildConsole();
    const desk = new Driver(await this.openWindow({ width: 1280, height: 800 }, options));
    await desk.page.clock.setSystemTime(this.stack.clock.now());
    await desk.page.goto(`${this.stack.url}/console${path}`);
    if (operator) {
      await desk.fill('Email', operator.email);
      await desk.fill('Password', operator.password);
      await desk.tap('Sign in');
      await desk.see('Sign out');
    }
    return desk;
  }

  /** Closes every window, and fails if any page threw or logged an error. */
  async closeWindows(): Promise<void> {
    const faults = [...new Set(this.faults)];
    await Promise.all(this.browser.contexts().map((context) => context.close()));
    this.faults = [];
    if (faults.length > 0) throw new Error(`The page reported errors:\n${faults.join('\n')}`);
  }

  async stop(): Promise<void> {
    await this.browser.close();
    await this.preview.stop();
  }

  private async openWindow(
    viewport: BrowserContextOptions['viewport'],
    options: WindowOptions
  ): Promise<Page> {
    const context = await this.browser.newContext({
      viewport,
      locale: 'en-US',
      timezoneId: 'America/New_York',
      reducedMotion: 'reduce',
      ...options.context,
    });
    context.setDefaultTimeout(STEP_TIMEOUT_MS);
    context.on('weberror', (fault) =>
      this.faults.push(fault.error().stack ?? String(fault.error()))
    );
    context.on('console', (message) => {
      if (message.type() !== 'error' || NETWORK_NOTICE.test(message.text())) return;
      this.faults.push(`${message.text()} (${message.location().url})`);
    });
    const page = await context.newPage();
    await options.prepare?.(page);
    return page;
  }
}
