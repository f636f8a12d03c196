import { acceptApplicant } from '@tendnest/dev/cast';
import { bookingRoutes, cardRoutes, earningsRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { about, hoursAhead, newPair } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile({
  settings: { PAYMENTS_URL: '', PAYMENTS_API_KEY: '', PAYMENTS_WEBHOOK_KEY: '' },
});

test('without a provider, paying, adding a card and setting up payouts each say so', async () => {
  const { client, caregiver } = await newPair(stack, null);
  const booking = await acceptApplicant(client, caregiver, { start: hoursAhead(stack, 30) });
  const refusal = { status: 503, message: 'Payments are not set up yet.' };
  await expect(client.call(bookingRoutes.authorise, about(booking))).rejects.toMatchObject(refusal);
  await expect(client.call(cardRoutes.startSetup)).rejects.toMatchObject(refusal);
  await expect(caregiver.call(earningsRoutes.setupLink)).rejects.toMatchObject(refusal);
});
