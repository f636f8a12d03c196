import { DAY_MS } from '../basics/time';
import { relativeTimeText } from '../display/dates';
import { ALREADY_SAVED, WENT_THROUGH } from './idempotency';
import type { Problem } from './problem';
import { routeUrl, type Route } from './route';
import { mayHaveGoneThrough, wasWithheld, type Failure, type RequestParts } from './write-tries';

export interface Answer<Reply> {
  reply: Reply;
  /** An earlier request with the same key did the write. */
  isReplayed: boolean;
}

type Transmit<Reply> = (key?: string) => Promise<Answer<Reply>>;

interface Addition<Reply> {
  address: string;
  /** What it adds, such as "job". */
  thing: string;
  /** The key of the open form. */
  key: string;
  transmit: Transmit<Reply>;
}

export interface UnknownOutcome {
  address: string;
  key: string;
  lastSentAt: number;
  /** What the sender has changed since. If the thing is among these, they know of it. */
  handledIds: string[];
}

/** What the app and the console each do in their own way. */
interface Host {
  load(): UnknownOutcome[];
  /** Resolves once they are on disk. */
  save(outcomes: UnknownOutcome[]): Promise<unknown>;
  confirm(question: string): Promise<boolean>;
  /** Whether the screen in front shows the thing with this id. */
  isShown?(id: string): boolean;
  money?(amount: string): string | undefined;
  Refusal: new (problem: Problem, status?: number) => Error;
}

type Saved = { id?: string; name?: string; title?: string; amount?: string } | undefined;

const NOT_SENT_AGAIN = {
  code: ALREADY_SAVED,
  message: "Your earlier try went through, so this one hasn't been sent.",
};

/**
 * Keeps a write that adds something from being repeated by mistake, even after a restart. Once its
 * form has gone, only the sender knows whether the next is a retry or a second thing, so they are asked.
 */
export class Additions {
  constructor(private readonly host: Host) {}

  /** Takes every request, with the key that `WriteTries` gave it. */
  async send<Reply>(
    route: Route,
    parts: RequestParts,
    key: string | undefined,
    transmit: Transmit<Reply>
  ): Promise<Reply> {
    const { reply } = await (key && route.adds
      ? this.addOnce({ address: routeUrl(route, parts), thing: route.adds, key, transmit })
      : transmit(key));
    const { id }: { id?: string } = parts.params ?? {};
    if (id && route.method !== 'GET') this.noteHandled(id);
    return reply;
  }

  dropLapsed(): void {
    if (this.unlapsed().length < this.host.load().length) void this.keep(this.unlapsed());
  }

  private async addOnce<Reply>(addition: Addition<Reply>): Promise<Answer<Reply>> {
    const { address, key, transmit } = addition;
    const earlier = this.unlapsed().find((each) => each.address === address);
    const isSameForm = earlier?.key === key;

    const sendUnderOwnKey = async (): Promise<Answer<Reply>> => {
      await this.remember(address, key);
      return transmit(key).catch((failure: Failure) => {
        // A refused retry says nothing of the try before it.
        const wasRefused = !isSameForm && !mayHaveGoneThrough(failure);
        const isKnown = failure.code === ALREADY_SAVED || failure.code === WENT_THROUGH;
        if (wasRefused || isKnown) this.forget(address);
        throw failure;
      });
    };

    const retried = earlier && !isSameForm ? await this.sendAsRetry(earlier, addition) : undefined;
    const answer = retried ?? (await sendUnderOwnKey());
    this.forget(address);
    return answer;
  }

  /** Sends it under the key of a form that has gone. Gives nothing if it needs a key of its own. */
  private async sendAsRetry<Reply>(
    earlier: UnknownOutcome,
    { thing, transmit }: Addition<Reply>
  ): Promise<Answer<Reply> | undefined> {
    const { address, key, lastSentAt, handledIds } = earlier;
    const isAnother = async (saved: Saved): Promise<boolean> => {
      if (handledIds.some((id) => id === saved?.id)) return true;
      const sent = relativeTimeText(new Date(lastSentAt));
      return this.host.confirm(
        `We have the ${this.describe(thing, saved)} that you sent ${sent}. Do you want this one as well?`
      );
    };

    await this.remember(address, key, handledIds);
    try {
      const answer = await transmit(key);
      return answer.isReplayed && (await isAnother(answer.reply as Saved)) ? undefined : answer;
    } catch (error) {
      const failure = error as Failure;
      // What the earlier try added is gone.
      if (wasWithheld(failure)) return undefined;
      if (failure.code !== ALREADY_SAVED) throw error;
      const saved = failure.saved as Saved;
      // Whoever sends other details with the first in sight means a second.
      const isInSight = saved?.id && this.host.isShown?.(saved.id);
      if (isInSight || (await isAnother(saved))) return undefined;
      this.forget(address);
      // Without `saved`, or the form would write a second child over the first.
      throw new this.host.Refusal(NOT_SENT_AGAIN, failure.status);
    }
  }

  private describe(thing: string, saved: Saved): string {
    const name = saved?.name ?? saved?.title;
    if (name) return `${thing} “${name}”`;
    const price = saved?.amount && this.host.money?.(saved.amount);
    return price ? `${thing} of ${price}` : thing;
  }

  private noteHandled(id: string): void {
    const outcomes = this.unlapsed().map((each) => ({
      ...each,
      handledIds: [...new Set(each.handledIds).add(id)],
    }));
    if (outcomes.length > 0) void this.keep(outcomes);
  }

  /** Before sending, since the app may be killed, or the page reloaded, while it waits. */
  private remember(address: string, key: string, handledIds: string[] = []): Promise<void> {
    const outcome = { address, key, lastSentAt: Date.now(), handledIds };
    return this.keep([...this.elsewhereThan(address), outcome]);
  }

  private forget(address: string): void {
    void this.keep(this.elsewhereThan(address));
  }

  /** A full disk must not stop the write. */
  private async keep(outcomes: UnknownOutcome[]): Promise<void> {
    await Promise.allSettled([this.host.save(outcomes)]);
  }

  private elsewhereThan(address: string): UnknownOutcome[] {
    return this.unlapsed().filter((each) => each.address !== address);
  }

  /** The server keeps a key for a day. */
  private unlapsed(): UnknownOutcome[] {
    return this.host.load().filter((each) => Date.now() - each.lastSentAt < DAY_MS);
  }
}
