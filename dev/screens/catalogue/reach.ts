import { randomUUID } from 'node:crypto';
import { DAY_MS, shifted } from '@tendnest/shared';
import {
  addCard,
  addPhone,
  bookSession,
  enquire,
  newClient,
  newFreeCaregiver,
  requestBooking,
  sendMessage,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app }) => {
  const [dana, maya] = [await newClient(stack), await newFreeCaregiver(stack)];
  await app('offer-phone', { as: maya, screen: 'OfferPhone' });
  await addPhone(stack, maya);
  await app('switches', { as: maya, screen: 'Alerts', fetches: true });
  await app('link-for-another', {
    as: dana,
    screen: 'LinkedNotification',
    params: { notificationId: randomUUID() },
  });

  const withMaya = { as: dana, screen: 'Chat', params: { personId: maya.id } };
  await app('profile-bar', {
    as: dana,
    screen: 'CaregiverProfile',
    params: { caregiverId: maya.id },
  });
  await app('enquiry', withMaya);
  await enquire(dana, maya, 'Hello Maya! Our daughter is four. Do you ever do Sunday mornings?');
  await sendMessage(
    maya,
    dana,
    'I do, from nine. Shall we start with one and see how she likes it?'
  );
  await addCard(dana);
  await bookSession(dana, maya, { start: shifted(stack.clock.now(), 6 * DAY_MS) });
  await app('next-session', withMaya);
  await requestBooking(dana, maya, { start: shifted(stack.clock.now(), 2 * DAY_MS) });
  await app('open-request', withMaya);
};

export default catalogue;
