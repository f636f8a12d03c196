import { randomUUID } from 'node:crypto';
import { caregiverRoutes, verificationRoutes, type FullClaimReply } from '@tendnest/shared';
import type { Visitor } from '../http';
import type { Member } from './accounts';
import { addExperience, verifyClaim } from './caregivers';
import { readFromInbox } from './contact';
import { samplePdf, samplePhoto, upload } from './media';

type HasInbox = Parameters<typeof readFromInbox>[0];
type Role = NonNullable<Parameters<typeof addExperience>[1]>;

interface IdentityFiles {
  document?: Uint8Array;
  selfie?: Uint8Array;
}

interface Report {
  issuer?: string;
  /** Less than a year before the stack's day. */
  issuedOn?: string;
}

interface Answer {
  confirms?: boolean;
  words?: string;
  mayShow?: boolean;
  signedAs?: string;
}

export async function addIdentity(
  caregiver: Member,
  { document, selfie = samplePhoto() }: IdentityFiles = {}
): Promise<FullClaimReply> {
  const card = document ?? samplePdf(['Identity card', caregiver.displayName, 'Born 4 May 1994']);
  const { id: evidenceId } = await upload(caregiver, 'id_document', card);
  const { id: selfieId } = await upload(caregiver, 'selfie', selfie);
  return caregiver.call(caregiverRoutes.submitClaim, {
    body: { kind: 'identity', evidenceId, selfieId },
  });
}

export async function addBackgroundReport(
  caregiver: Member,
  { issuer = 'Pine State Screening', issuedOn = '2027-01-04' }: Report = {}
): Promise<FullClaimReply> {
  const lines = ['Background report', caregiver.displayName, `${issuer}, ${issuedOn}`];
  const { id: evidenceId } = await upload(caregiver, 'background_report', samplePdf(lines));
  return caregiver.call(caregiverRoutes.submitClaim, {
    body: { kind: 'background_report', issuer, issuedOn, evidenceId },
  });
}

export async function verifyIdentity(operator: Visitor, caregiver: Member): Promise<void> {
  await verifyClaim(operator, await addIdentity(caregiver));
}

export async function verifyBackgroundReport(
  operator: Visitor,
  caregiver: Member,
  report?: Report
): Promise<void> {
  await verifyClaim(operator, await addBackgroundReport(caregiver, report));
}

/** The claim as it now is. */
export async function latestOf(
  caregiver: Visitor,
  { id }: Pick<FullClaimReply, 'id'>
): Promise<FullClaimReply> {
  const { claims } = await caregiver.call(caregiverRoutes.mine);
  const claim = claims.find((each) => each.id === id);
  if (!claim) throw new Error(`The caregiver has no claim ${id}`);
  return claim;
}

/** A role whose reference has an address of their own, and the link that they were sent. */
export async function askReference(
  stack: HasInbox,
  caregiver: Visitor,
  role: Role = {}
): Promise<{ claim: FullClaimReply; link: string }> {
  const referee = role.referee ?? {
    name: 'Helen Brandt',
    contact: `helen.${randomUUID().slice(0, 8)}@example.com`,
  };
  const claim = await addExperience(caregiver, { ...role, referee });
  return { claim, link: await readFromInbox(stack, referee.contact, /http\S+\/reference\/\S+/) };
}

/** Sends the form on a reference's page. */
export function answerAsReference(link: string, answer: Answer = {}): Promise<Response> {
  const { confirms = true, mayShow = true, signedAs = 'Helen' } = answer;
  const { words: text = 'Calm, kind and never once late. We would have her back tomorrow.' } =
    answer;
  return fetch(link, {
    method: 'POST',
    body: new URLSearchParams({ confirms: `${confirms}`, mayShow: `${mayShow}`, text, signedAs }),
  });
}

/** A pending role whose reference has answered. */
export async function addAnsweredRole(
  stack: HasInbox,
  caregiver: Visitor,
  { confirms, words, mayShow, signedAs, ...role }: Role & Answer = {}
): Promise<FullClaimReply> {
  const { claim, link } = await askReference(stack, caregiver, role);
  const response = await answerAsReference(link, { confirms, words, mayShow, signedAs });
  if (!response.ok) throw new Error(`The reference's answer gave ${response.status}`);
  return latestOf(caregiver, claim);
}

/** A verified role, with its reference's words on the profile. */
export async function verifyByReference(
  stack: HasInbox,
  operator: Visitor,
  caregiver: Visitor,
  wishes: Role & Pick<Answer, 'words' | 'signedAs'> = {}
): Promise<void> {
  await verifyClaim(operator, await addAnsweredRole(stack, caregiver, wishes), { showWords: true });
}

export function requestScan(
  operator: Visitor,
  { id, version }: FullClaimReply,
  reason = 'The bottom edge is cut off, so we cannot read the date.'
): Promise<void> {
  return operator.call(verificationRoutes.requestScan, {
    params: { id },
    body: { version, reason },
  });
}

export function takeBadgeBack(
  operator: Visitor,
  { id, version }: FullClaimReply,
  reason = 'The issuer has told us that this was withdrawn.'
): Promise<void> {
  return operator.call(verificationRoutes.takeBack, { params: { id }, body: { version, reason } });
}
