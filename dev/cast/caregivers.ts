import {
  caregiverRoutes,
  IDENTITY_CHECKS,
  verificationRoutes,
  type ClaimFindings,
  type FullClaimReply,
  type Position,
  type RouteRequest,
} from '@tendnest/shared';
import type { Visitor } from '../http';
import type { Stack } from '../stack';
import { newMember, type AccountDetails, type Member } from './accounts';
import { samplePdf, samplePhoto, upload } from './media';

const PORTLAND = { town: 'Portland', lat: 43.6591, lng: -70.2568 };

type Stated = RouteRequest<typeof caregiverRoutes.change>['body'];
type Entry = RouteRequest<typeof caregiverRoutes.submitClaim>['body'];

export type CaregiverWishes = Partial<AccountDetails> &
  Omit<Stated, 'home' | 'photoIds' | 'videoId'> & {
    home?: Position & { town?: string };
    photos?: Uint8Array[];
    video?: Uint8Array;
  };

/** A complete, listed profile that offers every type of care. It has no claims and no slots. */
export async function newCaregiver(
  stack: Pick<Stack, 'url'>,
  wishes: CaregiverWishes = {}
): Promise<Member> {
  const { displayName = 'Maya Okafor', email, password, ...profile } = wishes;
  const { home, photos = [samplePhoto()], video, ...stated } = profile;
  const caregiver = await newMember(stack, { role: 'caregiver', displayName, email, password });
  const uploaded = await Promise.all(
    photos.map((photo) => upload(caregiver, 'profile_photo', photo))
  );
  await caregiver.call(caregiverRoutes.change, {
    body: {
      headline: 'Calm, playful and always on time',
      bio: 'I have looked after children, pets and older neighbours since college. I like long walks, picture books and a tidy kitchen at the end of the day.',
      personality: ['patient', 'playful'],
      careTypes: ['nanny', 'babysitter', 'pet', 'elder'],
      yearsExperience: 5,
      hourlyRate: '20.00',
      languages: ['en'],
      nonSmoker: true,
      hasCar: false,
      radiusKm: 25,
      home: { ...PORTLAND, ...home },
      photoIds: uploaded.map(({ id }) => id),
      videoId: video && (await upload(caregiver, 'intro_video', video)).id,
      setupFinished: true,
      ...stated,
    },
  });
  return caregiver;
}

/** Three years as a nanny, with a reference. */
export function addExperience(
  caregiver: Visitor,
  stated: Partial<Extract<Entry, { kind: 'experience' }>> = {}
): Promise<FullClaimReply> {
  return caregiver.call(caregiverRoutes.submitClaim, {
    body: {
      kind: 'experience',
      title: 'Nanny to twins',
      careType: 'nanny',
      startMonth: '2021-09',
      endMonth: '2024-08',
      referee: { name: 'Helen Brandt', contact: 'helen.brandt@example.com' },
      ...stated,
    },
  });
}

/** A certificate that never expires, with a PDF. */
export async function addCertification(
  caregiver: Member,
  stated: Partial<Extract<Entry, { kind: 'certification' }>> = {}
): Promise<FullClaimReply> {
  const { title = 'Paediatric first aid', issuer = 'Casco Bay Safety School' } = stated;
  const certificate = samplePdf([title, `Awarded to ${caregiver.displayName}`, issuer]);
  const evidenceId = stated.evidenceId ?? (await upload(caregiver, 'evidence', certificate)).id;
  return caregiver.call(caregiverRoutes.submitClaim, {
    body: { ...stated, kind: 'certification', title, issuer, evidenceId },
  });
}

export function verifyClaim(
  operator: Visitor,
  claim: FullClaimReply,
  findings: ClaimFindings = {}
): Promise<void> {
  return operator.call(verificationRoutes.verify, {
    params: { id: claim.id },
    body: {
      version: claim.version,
      checkedBy: claim.evidence ? 'document' : 'referee',
      confirmed: claim.kind === 'identity' ? IDENTITY_CHECKS : [],
      ...findings,
    },
  });
}

export function rejectClaim(
  operator: Visitor,
  { id, version }: FullClaimReply,
  reason = "The name on the document isn't readable."
): Promise<void> {
  return operator.call(verificationRoutes.reject, { params: { id }, body: { version, reason } });
}

/** Gives a caregiver verified experience, which is what "verified only" asks for. */
export async function verifyCaregiver(operator: Visitor, caregiver: Visitor): Promise<void> {
  await verifyClaim(operator, await addExperience(caregiver));
}
