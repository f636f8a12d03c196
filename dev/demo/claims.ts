import {
  calendarDayAfter,
  calendarDayOf,
  caregiverRoutes,
  HOUR_MS,
  type FullClaimReply,
} from '@tendnest/shared';
import * as cast from '../cast';
import { nth } from '../dice';
import { sampleIdCard } from '../samples/id-card';
import type { Stack } from '../stack';
import { CREDENTIALS } from './credentials';
import { portraitOf } from './pictures';
import type { Figure } from './roster';

/** Sends in something that is left for the operator. */
export type Submission = () => Promise<unknown>;

interface Applicant {
  stack: Stack;
  operator: cast.Operator;
  caregiver: cast.Member & { trade: keyof typeof CREDENTIALS };
  figure: Figure;
  /** Their place among those of their trade. */
  rank: number;
  /** Takes what is not to be sent until the town's last day. */
  later: Submission[];
}

const REFERENCES = ['Helen', 'Marcus', 'Joanne', 'Ravi', 'Colette', 'Tom', 'Bridget'];

async function addRoles({ stack, operator, caregiver, rank, later }: Applicant): Promise<void> {
  const { trade } = caregiver;
  const { roles, praise } = CREDENTIALS[trade];
  const year = stack.clock.now().getUTCFullYear();
  for (let back = 0; back < (rank % 2 === 0 ? 2 : 1); back += 1) {
    const [title, details, tags] = nth(roles, rank + back);
    const signedAs = nth(REFERENCES, rank + back + trade.length);
    const isLeftPending = rank % 8 === 6;
    const words = back === 0 ? (isLeftPending ? '' : praise[rank]) : undefined;
    const contact =
      words === undefined
        ? `207 555 01${10 + rank}`
        : `${signedAs.toLowerCase()}.${trade}${rank}@example.com`;
    const role = {
      title,
      details,
      tags,
      careType: trade,
      startMonth: `${year - 3 - 3 * back}-0${1 + (rank % 9)}`,
      endMonth: `${year - 1 - 3 * back}-08`,
      referee: { name: `${signedAs} Brandt`, contact },
    };
    const send = (): Promise<FullClaimReply> =>
      words === undefined
        ? cast.addExperience(caregiver, role)
        : cast.addAnsweredRole(stack, caregiver, { ...role, words, signedAs });
    if (isLeftPending) later.push(send);
    else await cast.verifyClaim(operator, await send(), { showWords: Boolean(words) });
  }
}

async function verifyOrLeave(
  { operator, later }: Applicant,
  isLeftPending: boolean,
  send: () => Promise<FullClaimReply>
): Promise<void> {
  if (isLeftPending) later.push(send);
  else await cast.verifyClaim(operator, await send());
}

async function addCertificates(applicant: Applicant): Promise<void> {
  const { stack, caregiver, rank } = applicant;
  const { certificates } = CREDENTIALS[caregiver.trade];
  const held = rank % 4 === 1 ? [] : certificates.slice(0, 1);
  if (rank % 3 !== 2) held.push(nth(certificates.slice(1), rank));
  if (rank % 6 === 3) held.push(['Driving licence', 'driving_licence']);
  const expiresOn = `${stack.clock.now().getUTCFullYear() + 2}-06-30`;
  for (const [index, [title, certificateType]] of held.entries()) {
    await verifyOrLeave(applicant, rank === 4 && index > 0, () =>
      cast.addCertification(caregiver, { title, certificateType, expiresOn })
    );
  }
}

async function addPersonalChecks(applicant: Applicant): Promise<void> {
  const { stack, operator, caregiver, rank } = applicant;
  if (rank % 3 !== 1) await cast.verifyIdentity(operator, caregiver);
  if (rank % 3 !== 0) return;
  const issuedOn = calendarDayAfter(calendarDayOf(stack.clock.now()), -20 - 9 * rank);
  await verifyOrLeave(applicant, rank === 12, () =>
    cast.addBackgroundReport(caregiver, { issuedOn })
  );
}

/** One of each rarer case for the console, by the rank of the babysitter whom it befalls. */
const CASES: Record<number, (applicant: Applicant) => Promise<unknown>> = {
  async 7({ caregiver, figure }) {
    const selfie = await portraitOf(caregiver.displayName, figure);
    const document = await sampleIdCard(caregiver.displayName, selfie);
    await cast.addIdentity(caregiver, { document, selfie });
  },
  async 8({ caregiver, figure }) {
    const { id } = await cast.upload(
      caregiver,
      'profile_photo',
      await portraitOf('A friend', figure)
    );
    await caregiver.call(caregiverRoutes.change, { body: { photoIds: [id] } });
  },
  async 13({ operator, caregiver }) {
    const certificate = { title: 'Infant and child CPR', certificateType: 'child_cpr' } as const;
    await cast.requestScan(operator, await cast.addCertification(caregiver, certificate));
  },
  async 15({ operator, caregiver }) {
    const untyped = await cast.addCertification(caregiver, { title: 'Babysitter training' });
    await cast.verifyClaim(operator, untyped);
  },
  async 16({ operator, caregiver }) {
    const withdrawn = await cast.addCertification(caregiver, { title: 'Swimming teacher' });
    await cast.verifyClaim(operator, withdrawn, { certificateType: 'other' });
    await cast.takeBadgeBack(operator, withdrawn);
  },
};

/** Most items get verified; the rest are left for later. */
export async function addClaims(applicant: Applicant): Promise<void> {
  await addRoles(applicant);
  await addCertificates(applicant);
  await addPersonalChecks(applicant);
  const befall = applicant.caregiver.trade === 'babysitter' && CASES[applicant.rank];
  if (befall) applicant.later.push(() => befall(applicant));
}

/** Fills the operator's queue, at even steps until two hours ago. */
export async function submitOverLastDay(stack: Stack, submissions: Submission[]): Promise<void> {
  const leftMs = Math.max(0, Date.now() - 2 * HOUR_MS - stack.clock.now().getTime());
  for (const submit of submissions) {
    await submit();
    await stack.advance(leftMs / submissions.length);
  }
}
