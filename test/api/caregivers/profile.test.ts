import {
  addCertification,
  newCaregiver,
  newOperator,
  sampleVideo,
  verifyCaregiver,
} from '@tendnest/dev/cast';
import { caregiverRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

test('a new caregiver is complete and listed', async () => {
  const maya = await newCaregiver(stack, { video: await sampleVideo() });
  await verifyCaregiver(await newOperator(stack), maya);
  await addCertification(maya);
  await stack.settle();
  const profile = await maya.call(caregiverRoutes.mine);
  expect(profile).toMatchObject({ listed: true, verifiedMonths: 36, missingSteps: [] });
  expect((await maya.fetch(profile.video.url)).status).toBe(200);
});
