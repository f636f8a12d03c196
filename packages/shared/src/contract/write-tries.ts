import { ALREADY_SAVED, isSignedInJsonWrite, runsOncePerKey } from './idempotency';
import { routeUrl, type Route } from './route';

const KEPT_AFTER_LEAVING_MS = 10 * 60_000;

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

interface UnansweredTry {
  route: Route;
  key: string | undefined;
  body: string | undefined;
  subjectId: unknown;
  isKeyShared: boolean;
  /** When its form was closed. */
  leftAt?: number;
}

/** `isKeyShared` if the key has also gone out with other details, whose answer it may hold. */
type Transmit<Reply> = (key?: string, isKeyShared?: boolean) => Promise<Reply>;

/** `status` is 0 where the server gave no answer. */
export type Failure = { code?: string; status?: number; saved?: unknown };

/** Names one request of one caller's, so that sending it again does it once. */
export function newLocalId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

export function mayHaveGoneThrough({ code, status = 0 }: Failure): boolean {
  return code !== 'offline' && (status === 0 || status >= 500);
}

/** The thing is gone, or is no longer this caller's to see. */
export function wasWithheld({ status }: Failure): boolean {
  return status === 403 || status === 404;
}

/** Gives each write its idempotency key, which is used again only while the outcome is unknown. */
export class WriteTries {
  private readonly unanswered = new Map<string, UnansweredTry>();
  private readonly underWay = new Set<UnansweredTry>();

  async send<Reply>(route: Route, parts: RequestParts, transmit: Transmit<Reply>): Promise<Reply> {
    if (!isSignedInJsonWrite(route)) return transmit();
    try {
      return await this.attempt(route, parts, transmit);
    } catch (error) {
      if ((error as Failure).code !== ALREADY_SAVED || route.method === 'POST') throw error;
      // A second POST would make a second thing, but a changed edit simply follows the first.
      return this.attempt(route, parts, transmit).catch((second: Failure) =>
        Promise.reject(mayHaveGoneThrough(second) ? second : error)
      );
    }
  }

  /** The route's form has closed. Only adding the very same thing, and soon, is still a retry. */
  leave(route: Route): void {
    for (const earlier of [...this.unanswered.values(), ...this.underWay]) {
      if (earlier.route === route) earlier.leftAt ??= Date.now();
    }
  }

  clear(): void {
    this.unanswered.clear();
  }

  private async attempt<Reply>(
    route: Route,
    parts: RequestParts,
    transmit: Transmit<Reply>
  ): Promise<Reply> {
    const address = `${route.method} ${routeUrl(route, parts)}`;
    const body = JSON.stringify(parts.body);
    const subjectId = (parts.params as { id?: string } | undefined)?.id;
    const key = runsOncePerKey(route) ? this.keyFor(address, body) : undefined;
    const last = this.unanswered.get(address);
    const isKeyShared = !!last && last.key === key && (last.isKeyShared || last.body !== body);
    const thisTry = { route, key, body, subjectId, isKeyShared };
    this.underWay.add(thisTry);
    try {
      const reply = await transmit(key, isKeyShared);
      // Any answer about the same thing, such as a payment's recheck, makes the outcome known.
      this.forget(
        (earlier) =>
          earlier.key === key ||
          (subjectId !== undefined && earlier.subjectId === subjectId) ||
          (key !== undefined && earlier.leftAt !== undefined)
      );
      return reply;
    } catch (error) {
      if ((error as Failure).code === ALREADY_SAVED) this.unanswered.delete(address);
      else if (key && mayHaveGoneThrough(error as Failure)) {
        this.unanswered.set(address, thisTry);
      }
      throw error;
    } finally {
      this.underWay.delete(thisTry);
    }
  }

  private keyFor(address: string, body: string | undefined): string | undefined {
    const earlier = this.unanswered.get(address);
    if (!earlier) return newLocalId();
    const isRetry =
      earlier.leftAt === undefined ||
      (earlier.route.method === 'POST' &&
        earlier.body === body &&
        Date.now() - earlier.leftAt < KEPT_AFTER_LEAVING_MS);
    return isRetry ? earlier.key : newLocalId();
  }

  private forget(isOver: (earlier: UnansweredTry) => boolean): void {
    for (const [address, earlier] of this.unanswered) {
      if (isOver(earlier)) this.unanswered.delete(address);
    }
  }
}
