import { setTimeout as sleep } from 'node:timers/promises';
import type { Browsing, Driver, PhoneOptions } from '../browser';
import { accessibilityFaults, targetFaults } from './checks';
import type { Coverage } from './coverage';
import { lengthenNames, outage, rounds } from './interceptions';
import type { AppScene, ConsoleScene, Scene } from './scene';

const FIRST_PAINT_MS = 700;
const MOST_REQUESTS_IN_A_ROW = 2;

const PHONE_VARIANTS: Record<string, PhoneOptions> = {
  small: { context: { viewport: { width: 320, height: 568 } }, prepare: lengthenNames },
  'large-text': { device: { textScale: 2 }, prepare: lengthenNames },
};

export interface ShootOptions {
  /** The start of each picture's path. */
  prefix: string;
  scale: number;
  coverage: Coverage;
  wants(scene: string, variant: string): boolean;
}

interface Subject<Window extends Driver> {
  name: string;
  layout: 'phone' | 'desk';
  scene: Scene<Window>;
  open(options: PhoneOptions): Promise<Window>;
  disconnect?(window: Window): Promise<void>;
}

/** Captures and checks the scenes of one catalogue file. */
export class Shoot {
  readonly pictures = { phone: [] as string[], desk: [] as string[] };
  readonly faults: string[] = [];

  constructor(
    private readonly browser: Browsing,
    private readonly options: ShootOptions
  ) {}

  app(name: string, scene: AppScene): Promise<void> {
    return this.cover({
      name,
      layout: 'phone',
      scene,
      open: (options) =>
        this.browser.openPhone(scene.as, {
          ...scene,
          ...options,
          device: { ...scene.device, ...options.device },
        }),
      disconnect: (phone) => phone.setDevice({ online: false }),
    });
  }

  desk(name: string, scene: ConsoleScene): Promise<void> {
    return this.cover({
      name,
      layout: 'desk',
      scene,
      open: (options) => this.browser.openConsole(scene.as, scene.path, options),
    });
  }

  private async cover<Window extends Driver>(subject: Subject<Window>): Promise<void> {
    const { scene, layout, disconnect } = subject;
    const arrive = async (window: Window): Promise<void> => {
      await scene.act?.(window);
      await window.settle();
    };
    await this.sequence(
      subject,
      {},
      {
        light: arrive,
        dark: async (window) => {
          await window.page.emulateMedia({ colorScheme: 'dark' });
          // The page hears of it only with its next frame, which is late on a busy machine.
          await window.page.evaluate('new Promise(requestAnimationFrame)');
          await window.settle();
        },
      }
    );
    if (layout === 'phone' && !scene.once) {
      for (const [variant, options] of Object.entries(PHONE_VARIANTS)) {
        await this.sequence(subject, options, { [variant]: arrive });
      }
    }
    if (!scene.fetches) return;
    if (this.options.wants(subject.name, 'requests')) await this.traceRequests(subject);
    const { prepare, fail } = outage();
    await this.sequence(
      subject,
      { prepare },
      {
        loading: () => sleep(FIRST_PAINT_MS),
        error: (window) => {
          fail();
          return window.settle();
        },
        ...(disconnect && { offline: (window) => disconnect(window).then(() => window.settle()) }),
      }
    );
  }

  private traceRequests<Window extends Driver>(subject: Subject<Window>): Promise<void> {
    const { prepare, play } = rounds();
    // In the background the app fetches nothing ahead, which leaves what the screen waits for.
    return this.inWindow(subject, { prepare, device: { foreground: false } }, async () => {
      const chain = await play();
      if (chain.length === 0) throw new Error('It requested nothing.');
      if (chain.length > MOST_REQUESTS_IN_A_ROW)
        throw new Error(`It waits on ${chain.join(', then ')}.`);
    });
  }

  private async inWindow<Window extends Driver>(
    subject: Subject<Window>,
    options: PhoneOptions,
    work: (window: Window) => Promise<void>
  ): Promise<void> {
    const note = (error: unknown): number => this.faults.push(`${subject.name}: ${String(error)}`);
    const context = { ...options.context, deviceScaleFactor: this.options.scale };
    await subject
      .open({ ...options, context })
      .then(work)
      .catch(note);
    await this.browser.closeWindows().catch(note);
  }

  /** Opens one window and takes it through the steps, as far as the last variant wanted. */
  private async sequence<Window extends Driver>(
    subject: Subject<Window>,
    options: PhoneOptions,
    steps: Record<string, (window: Window) => Promise<unknown>>
  ): Promise<void> {
    const isWanted = (variant: string): boolean => this.options.wants(subject.name, variant);
    const needed = Object.entries(steps).slice(0, Object.keys(steps).findLastIndex(isWanted) + 1);
    if (needed.length === 0) return;
    await this.inWindow(subject, options, async (window) => {
      for (const [variant, step] of needed) {
        await step(window);
        if (isWanted(variant))
          await this.capture(window, subject.layout, `${subject.name}.${variant}`);
      }
    });
  }

  private async capture({ page }: Driver, layout: 'phone' | 'desk', name: string): Promise<void> {
    const path = `${this.options.prefix}.${name}.png`;
    await page.screenshot({ path, animations: 'disabled' });
    this.pictures[layout].push(path);
    await this.options.coverage.note(page);
    const faults = await accessibilityFaults(page, layout === 'phone');
    if (layout === 'phone') faults.push(...(await targetFaults(page)));
    this.faults.push(...[...new Set(faults)].map((fault) => `${name}: ${fault}`));
  }
}
