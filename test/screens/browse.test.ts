import { newCaregiver, newClient, setUsualWeek } from '@tendnest/dev/cast';
import {
  control,
  eventually,
  fill,
  launchApp,
  phone,
  see,
  seeNo,
  stack,
  tap,
} from '../support/app';

beforeAll(async () => {
  const people = [
    { displayName: 'Lucía Ferrer', languages: ['en', 'es'], hourlyRate: '24.00' },
    { displayName: 'Tom Abbey', hourlyRate: '17.00' },
    { displayName: 'Nia Brooks', hourlyRate: '18.00' },
  ];
  for (const wishes of people) await setUsualWeek(await newCaregiver(stack, wishes));
});

test('an empty result says which filter to loosen, and filters outlast a restart', async () => {
  await launchApp(await newClient(stack), { screen: 'Browse' });
  await see('Lucía Ferrer');
  await tap('Filters');
  await tap('Spanish');
  await fill('Highest rate', '20,50');
  await tap('Show caregivers');
  await see('Finds 2 caregivers');
  await tap(/Without “Up to \$20.50\/h”/);
  await see('Lucía Ferrer');

  await phone.restart();
  await phone.go('Browse');
  await see('Lucía Ferrer');
  await seeNo('Tom Abbey');
  await tap('Remove Speaks Spanish');
  await see('Tom Abbey');
});

test('a favourite is kept, and one that could not be sent is taken back', async () => {
  await launchApp(await newClient(stack), { screen: 'Browse' });
  await tap('Add Tom Abbey to favourites');
  await tap('Favourites');
  await seeNo('Nia Brooks');
  await see('Tom Abbey');

  await phone.setDevice({ online: false });
  await tap('Remove Tom Abbey from favourites');
  await see("You're offline.");
  await eventually(() => expect(control('Remove Tom Abbey from favourites')).toBeTruthy());
});

test('an invitation starts from the time that was searched for', async () => {
  await launchApp(await newClient(stack), { screen: 'Browse' });
  await see('Near Portland');
  await tap('Filters');
  await tap('Sat, Mar 6');
  await tap('Increase length');
  await tap('Show caregivers');
  await see('Free Saturday evening');
  await tap(/^Tom Abbey/);
  await tap('Invite');
  await see('$59.50');
  await tap('Post and invite');
  await see(/Sat, Mar 6 · 6:00\sPM – 9:30\sPM/);
});
