import { PROFILE_STEPS } from '@tendnest/shared';
import {
  addCertification,
  addExperience,
  newCaregiver,
  newMember,
  newOperator,
  rejectClaim,
  sampleVideo,
} from '../../cast';
import { samplePortrait } from '../../samples/portrait';
import type { Catalogue } from '../scene';
import { seasonedCaregiver } from '../seasoned-caregiver';

const catalogue: Catalogue = async ({ stack, app, desk }) => {
  const operator = await newOperator(stack);
  const queue = { as: operator, path: '/verification' };
  await desk('queue-empty', { ...queue, fetches: true });

  const beginner = await newMember(stack, { role: 'caregiver' });
  const setup = { as: beginner, screen: 'ProfileStep' };
  await app('setup', { as: beginner, screen: 'CaregiverSetup', fetches: true });
  for (const step of PROFILE_STEPS) {
    await app(`setup-${step}`, { ...setup, params: { step, inSetup: true } });
  }
  await app('setup-offer-refused', {
    ...setup,
    params: { step: 'offer', inSetup: true },
    act: (phone) => phone.tap('Save and continue'),
  });
  const photo = {
    name: 'IMG_2041.jpg',
    mimeType: 'image/jpeg',
    buffer: await samplePortrait('robin'),
  };
  await app('upload-under-way', {
    ...setup,
    params: { step: 'photos' },
    async act(phone) {
      // Stands for a slow connection: the request is begun and never sent.
      await phone.see('Choose photos');
      await phone.settle();
      await phone.page.evaluate('XMLHttpRequest.prototype.send = () => {}');
      await phone.chooseFiles(photo, () => phone.tap('Choose photos'));
      await phone.see('Uploading');
    },
  });
  await app('upload-failed', {
    ...setup,
    params: { step: 'photos' },
    async act(phone) {
      await phone.see('Choose photos');
      await phone.setDevice({ online: false });
      await phone.chooseFiles(photo, () => phone.tap('Choose photos'));
      await phone.see('Try again');
    },
  });
  const film = {
    name: 'hello.mp4',
    mimeType: 'video/mp4',
    buffer: await sampleVideo({ seconds: 180 }),
  };
  await app('upload-refused', {
    ...setup,
    params: { step: 'video' },
    async act(phone) {
      await phone.chooseFiles(film, () => phone.tap('Choose a video'));
      await phone.see('The limit is 90 seconds');
    },
  });
  await app('mine-empty', { as: beginner, screen: 'MyProfile' });

  const maya = await seasonedCaregiver(stack, operator);
  const lifeguard = await addCertification(maya, { title: 'Pool lifeguard' });
  await rejectClaim(operator, lifeguard);
  await app('mine', { as: maya, screen: 'MyProfile', fetches: true });
  await app('mine-work', {
    as: maya,
    screen: 'MyProfile',
    act: (phone) => phone.text('Your bookings stay').scrollIntoViewIfNeeded(),
  });
  for (const step of PROFILE_STEPS) {
    await app(`edit-${step}`, { as: maya, screen: 'ProfileStep', params: { step } });
  }
  await app('photo-options', {
    as: maya,
    screen: 'ProfileStep',
    params: { step: 'photos' },
    act: (phone) => phone.tap('Photo 3'),
  });

  const claim = { as: maya, screen: 'EditClaim', params: { kind: 'experience' } };
  await app('claim-experience', claim);
  await app('claim-month', { ...claim, act: (phone) => phone.tap('Until') });
  await app('claim-reference', {
    ...claim,
    async act(phone) {
      await phone.tap('Give a reference');
      await phone.text('Only our team sees it').scrollIntoViewIfNeeded();
    },
  });
  await app('claim-rejected', {
    ...claim,
    params: { kind: 'certification', claimId: lifeguard.id },
  });

  const ines = await newCaregiver(stack, { displayName: 'Inês Duarte' });
  await addCertification(ines, { title: 'Dementia care, level 2', expiresOn: '2029-01-31' });
  await addExperience(ines, { title: 'Live-in companion', careType: 'elder' });
  await desk('queue-reference', {
    ...queue,
    act: (window) => window.text('Weekend sitter').click(),
  });
  await desk('queue-document', { ...queue, act: (window) => window.text('Dementia care').click() });
};

export default catalogue;
