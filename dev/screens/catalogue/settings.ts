import { HOUR_MS, shifted } from '@tendnest/shared';
import {
  addPhone,
  blockPerson,
  bookSession,
  checkIn,
  checkOut,
  confirmEmail,
  newCaregiver,
  newClient,
  setUsualWeek,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app }) => {
  const client = await newClient(stack, { email: 'dana.whitlock@example.com' });
  const caregiver = await newCaregiver(stack, { email: 'maya.okafor@example.com' });
  await confirmEmail(stack, client);
  await addPhone(stack, client, '+12075550142');
  await app('client', { as: client, screen: 'Settings' });
  await app('client-foot', {
    as: client,
    screen: 'Settings',
    act: (phone) => phone.control('Delete account').scrollIntoViewIfNeeded(),
  });
  await app('caregiver', { as: caregiver, screen: 'Settings' });
  await app('name', { as: caregiver, screen: 'ChangeName' });
  await app('toast', {
    as: caregiver,
    screen: 'ChangeName',
    once: true,
    act: (phone) => phone.tap(/^Save/).then(() => phone.see('Your name is saved.')),
  });
  await app('email', { as: client, screen: 'ChangeEmail' });
  await app('confirm-email', { as: caregiver, screen: 'ConfirmEmail' });
  await app('confirm-email-code', {
    as: caregiver,
    screen: 'ConfirmEmail',
    once: true,
    act: (phone) => phone.tap('Email me a code').then(() => phone.see('We sent a code')),
  });
  await app('phone-change', { as: client, screen: 'ChangePhone' });
  await app('phone-removal', {
    as: client,
    screen: 'ChangePhone',
    act: (phone) => phone.tap('Remove my number'),
  });
  await app('phone', { as: caregiver, screen: 'ChangePhone' });
  await app('phone-code', {
    as: caregiver,
    screen: 'ChangePhone',
    once: true,
    async act(phone) {
      await phone.fill('Mobile number', '+12075550177');
      await phone.fill('Your password', caregiver.password);
      await phone.tap('Text me a code');
      await phone.see('We sent a code');
    },
  });
  await app('sign-out', { as: client, screen: 'Settings', act: (phone) => phone.tap('Sign out') });
  await app('password', { as: client, screen: 'ChangePassword' });
  await app('alerts', { as: client, screen: 'Alerts' });
  await app('location', {
    as: caregiver,
    screen: 'LocationAccess',
    device: { locationAccess: 'unasked' },
  });
  await app('nobody-blocked', { as: client, screen: 'BlockedPeople', fetches: true });

  await setUsualWeek(caregiver);
  const inHours = (hours: number): { start: Date } => ({
    start: shifted(stack.clock.now(), hours * HOUR_MS),
  });
  const session = await bookSession(client, caregiver, inHours(5));
  await bookSession(client, caregiver, inHours(40));
  await app('block', {
    as: client,
    screen: 'BlockPerson',
    params: { personId: caregiver.id },
    fetches: true,
  });
  await app('delete-with-charge', { as: client, screen: 'CloseAccount', fetches: true });
  await stack.travelTo(session.start);
  await checkIn(caregiver, session);
  await app('delete-during-care', { as: client, screen: 'CloseAccount' });
  await checkOut(caregiver, session);
  await stack.settle();
  await app('delete-when-owed', { as: caregiver, screen: 'CloseAccount' });
  await blockPerson(client, caregiver.id);
  await app('blocked-people', { as: client, screen: 'BlockedPeople' });
};

export default catalogue;
