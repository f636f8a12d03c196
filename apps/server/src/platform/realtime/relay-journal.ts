import { randomUUID } from 'node:crypto';
import { MEGABYTE, MINUTE_MS } from '@tendnest/shared';

const KEPT_MS = MINUTE_MS;
const KEPT_CHARACTERS = 4 * MEGABYTE;

export interface Bulletin<Event> {
  server: string;
  /** A `repeat` holds all that its server still keeps. So does a `hello`, which asks for repeats. */
  kind: 'news' | 'repeat' | 'hello';
  /** How many events of that server came before these. */
  offset: number;
  events: Event[];
}

/**
 * What this server has told the others and heard from them. It gives each server's events once and
 * in order, although bulletins are lost whenever the sender or the hearer has no connection.
 */
export class RelayJournal<Event> {
  private readonly server = randomUUID();
  private readonly kept: { event: Event; characters: number; at: number }[] = [];
  private readonly heard = new Map<string, number>();
  private keptCharacters = 0;
  private forgotten = 0;
  private told = 0;
  private nextKind: Bulletin<Event>['kind'] = 'news';
  private wasCutOff = false;

  add(event: Event, nowMs: number): void {
    const characters = JSON.stringify(event).length;
    this.forget(nowMs);
    this.kept.push({ event, characters, at: nowMs });
    this.keptCharacters += characters;
  }

  forget(nowMs: number): void {
    for (let oldest = this.kept[0]; oldest; oldest = this.kept[0]) {
      if (oldest.at > nowMs - KEPT_MS && this.keptCharacters <= KEPT_CHARACTERS) break;
      this.kept.shift();
      this.keptCharacters -= oldest.characters;
      this.forgotten += 1;
    }
    if (this.forgotten > this.told) this.oweRepeat();
  }

  cutOff(): void {
    this.wasCutOff = true;
  }

  /** For a server that has begun to listen, or whose last bulletin may not have left. */
  greet(): void {
    this.nextKind = 'hello';
  }

  nextBulletin(): Bulletin<Event> | undefined {
    const kind = this.nextKind;
    const offset = kind === 'news' ? this.told : this.forgotten;
    const events = this.kept.slice(offset - this.forgotten).map(({ event }) => event);
    this.nextKind = 'news';
    this.told = offset + events.length;
    if (kind === 'news' && events.length === 0) return undefined;
    return { server: this.server, kind, offset, events };
  }

  /** Gives the events that are new, and whether any before them are lost for good. */
  hear({ server, kind, offset, events }: Bulletin<Event>): { fresh: Event[]; hasGap: boolean } {
    const heard = this.heard.get(server) ?? 0;
    const isAhead = offset > heard;
    // News that has overtaken a repeat will be in that repeat.
    if (server === this.server || (isAhead && kind === 'news')) return { fresh: [], hasGap: false };
    if (kind === 'hello') this.oweRepeat();
    // What happened before this server started was for none of its sockets.
    const hasGap = isAhead && (this.wasCutOff || this.heard.has(server));
    this.heard.set(server, Math.max(heard, offset + events.length));
    return { fresh: events.slice(Math.max(0, heard - offset)), hasGap };
  }

  private oweRepeat(): void {
    if (this.nextKind === 'news') this.nextKind = 'repeat';
  }
}
