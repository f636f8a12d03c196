import { MINUTE_MS } from '@tendnest/shared';
import {
  acceptQuickCare,
  addCard,
  bookSession,
  metresNorthOf,
  newCaregiver,
  newClient,
  requestQuickCare,
  setUsualWeek,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app }) => {
  const client = await newClient(stack);
  const maya = await newCaregiver(stack, { displayName: 'Maya Okafor' });
  const tom = await newCaregiver(stack, { displayName: 'Tom Brennan' });
  await Promise.all([setUsualWeek(maya), setUsualWeek(tom)]);

  const form = { as: client, screen: 'QuickCare' } as const;
  await app('form-no-card', { ...form, act: (phone) => phone.tap('Within 24 hours') });
  await addCard(client);
  await app('form', { ...form, fetches: true });
  await app('form-end', {
    ...form,
    act: (phone) => phone.text('We hold the cost now').scrollIntoViewIfNeeded(),
  });

  const waiting = (jobId: string) =>
    ({ as: client, screen: 'QuickCareWaiting', params: { jobId } }) as const;
  const request = await requestQuickCare(client);
  const offer = { screen: 'QuickCareOffer', params: { jobId: request.id } } as const;
  await stack.advance(8 * MINUTE_MS);
  await app('waiting', { ...waiting(request.id), fetches: true });
  await app('banner', { as: maya, screen: 'Schedule' });
  await app('offer', { ...offer, as: maya, fetches: true });
  await app('arrival', {
    ...offer,
    as: maya,
    act: async (phone) => {
      await phone.tap('Accept');
      await phone.tap('30 min');
    },
  });

  await acceptQuickCare(maya, request, 30);
  await app('accepted', waiting(request.id));
  await app('yours', { ...offer, as: maya });
  await app('taken', { ...offer, as: tom });

  const unanswered = await requestQuickCare(client);
  await stack.advance(30 * MINUTE_MS);
  await app('expired', waiting(unanswered.id));

  await stack.advance(30 * MINUTE_MS);
  await app('no-show', waiting(request.id));
  await app('first-try-went-through', {
    ...form,
    once: true,
    async act(phone) {
      await phone.loseSignalDuring('**/quick-care');
      await phone.fill('Rate', '25');
      await phone.tap('Hold and alert');
      await phone.see('Waiting to hear back');
      await phone.fill('Rate', '20');
      await phone.setDevice({ online: true });
      await phone.see('Your first try did reach us');
      await phone.tap('Hold and alert');
      await phone.see('Your first try went through');
    },
  });

  await requestQuickCare(client);
  await app('daily-limit', waiting((await requestQuickCare(client)).id));

  await addCard(client, 'declines');
  await app('declined', waiting((await requestQuickCare(client)).id));

  const relative = await newClient(stack, {
    profile: {
      address: {
        ...client.address,
        ...metresNorthOf(client.address, 200_000),
        street: '3 Orchard Row',
        town: 'Greenville',
      },
    },
  });
  await bookSession(relative, tom, { start: '2027-03-05T18:00', address: client.address });
  await app('far-address', {
    ...form,
    as: relative,
    act: (phone) => phone.control(/^Use 14 Alder Lane/).scrollIntoViewIfNeeded(),
  });
};
export default catalogue;
