import { Injectable } from '@nestjs/common';
import {
  AGREED_SINCE_SEEN,
  type extraRoutes,
  type MemberSide,
  type RouteInput,
} from '@tendnest/shared';
import { BlocksService } from '#modules/accounts';
import { lockCalendar } from '#modules/availability';
import { BookingLifecycleService, CareSession } from '#modules/bookings';
import { MediaService } from '#modules/media';
import { SessionChargesService, sumOf } from '#modules/payments';
import { CurrencyService, newId, Refusal, type Caller, type Tx } from '#platform';
import { ExtraNoticesService } from './extra-notices.service';
import { ExtraOutcomesService } from './extra-outcomes.service';
import { describe } from './extra-words';
import { Extra } from './extra.entity';
import {
  assertMayAsk,
  assertOpen,
  isPending,
  priceOf,
  repeatedBy,
  timersOf,
  type ExtraRequest,
} from './extras.rules';

type Member = Caller<MemberSide>;
type Settlement = RouteInput<typeof extraRoutes.settleUp>['body'];

/** A session opened for change, with all that has been asked for on it. */
interface Tab {
  session: CareSession;
  extras: Extra[];
}

const ENDINGS = {
  approved: 'This has already been agreed.',
  declined: 'This has already been declined.',
  withdrawn: 'This request was withdrawn.',
  lapsed: "This request wasn't answered in time, and has lapsed.",
};

function assertPending({ status }: Extra): void {
  if (status !== 'pending') throw Refusal.conflict(`extra_${status}`, ENDINGS[status]);
}

function pick({ extras }: Tab, id: string): Extra {
  const extra = extras.find((each) => each.id === id);
  if (!extra) throw Refusal.notFound('request');
  return extra;
}

/** Asking for extras and answering. Whatever is agreed has the client's yes, as asker or approver. */
@Injectable()
export class ExtrasService {
  constructor(
    private readonly lifecycle: BookingLifecycleService,
    private readonly charges: SessionChargesService,
    private readonly outcomes: ExtraOutcomesService,
    private readonly notices: ExtraNoticesService,
    private readonly blocks: BlocksService,
    private readonly media: MediaService,
    private readonly currency: CurrencyService
  ) {}

  async ask(tx: Tx, member: Member, sessionId: string, request: ExtraRequest): Promise<Extra> {
    const tab = await this.lock(tx, member, sessionId);
    await this.assertNoRepeat(tx, tab, [request], request.seenAgreed);
    const extra = await this.add(tx, tab, member.role, request);
    this.assertCost([extra], request.expectedCost);
    if (extra.askedBy !== member.role || (member.role === 'client' && tab.session.closedAt)) {
      await this.outcomes.agree(tx, tab.session, [extra], member.role);
    } else {
      await this.notices.asked(tx, tab.session, extra);
      this.lifecycle.announceSession(tx, tab.session);
    }
    return extra;
  }

  async approve(tx: Tx, member: Member, id: string, expectedCost?: number): Promise<Extra> {
    const tab = await this.lockOf(tx, member, id);
    const extra = pick(tab, id);
    if (extra.status === 'approved') return extra;
    this.assertApprovable(tx, tab, member.role, extra);
    this.assertCost([extra], expectedCost);
    await this.outcomes.agree(tx, tab.session, [extra], member.role);
    return extra;
  }

  async decline(tx: Tx, member: Member, id: string): Promise<Extra> {
    const tab = await this.lockOf(tx, member, id);
    const extra = pick(tab, id);
    if (extra.status === 'approved') assertPending(extra);
    if (isPending(extra)) {
      const ending = extra.askedBy === member.role ? 'withdrawn' : 'declined';
      await this.outcomes.end(tx, tab.session, [extra], ending);
      await this.notices.calledOff(tx, tab.session, extra, member.role);
    }
    return extra;
  }

  async settleUp(tx: Tx, client: Member, sessionId: string, settlement: Settlement): Promise<void> {
    const { approve, minutes, tip, expectedCost, seenAgreed } = settlement;
    const tab = await this.lock(tx, client, sessionId);
    if (tab.session.status !== 'completed') {
      throw Refusal.conflict('not_completed', 'You can settle up once the session is completed.');
    }
    const additions: ExtraRequest[] = [];
    if (minutes) additions.push({ kind: 'time', minutes });
    if (tip) additions.push({ kind: 'tip', amount: tip });
    await this.assertNoRepeat(tx, tab, additions, seenAgreed);
    const chosen = new Set(
      approve.map((id) => pick(tab, id)).filter(({ status }) => status !== 'approved')
    );
    for (const extra of chosen) this.assertApprovable(tx, tab, 'client', extra);
    // So that time which the client adds on top is not taken for one of these.
    for (const extra of chosen) extra.status = 'approved';
    for (const request of additions) chosen.add(await this.add(tx, tab, 'client', request));
    if (chosen.size === 0) return;
    this.assertCost([...chosen], expectedCost);
    await this.outcomes.agree(tx, tab.session, [...chosen], 'client');
  }

