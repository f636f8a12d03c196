import { setTimeout as pause } from 'node:timers/promises';
import { HOUR_MS, SECOND_MS } from '@tendnest/shared';
import type { Mishap, Operation } from '../sandbox';
import type { Dice } from '../dice';
import type { Outage } from './audit/evidence';
import { checkLiveEventsAcross } from './live-events';
import type { Pair, World } from './world';

const ON_THE_WIRE: Mishap[] = [
  'dropReply',
  'dropReply',
  'dropRequest',
  'arriveLate',
  'stall',
  'locked',
];
const AT_THE_PROCESSOR: Mishap[] = [...ON_THE_WIRE, 'decline', 'decline', 'processing'];
const MISHAPS: Record<Operation, Mishap[]> = {
  authorise: [...AT_THE_PROCESSOR, 'challenge', 'challenge', 'blocklist'],
  capture: AT_THE_PROCESSOR,
  void: AT_THE_PROCESSOR,
  refund: AT_THE_PROCESSOR,
  payout: [...AT_THE_PROCESSOR, 'failAfterPaying', 'payUnreported'],
  retrieve: ON_THE_WIRE,
  other: ON_THE_WIRE,
};
const MISHAP_CHANCE = 0.2;
const STALL_MS = 150;
/** Work that met an outage may be logged just after it. */
const AFTERMATH_MS = 3 * SECOND_MS;

/** Everything that goes wrong on purpose. */
export class Havoc {
  readonly counts = {
    mishaps: 0,
    webhooksLost: 0,
    webhooksRepeated: 0,
    databaseRestarts: 0,
    outages: 0,
  };
  private delayedWebhooks: (() => Promise<void>)[] = [];
  private storageBack?: Promise<void>;
  private onMoneyMoving = (): void => {};

  constructor(
    private readonly world: World,
    private readonly correspondents: Pair,
    private readonly dice: Dice
  ) {}

  unleash({ kills, spanHours }: { kills: number; spanHours: number }): void {
    const { sandbox, inbox, timeline } = this.world;
    sandbox.mishaps.chance = (operation) => this.mishapFor(operation);
    sandbox.webhooks.intercept = (send) => this.mistreat(send);
    const began = timeline.now;
    const partWay = (share: number): Promise<void> =>
      timeline.until(began + Math.round(share * spanHours) * HOUR_MS);
    timeline.begin(async () => {
      for (let kill = 1; kill <= kills; kill += 1) {
        await partWay(kill / kills);
        await this.killAsMoneyMoves();
        if (kill % 8 === 2) await this.crashDatabase();
      }
    });
    timeline.begin(() => partWay(0.3).then(() => this.takeAway(sandbox, 2)));
    timeline.begin(() => partWay(0.8).then(() => this.takeAway(sandbox, 2)));
    timeline.begin(() => partWay(0.5).then(() => this.takeAway(inbox, 12)));
    timeline.begin(() => partWay(0.4).then(() => this.restartStorage(8)));
  }

  /** Late webhooks arrive newest first, and the processor catches up. */
  async betweenSteps(): Promise<void> {
    if (this.dice.chance(0.5)) return;
    for (const send of this.delayedWebhooks.splice(0).reverse()) void send();
    await this.world.sandbox.finishProcessing();
  }

  async end(): Promise<void> {
    const { sandbox, fleet } = this.world;
    sandbox.calm();
    await Promise.all([fleet.whole(), this.storageBack]);
    await sandbox.finishProcessing();
  }

  private mishapFor(operation: Operation): Mishap | undefined {
    if (operation !== 'retrieve') this.onMoneyMoving();
    if (!this.dice.chance(operation === 'retrieve' ? MISHAP_CHANCE / 4 : MISHAP_CHANCE))
      return undefined;
    this.counts.mishaps += 1;
    const mishap = this.dice.pick(MISHAPS[operation]);
    // A request that arrives late waits for the end of the next stall, which can be hours away.
    if (mishap === 'stall') setTimeout(() => this.world.sandbox.mishaps.resume(), STALL_MS);
    return mishap;
  }

  private mistreat(send: () => Promise<void>): void {
    const [now, later] = [this.dice.chance(0.4), this.dice.chance(0.3)];
    if (now) void send();
    if (later) this.delayedWebhooks.push(send);
    if (now === later) this.counts[now ? 'webhooksRepeated' : 'webhooksLost'] += 1;
  }

  private async takeAway(service: { down: boolean }, hours: number): Promise<void> {
    service.down = true;
    await this.world.timeline.pass(hours);
    service.down = false;
    this.counts.outages += 1;
  }

  /** The stories go on while it starts again, which takes a while. */
  private async restartStorage(hoursDown: number): Promise<void> {
    const outage = this.world.timeline.pass(hoursDown);
    this.storageBack = this.during('storage', () => this.world.storage.restart(() => outage));
    await outage;
    this.counts.outages += 1;
  }

  /** The worst moment is after the provider has a request and before its answer is recorded. */
  private async killAsMoneyMoves(): Promise<void> {
    const { fleet } = this.world;
    await this.nextHour();
    await this.nextBusyMoment();
    fleet.kill();
    if (this.dice.chance(0.15)) fleet.kill();
  }

  private async crashDatabase(): Promise<void> {
    await this.nextHour();
    await checkLiveEventsAcross(this.world, this.correspondents, async () => {
      await this.nextBusyMoment();
      await this.during('database', () => this.world.postgres.crashAndRestart());
    });
    this.counts.databaseRestarts += 1;
  }

  private async during(of: Outage['of'], work: () => Promise<void>): Promise<void> {
    const outage = { of, from: Date.now(), until: Infinity };
    this.world.outages.push(outage);
    await work();
    outage.until = Date.now() + AFTERMATH_MS;
  }

  private async nextHour(): Promise<void> {
    await this.world.fleet.whole();
    await this.world.timeline.pass(1);
  }

  private async nextBusyMoment(): Promise<void> {
    await Promise.race([
      new Promise<void>((resolve) => (this.onMoneyMoving = resolve)),
      pause(500),
    ]);
  }
}
