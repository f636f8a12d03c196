import {
  addCertification,
  addExperience,
  newCaregiver,
  newMember,
  newOperator,
  rejectClaim,
  renameMember,
  samplePhoto,
  upload,
  verifyCaregiver,
  verifyClaim,
} from '@tendnest/dev/cast';
import {
  caregiverRoutes,
  dateText,
  MINUTE_MS,
  operatorRoutes,
  verificationRoutes,
} from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { inboxOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';
import { claimsOf, edit } from './claim-steps';

const stack = await stackForFile();
const operator = await newOperator(stack);
const parent = await newMember(stack, { role: 'client' });

const shown = ({ id }) => parent.call(caregiverRoutes.profile, { params: { id } });

async function wholeQueue(cursor) {
  const { items, nextCursor } = await operator.call(verificationRoutes.queue, {
    query: { limit: 2, cursor },
  });
  return nextCursor ? [...items, ...(await wholeQueue(nextCursor))] : items;
}

describe('the queue', () => {
  test('puts verified caregivers first and then the oldest, with the evidence', async () => {
    const [newcomer, trusted] = [
      await newCaregiver(stack),
      await newCaregiver(stack, { displayName: 'Ines Duarte' }),
    ];
    await verifyCaregiver(operator, trusted);
    const waiting = [
      await addExperience(newcomer),
      await addCertification(newcomer),
      await addExperience(newcomer, { title: 'Au pair' }),
    ];
    await stack.advance(MINUTE_MS);
    const urgent = await addCertification(trusted);

    const queue = await wholeQueue();
    expect(queue.map(({ id }) => id)).toEqual([urgent, ...waiting].map(({ id }) => id));
    expect(queue[0]).toMatchObject({
      priority: true,
      caregiver: { displayName: 'Ines Duarte', town: 'Portland' },
    });
    expect(queue[1]).toMatchObject({ priority: false, referee: { name: 'Helen Brandt' } });
    expect((await operator.fetch(queue[0].evidence.url)).headers.get('content-type')).toBe(
      'application/pdf'
    );
  });

  test('a decision applies only to the version that the operator saw', async () => {
    const maya = await newCaregiver(stack);
    const seen = await addExperience(maya);
    const stretched = await edit(maya, seen, { startMonth: '2001-01' });
    await expect(verifyClaim(operator, seen)).rejects.toMatchObject({ code: 'claim_changed' });
    await expect(rejectClaim(operator, seen)).rejects.toMatchObject({ code: 'claim_changed' });
    expect((await shown(maya)).verifiedExperience).toBe(false);

    const outcomes = await Promise.allSettled([
      verifyClaim(operator, stretched),
      rejectClaim(operator, stretched),
      verifyClaim(operator, stretched),
    ]);
    expect(outcomes.map(({ reason }) => reason?.code).sort()).toEqual([
      'claim_decided',
      'claim_decided',
      undefined,
    ]);
    expect(await inboxOf(maya)).toHaveLength(1);
  });

  test('nothing is verified by a document that it does not have', async () => {
    const { id, version } = await addExperience(await newCaregiver(stack));
    await expect(
      operator.call(verificationRoutes.verify, {
        params: { id },
        body: { version, checkedBy: 'document' },
      })
    ).rejects.toThrow('This item has no document to check');
  });
});

describe('badges', () => {
  test('say what was checked and when, and give away neither evidence nor referee', async () => {
    const maya = await newCaregiver(stack, { yearsExperience: 12 });
    const [role, certificate] = [await addExperience(maya), await addCertification(maya)];
    expect(await shown(maya)).toMatchObject({
      verifiedExperience: false,
      pendingVerification: true,
    });

    await verifyClaim(operator, role);
    await verifyClaim(operator, certificate);
    const profile = await shown(maya);
    expect(profile).toMatchObject({
      yearsExperience: 12,
      verifiedExperience: true,
      verifiedMonths: 36,
      verifiedCertifications: 1,
      pendingVerification: false,
      claims: [
        { id: certificate.id, status: 'verified', checkedBy: 'document', checkedOn: '2027-03-01' },
        { id: role.id, status: 'verified', checkedBy: 'referee', checkedOn: '2027-03-01' },
      ],
    });
    expect(JSON.stringify(profile)).not.toMatch(
      new RegExp(`Brandt|${certificate.evidence.id}`, 'i')
    );
    expect((await parent.fetch(certificate.evidence.url)).status).toBe(404);
    expect((await inboxOf(maya)).map(({ title }) => title)).toContain(
      'Your experience is verified'
    );
    const [latest] = (await operator.call(operatorRoutes.auditLog)).items;
    expect(latest.summary).toBe('Verified a certification by its document');
  });

  test('are lost by an edit, though not by a save that changes nothing', async () => {
    const maya = await newCaregiver(stack);
    const role = await addExperience(maya);
    await verifyClaim(operator, role);
    expect(await edit(maya, role)).toMatchObject({ status: 'verified' });
    expect(await addExperience(maya)).toMatchObject({ id: role.id, status: 'verified' });

    await edit(maya, role, { title: 'Nanny to triplets' });
    expect(await shown(maya)).toMatchObject({
      verifiedExperience: false,
      verifiedMonths: 0,
      claims: [{ status: 'submitted', checkedOn: null }],
    });
  });

  test('are all checked again after a change of name', async () => {
    const maya = await newCaregiver(stack);
    await verifyCaregiver(operator, maya);
    await verifyClaim(operator, await addCertification(maya));
    await rejectClaim(operator, await addCertification(maya, { title: 'Lifeguard' }));
    const seenUnderOldName = await addCertification(maya, { title: 'Food hygiene' });

    await renameMember(maya, 'Somebody Else');
    const profile = await shown(maya);
    expect(profile).toMatchObject({ verifiedExperience: false, verifiedCertifications: 0 });
    expect(profile.claims.map(({ status }) => status)).toEqual(Array(3).fill('submitted'));
    await expect(verifyClaim(operator, seenUnderOldName)).rejects.toMatchObject({
      code: 'claim_changed',
    });
  });
});

describe('claims', () => {
  test('a rejected one is hidden from families until it is resubmitted', async () => {
    const maya = await newCaregiver(stack);
    const blurred = await addCertification(maya);
    await rejectClaim(operator, blurred, 'The scan is blurred.');
    expect(await shown(maya)).toMatchObject({ claims: [], pendingVerification: false });
    expect(await claimsOf(maya)).toMatchObject([
      { status: 'rejected', rejectionReason: 'The scan is blurred.' },
    ]);
    expect((await inboxOf(maya))[0].body).toContain('The scan is blurred.');

    const sharper = await upload(maya, 'evidence', samplePhoto());
    expect(await edit(maya, blurred, { evidenceId: sharper.id })).toMatchObject({
      status: 'submitted',
      evidence: sharper,
    });
    expect(JSON.stringify(await shown(maya))).not.toContain('blurred');
    expect((await maya.fetch(blurred.evidence.url)).status).toBe(404);
  });

  test('only the owner edits or removes one, and its badge and evidence go with it', async () => {
    const [maya, rival] = [await newCaregiver(stack), await newCaregiver(stack)];
    const certificate = await addCertification(maya);
    await verifyClaim(operator, certificate);
    const remove = (member) =>
      member.call(caregiverRoutes.removeClaim, { params: { id: certificate.id } });
    await expect(edit(rival, certificate)).rejects.toMatchObject({ status: 404 });
    await expect(remove(rival)).rejects.toMatchObject({ status: 404 });

    await remove(maya);
    expect(await shown(maya)).toMatchObject({ claims: [], verifiedCertifications: 0 });
    expect((await maya.fetch(certificate.evidence.url)).status).toBe(404);
  });

  test('impossible ones are refused beside their field', async () => {
    const maya = await newCaregiver(stack);
    for (const [add, stated, field] of [
      [addExperience, { startMonth: '2027-04', endMonth: null }, 'startMonth'],
      [addExperience, { startMonth: '2020-13' }, 'startMonth'],
      [addExperience, { endMonth: '2027-04' }, 'endMonth'],
      [addExperience, { endMonth: '2021-08' }, 'endMonth'],
      [addExperience, { referee: null }, 'evidenceId'],
      [addExperience, { referee: { name: 'Helen', contact: 'ask me' } }, 'referee.contact'],
      [addCertification, { expiresOn: '2027-03-01' }, 'expiresOn'],
      [addCertification, { expiresOn: '2028-02-30' }, 'expiresOn'],
    ]) {
      await expect(add(maya, stated)).rejects.toMatchObject({
        fields: { [field]: expect.any(String) },
      });
    }
    expect(await claimsOf(maya)).toEqual([]);
    await expect(
      addExperience(maya, { startMonth: '2027-03', endMonth: '2027-03' })
    ).resolves.toMatchObject({ status: 'submitted' });
  });

  test('a profile holds twenty of a kind', async () => {
    const maya = await newCaregiver(stack);
    const outcomes = await Promise.allSettled(
      Array.from({ length: 21 }, (_, index) => addExperience(maya, { title: `Family ${index}` }))
    );
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['too_many_claims']);
  });

  test('a certification warns 30 days ahead, and expires as its day begins at home', async () => {
    const maya = await newCaregiver(stack, { home: { town: 'Berlin', lat: 52.5, lng: 13.4 } });
    const certificate = await addCertification(maya, { expiresOn: '2027-04-10' });
    await verifyClaim(operator, certificate);
    await maya.call(caregiverRoutes.change, {
      body: { home: { town: 'Portland', lat: 43.66, lng: -70.26 } },
    });
    const kinds = async () => (await inboxOf(maya)).map(({ kind }) => kind);

    await stack.travelTo('2027-03-11T04:59:00Z');
    expect(await kinds()).toEqual(['claim_verified']);
    await stack.advance(MINUTE_MS);
    expect((await inboxOf(maya))[0].body).toContain(`expires on ${dateText('2027-04-10')}`);

    await stack.travelTo('2027-04-10T03:59:00Z');
    expect((await shown(maya)).verifiedCertifications).toBe(1);
    await stack.advance(MINUTE_MS);
    expect(await shown(maya)).toMatchObject({ verifiedCertifications: 0, claims: [] });
    expect(await claimsOf(maya)).toMatchObject([{ status: 'expired' }]);
    expect(await kinds()).toEqual([
      'certification_expired',
      'certification_expiring',
      'claim_verified',
    ]);

    expect(await edit(maya, certificate, { expiresOn: '2029-04-10' })).toMatchObject({
      status: 'submitted',
    });
  });
});