  /** Where both sides ask for the same thing at once, resolves to the other side's request. */
  private async add(tx: Tx, tab: Tab, side: MemberSide, request: ExtraRequest): Promise<Extra> {
    const { session, extras } = tab;
    const { id: sessionId, clientId, caregiverId } = session;
    const { kind, note = '' } = request;
    assertMayAsk(side, kind, extras);
    assertOpen(session, kind, tx.now);
    const waiting = extras.filter((extra) => isPending(extra) && extra.kind === kind);
    const same = waiting.find(({ minutes }) => kind === 'care' || minutes === request.minutes);
    if (same && same.askedBy !== side) return same;
    if (kind === 'care' && same) {
      throw Refusal.conflict('already_asked', "You've already asked the family to confirm this.");
    }
    if (!(await this.blocks.canDeal(tx, clientId, caregiverId))) {
      throw Refusal.conflict('unavailable', 'Nothing more can be added to this session.');
    }
    // A new estimate of the time replaces one that is still unanswered.
    const replaced = waiting.filter(({ askedBy }) => kind === 'time' && askedBy === side);
    await this.outcomes.end(tx, session, replaced, 'withdrawn');
    const extra: Extra = {
      ...priceOf(request, tab, (cents) => this.currency.text(cents)),
      ...timersOf(session, tx.now),
      id: newId(),
      sessionId,
      clientId,
      caregiverId,
      kind,
      askedBy: side,
      status: 'pending',
      note,
      photoId: (kind === 'expense' && request.photoId) || null,
      chargePosition: null,
      createdAt: tx.now,
    };
    if (extra.photoId) {
      const photo = { id: extra.photoId, ownerId: caregiverId, viewerIds: [clientId] };
      await this.media.attach(tx, { ...photo, purpose: 'expense_photo' });
    }
    await tx.manager.insert(Extra, extra);
    extras.push(extra);
    return extra;
  }

  private async assertNoRepeat(
    tx: Tx,
    tab: Tab,
    requests: ExtraRequest[],
    seenAgreed?: string[]
  ): Promise<void> {
    const repeated = repeatedBy(requests, tab, seenAgreed);
    if (repeated.length === 0) return;
    const { account } = await this.charges.state(tx, tab.session.id);
    const done = account.stage === 'paid' ? 'paid' : 'agreed';
    throw Refusal.conflict(
      AGREED_SINCE_SEEN,
      `${describe(repeated, this.currency)} has already been ${done}. Nothing more was added.`
    );
  }

  private assertApprovable(tx: Tx, { session }: Tab, side: MemberSide, extra: Extra): void {
    assertPending(extra);
    assertOpen(session, extra.kind, tx.now);
    if (extra.askedBy === side) {
      throw Refusal.conflict('own_request', 'Only the other side can agree to your request.');
    }
  }

  private assertCost(extras: Extra[], expectedCost = sumOf(extras)): void {
    if (sumOf(extras) === expectedCost) return;
    throw Refusal.conflict(
      'cost_changed',
      `This now comes to ${this.currency.text(sumOf(extras))}. Nothing has been charged.`
    );
  }

  private async lockOf(tx: Tx, member: Member, id: string): Promise<Tab> {
    const extra = await tx.manager.findOneBy(Extra, { id, [`${member.role}Id`]: member.id });
    if (!extra) throw Refusal.notFound('request');
    return this.lock(tx, member, extra.sessionId);
  }

  private async lock(tx: Tx, member: Member, id: string): Promise<Tab> {
    const seen = await tx.manager.findOneBy(CareSession, { id, [`${member.role}Id`]: member.id });
    // Time that is agreed during a session is reserved as well.
    if (seen && !seen.closedAt) await lockCalendar(tx, seen.caregiverId);
    return {
      session: await this.lifecycle.lockSession(tx, member, id),
      extras: await tx.manager.find(Extra, { where: { sessionId: id }, order: { id: 'ASC' } }),
    };
  }
}
