import { caregiverRoutes, DAY_MS } from '@tendnest/shared';
import * as cast from '../../cast';
import { samplePortrait } from '../../samples/portrait';
import { sampleIdCard } from '../../samples/id-card';
import type { Catalogue } from '../scene';

const portraitOn = (colour: string): Promise<Buffer> =>
  samplePortrait('maya', { backgroundColor: [colour] });

const catalogue: Catalogue = async ({ stack, app, desk }) => {
  const maya = await cast.newCaregiver(stack, { photos: [await portraitOn('cfe8e3')] });
  const { link } = await cast.askReference(stack, maya, {
    title: 'Preschool teacher',
    tags: ['toddlers'],
  });
  await stack.advance(3 * DAY_MS);
  const operator = await cast.newOperator(stack);
  const identity = { as: maya, screen: 'MyCheck', params: { check: 'identity' } };
  const report = { ...identity, params: { check: 'background_report' } };
  const form = { as: maya, screen: 'EditClaim' };
  const opening = (name: string, path: string, row: string): Promise<void> =>
    desk(name, { as: operator, path, act: (window) => window.text(row).click() });

  await app('reference-page', { act: (phone) => phone.page.goto(link) });
  await cast.addAnsweredRole(stack, maya, { tags: ['infants', 'twins'] });
  await app('references', { as: maya, screen: 'ProfileStep', params: { step: 'experience' } });
  await opening('queue-answer', '/verification', 'Nanny to twins');

  await app('identity', { ...identity, fetches: true });
  await app('identity-form', { ...form, params: { kind: 'identity' } });
  await app('report-form', { ...form, params: { kind: 'background_report' } });
  const sent = await cast.addIdentity(maya, {
    document: await sampleIdCard(maya.displayName, await portraitOn('e2e8f0')),
    selfie: await portraitOn('fde7c8'),
  });
  await cast.requestScan(operator, await cast.addBackgroundReport(maya));
  await app('report-rescan', report);
  await opening('queue-identity', '/verification', 'Identity');

  await cast.verifyClaim(operator, sent);
  const cover = await cast.upload(maya, 'profile_photo', await portraitOn('dbe6fb'));
  await maya.call(caregiverRoutes.change, { body: { photoIds: [cover.id] } });
  await app('identity-new-cover', identity);
  await app('photos-new-cover', { as: maya, screen: 'ProfileStep', params: { step: 'photos' } });
  await app('rows', {
    as: maya,
    screen: 'MyProfile',
    act: (phone) => phone.text('New scan needed').scrollIntoViewIfNeeded(),
  });
  await opening('queue-cover', '/verification', 'New cover photo');

  await desk('badges-empty', { as: operator, path: '/badges', fetches: true });
  const untyped = await cast.addCertification(maya);
  await cast.verifyClaim(operator, untyped);
  await app('certificate-form', {
    ...form,
    params: { kind: 'certification', claimId: untyped.id },
  });
  await opening('badges', `/badges?caregiver=${maya.id}`, 'Paediatric first aid');
};

export default catalogue;
