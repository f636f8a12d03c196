import { newClient, newMember } from '@tendnest/dev/cast';
import { familyRoutes } from '@tendnest/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { fill, launchApp, see, seeNo, stack, tap } from '../support/app';

const tapMap = (latitude, longitude) =>
  fireEvent.press(screen.getByTestId('map'), {
    nativeEvent: { coordinate: { latitude, longitude } },
  });

test('a street with no town asks for the town', async () => {
  await launchApp(await newMember(stack, { role: 'client' }));
  await tap('Home address');
  await fill('Search for an address or town', '12 Pine Street');
  await see('Which town is it in?');
});

test('a changed street or town asks for the pin again, and an added flat does not', async () => {
  const client = await newClient(stack);
  await launchApp(client, { screen: 'FamilyProfile' });
  await see('14 Alder Lane');
  await tap(/^Home address/);
  await fill('Street and number', '14 Alder Lane Apt 2, side door');
  await see('The pin is placed');

  await fill('Street and number', '3 Mill Row');
  await see('The street has changed');
  await tap('Use this address');
  await see('Place the pin on the door');
  expect(screen.getAllByText(/^Place the pin on the door/)).toHaveLength(1);
  tapMap(43.6712, -70.2801);
  await see('The pin is placed');

  await tap(/^Town/);
  await fill('Search for an address or town', 'Lewiston ME');
  await tap(/Maine/);
  await tap('Use this address');
  await see('Place the pin on the door');
  tapMap(44.1012, -70.2101);
  await tap('Use this address');
  await seeNo('Pin the door');
  await tap('Save changes');
  await see('Your changes are saved');
  expect((await client.call(familyRoutes.mine)).profile.address).toEqual({
    street: '3 Mill Row',
    town: 'Lewiston',
    lat: 44.1012,
    lng: -70.2101,
  });
});
