import {
  invite,
  newCaregiver,
  newClient,
  postJob,
  sampleVideo,
  sendMessage,
  setUsualWeek,
} from '@tendnest/dev/cast';
import { caregiverRoutes, DAY_MS, jobRoutes, shifted } from '@tendnest/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { control, launchApp, see, stack, tap } from '../support/app';

const openProfile = (viewer, { id }) =>
  launchApp(viewer, { screen: 'CaregiverProfile', params: { caregiverId: id } });

test('a video that fails says so, and can be tried again', async () => {
  await openProfile(
    await newClient(stack),
    await newCaregiver(stack, { video: await sampleVideo() })
  );
  await see('Nothing verified yet');
  expect(screen.queryByTestId('video')).toBeNull();
  await tap('Play video, 0:03');
  fireEvent(await screen.findByTestId('video'), 'error');
  await see("This video didn't play");
  await tap('Try again');
  expect(await screen.findByTestId('video')).toBeOnTheScreen();
});

test('a paused caregiver cannot be invited, but an existing chat still opens', async () => {
  const [parent, maya] = [await newClient(stack), await newCaregiver(stack)];
  const job = await postJob(parent, { start: shifted(stack.clock.now(), DAY_MS) });
  await invite(parent, job, maya);
  await parent.call(jobRoutes.close, { params: { id: job.id } });
  await sendMessage(maya, parent, 'Back in April!');
  await maya.call(caregiverRoutes.change, { body: { paused: true } });

  await openProfile(parent, maya);
  await see('Not taking new work');
  expect(control('Invite')).toBeDisabled();
  await tap('Message');
  await see('Back in April!');
});

test('a profile opened from a link shows its distance and how it suits the family', async () => {
  const maya = await newCaregiver(stack, { languages: ['es'] });
  await setUsualWeek(maya);
  await openProfile(await newClient(stack, { profile: { languages: ['es'] } }), maya);
  await see(/km away/);
  await see('About Maya');
  expect(screen.getAllByText('Speaks Spanish')).toHaveLength(2);
});

test('a profile that is gone offers the way back', async () => {
  await openProfile(await newClient(stack), { id: '00000000-0000-4000-8000-000000000000' });
  await see("We couldn't find that profile.");
  await tap('Go back');
  await see('Hello, Dana');
});
