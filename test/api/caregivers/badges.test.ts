import * as cast from '@tendnest/dev/cast';
import { caregiverRoutes, DAY_MS, MINUTE_MS, SCAN_WAIT_DAYS } from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { inboxOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';
import { filesOn } from '../../support/stored-files';
import { claimsOf, edit, onlookers } from './claim-steps';

const stack = await stackForFile();
const { operator, parent, shown, queued, toReview, logged, rowOf, amend } = await onlookers(stack);

async function isStored({ id }) {
  await stack.settle();
  return JSON.stringify(await filesOn(stack)).includes(id);
}
const refusedAt = (field) => ({ fields: { [field]: expect.any(String) } });

describe('types and tags', () => {
  test('count only once verified, and as the operator corrected them', async () => {
    const maya = await cast.newCaregiver(stack);
    const role = await cast.addExperience(maya, { tags: ['twins', 'infants', 'twins'] });
    const certificate = await cast.addCertification(maya, { certificateType: 'child_cpr' });
    expect(role.tags).toEqual(['infants', 'twins']);
    expect((await rowOf(maya)).verified_tag_months).toEqual({});

    await cast.verifyClaim(operator, role, { tags: ['toddlers', 'twins'] });
    await cast.verifyClaim(operator, certificate, { certificateType: 'first_aid' });
    const row = await rowOf(maya);
    expect(row.verified_tag_months).toEqual({ toddlers: 36, twins: 36 });
    expect(row).toMatchObject({
      verified_certificate_types: ['first_aid'],
      verified_care_types: ['nanny'],
    });
    expect((await shown(maya)).claims).toMatchObject([
      { certificateType: 'first_aid' },
      { tags: ['toddlers', 'twins'] },
    ]);
    expect((await inboxOf(maya))[0].body).toContain('It counts for: First aid.');
    // As release 1.0.0's app saves them.
    for (const claim of [role, certificate]) {
      const saved = await edit(maya, claim, { tags: undefined, certificateType: undefined });
      expect(saved.status).toBe('verified');
    }
  });

  test('must suit the claim', async () => {
    const maya = await cast.newCaregiver(stack);
    await expect(cast.addExperience(maya, { tags: ['dogs'] })).rejects.toMatchObject(
      refusedAt('tags')
    );
    const role = await cast.addExperience(maya);
    for (const findings of [
      { tags: ['dogs'] },
      { certificateType: 'other' },
      { showWords: true },
    ]) {
      await expect(cast.verifyClaim(operator, role, findings)).rejects.toMatchObject(
        refusedAt(Object.keys(findings)[0])
      );
    }
    await expect(amend(role, { tags: ['twins'] })).rejects.toMatchObject({ code: 'claim_pending' });
  });

  test('an untyped badge waits for an operator to type it', async () => {
    const maya = await cast.newCaregiver(stack);
    await cast.verifyClaim(operator, await cast.addCertification(maya));
    const [untyped] = await toReview(maya);
    await amend(untyped, { certificateType: 'child_cpr' });
    expect(await toReview(maya)).toEqual([]);
    expect((await rowOf(maya)).verified_certificate_types).toEqual(['child_cpr']);
    await expect(amend(untyped, { certificateType: 'other' })).rejects.toMatchObject({
      code: 'claim_changed',
    });
  });
});

test('a badge can be taken back once, and its owner reads why', async () => {
  const maya = await cast.newCaregiver(stack);
  const role = await cast.addExperience(maya, { tags: ['infants'] });
  await cast.verifyClaim(operator, role);
  await cast.takeBadgeBack(operator, role, 'The family says otherwise.');

  expect(await shown(maya)).toMatchObject({ verifiedExperience: false, claims: [] });
  expect((await rowOf(maya)).verified_tag_months).toEqual({});
  expect(await claimsOf(maya)).toMatchObject([{ status: 'rejected', takenBack: true }]);
  expect((await inboxOf(maya))[0].body).toContain('The family says otherwise.');
  expect(await logged(maya)).toContain('Took back the badge of an experience entry');
  await expect(cast.takeBadgeBack(operator, role)).rejects.toMatchObject({ code: 'claim_decided' });
  await edit(maya, role);
  expect(await queued(maya)).toMatchObject([
    { takenBack: true, rejectionReason: 'The family says otherwise.' },
  ]);
});

test('a claim that needs a better scan stays pending, and comes back to its place', async () => {
  const maya = await cast.newCaregiver(stack);
  const blurred = await cast.addCertification(maya);
  await stack.advance(MINUTE_MS);
  const role = await cast.addExperience(maya);
  await expect(cast.requestScan(operator, role)).rejects.toMatchObject({ code: 'no_scan' });
  await cast.requestScan(operator, blurred, 'The date is smudged.');

  expect(await queued(maya)).toMatchObject([{ id: role.id }]);
  expect((await inboxOf(maya))[0].body).toContain('The date is smudged.');
  const profile = await shown(maya);
  expect(profile.claims[0]).toMatchObject({ id: blurred.id, status: 'submitted' });
  expect(JSON.stringify(profile)).not.toContain('smudged');
  await expect(edit(maya, blurred)).rejects.toMatchObject(refusedAt('evidenceId'));

  await stack.advance(MINUTE_MS);
  const sharper = await cast.upload(maya, 'evidence', cast.samplePdf(['Sharper']));
  await edit(maya, blurred, { evidenceId: sharper.id });
  expect(await queued(maya)).toMatchObject([
    { id: blurred.id, scanRequest: null },
    { id: role.id },
  ]);
});

describe('identity', () => {
  const setPhotos = (caregiver, ...photos) =>
    caregiver.call(caregiverRoutes.change, { body: { photoIds: photos.map(({ id }) => id) } });
  const newPhoto = (caregiver) => cast.upload(caregiver, 'profile_photo', cast.samplePhoto());

  test('is hidden while pending, logs each viewing, and erases its files once verified', async () => {
    const maya = await cast.newCaregiver(stack);
    const identity = await cast.addIdentity(maya);
    const files = [identity.evidence, identity.selfie];
    const before = await shown(maya);
    expect(before).toMatchObject({ identity: null, claims: [], pendingVerification: false });
    expect(await queued(maya)).toMatchObject([{ photoUrls: [before.photos[0].url] }]);
    for (const file of files) {
      expect((await parent.fetch(file.url)).status).toBe(404);
      expect((await maya.fetch(file.url)).status).toBe(200);
      expect((await operator.fetch(file.url)).status).toBe(200);
      expect(await isStored(file)).toBe(true);
    }
    expect(await logged(maya)).toEqual(['Viewed a selfie', 'Viewed a photo ID']);
    await expect(cast.addIdentity(maya)).rejects.toMatchObject({ code: 'too_many_claims' });
    await expect(
      cast.verifyClaim(operator, identity, { confirmed: ['name', 'face'] })
    ).rejects.toMatchObject(refusedAt('confirmed'));

    await cast.verifyClaim(operator, identity);
    expect(await shown(maya)).toMatchObject({
      identity: { checkedOn: '2027-03-01' },
      claims: [],
      verifiedCertifications: 0,
    });
    for (const file of files) expect(await isStored(file)).toBe(false);
  });

  test('a new cover takes the badge away until it is compared with the approved one', async () => {
    const maya = await cast.newCaregiver(stack);
    const seenWithOldCover = await cast.addIdentity(maya);
    const [approved, stranger, recent] = [
      await newPhoto(maya),
      await newPhoto(maya),
      await newPhoto(maya),
    ];
    await setPhotos(maya, approved);
    await expect(cast.verifyClaim(operator, seenWithOldCover)).rejects.toMatchObject({
      code: 'claim_changed',
    });
    await cast.verifyClaim(operator, await cast.latestOf(maya, seenWithOldCover));

    expect((await setPhotos(maya, stranger, approved)).identity).toBeNull();
    const [comparison] = await queued(maya);
    await expect(
      maya.call(caregiverRoutes.removeClaim, { params: comparison })
    ).rejects.toMatchObject({ status: 404 });
    await cast.rejectClaim(operator, comparison, 'This is someone else.');
    expect((await shown(maya)).identity).toBeNull();
    expect(await setPhotos(maya, approved, stranger)).toMatchObject({
      identity: { checkedOn: '2027-03-01' },
      claims: [{ kind: 'identity' }],
    });

    await setPhotos(maya);
    await setPhotos(maya, recent);
    const [next] = await queued(maya);
    expect(next).toMatchObject({
      kind: 'cover_photo',
      evidence: recent,
      photoUrls: [approved.url],
    });
    expect(await isStored(approved)).toBe(true);
    expect((await parent.fetch(approved.url)).status).toBe(404);
    await cast.verifyClaim(operator, next);
    expect(await rowOf(maya)).toMatchObject({
      identity_verified: true,
      approved_photo_id: recent.id,
    });
    expect([await isStored(approved), await isStored(recent)]).toEqual([false, true]);

    await cast.takeBadgeBack(operator, await cast.latestOf(maya, seenWithOldCover));
    expect((await shown(maya)).identity).toBeNull();
  });

  test('has to be sent again after a change of name', async () => {
    const maya = await cast.newCaregiver(stack);
    await cast.verifyIdentity(operator, maya);
    await cast.verifyBackgroundReport(operator, maya);
    await cast.renameMember(maya, 'Somebody Else');
    expect(await shown(maya)).toMatchObject({ identity: null, backgroundReport: null });
    expect(await queued(maya)).toEqual([]);
    const waiting = { status: 'submitted', scanRequest: expect.stringContaining('name changed') };
    expect(await claimsOf(maya)).toMatchObject([waiting, waiting]);
    expect((await inboxOf(maya))[0].kind).toBe('claims_resubmitted');
  });
});

describe('confidential files', () => {
  test('are erased after a rejection, and when a better scan never comes', async () => {
    const maya = await cast.newCaregiver(stack);
    const [identity, report] = [await cast.addIdentity(maya), await cast.addBackgroundReport(maya)];
    await cast.rejectClaim(operator, report);
    await cast.requestScan(operator, identity);
    expect([await isStored(report.evidence), await isStored(identity.selfie)]).toEqual([
      false,
      true,
    ]);
    await stack.advance(SCAN_WAIT_DAYS * DAY_MS);
    expect([await isStored(identity.evidence), await isStored(identity.selfie)]).toEqual([
      false,
      false,
    ]);
  });
});

test('a background report gives its issuer and date, and lapses a year after that date', async () => {
  await stack.travelTo('2027-04-01T16:00:00Z');
  const maya = await cast.newCaregiver(stack);
  for (const issuedOn of ['2026-04-01', '2027-04-02']) {
    await expect(cast.addBackgroundReport(maya, { issuedOn })).rejects.toMatchObject(
      refusedAt('issuedOn')
    );
  }
  const report = await cast.addBackgroundReport(maya, { issuedOn: '2026-04-03' });
  const [{ evidence }] = await queued(maya);
  expect((await operator.fetch(evidence.url)).status).toBe(200);
  await cast.verifyClaim(operator, report);
  expect((await shown(maya)).backgroundReport).toEqual({
    issuer: 'Pine State Screening',
    issuedOn: '2026-04-03',
    checkedOn: '2027-04-01',
    lapsesOn: '2027-04-03',
  });
  expect(await logged(maya)).toEqual([
    'Verified a background report',
    'Viewed a background report',
  ]);
  expect(await isStored(report.evidence)).toBe(false);

  await stack.travelTo('2027-04-03T03:59:00Z');
  expect((await rowOf(maya)).background_report_verified).toBe(true);
  await stack.advance(MINUTE_MS);
  expect((await shown(maya)).backgroundReport).toBeNull();
  expect((await inboxOf(maya))[0].title).toBe('A background report has expired');
});
