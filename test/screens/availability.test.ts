import { bookSession, newCaregiver, newClient, postJob, setUsualWeek } from '@tendnest/dev/cast';
import { availabilityRoutes } from '@tendnest/shared';
import { fill, launchApp, phone, see, seeNo, stack, tap } from '../support/app';

async function choose(field, instant) {
  await tap(new RegExp(`^${field}`));
  await phone.pick(instant);
}

test('acceptance 2: with no slots, the jobs feed shows "Add availability to apply"', async () => {
  await postJob(await newClient(stack), { start: '2027-03-05T18:00' });
  const caregiver = await newCaregiver(stack);
  await launchApp(caregiver);
  await see('Evening babysitter');
  await see('Add availability to apply');

  await tap('Set my week');
  await tap('Friday evening');
  await tap('Friday night');
  await see(/5:00\sPM – 6:00\sAM next day/);
  await tap('Save my week');
  await see('Fits your week');
  await seeNo('Add availability to apply');
  expect((await caregiver.call(availabilityRoutes.mine)).slots).toEqual([
    { weekday: 5, startMin: 17 * 60, endMin: 6 * 60 },
  ]);
});

test('acceptance 3: time off that ends before it starts shows an error and is not saved', async () => {
  const caregiver = await newCaregiver(stack);
  await launchApp(caregiver, { screen: 'Availability' });
  await tap('Add time off');
  await choose('Start', '2027-03-10T15:00:00Z');
  await choose('End', '2027-03-09T15:00:00Z');
  await fill('Reason', 'Dentist');
  await tap('Save time off');
  await see('The end must be after the start');
  expect((await caregiver.call(availabilityRoutes.mine)).timeOff).toEqual([]);
});

test('time off names the session it covers, and keeps an unsaved change to the week', async () => {
  const [client, caregiver] = await Promise.all([newClient(stack), newCaregiver(stack)]);
  await setUsualWeek(caregiver, [{ weekday: 3, startMin: 17 * 60, endMin: 23 * 60 }]);
  await bookSession(client, caregiver, { start: '2027-03-10T18:00' });
  await launchApp(caregiver, { screen: 'Availability' });
  await tap('Monday evening');
  await tap('Add time off');
  await choose('Start', '2027-03-10T15:00:00Z');
  await choose('End', '2027-03-12T15:00:00Z');
  await tap('Save time off');
  await see('Session with Dana Whitlock');
  await see('Mon, Wed');
});
