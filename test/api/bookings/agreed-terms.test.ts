import { agreeChange, cancelSession, newFreeCaregiver } from '@tendnest/dev/cast';
import { applicationRoutes, jobRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { booked } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

async function everyViewOfJob({ client, caregiver }) {
  const [listed] = (await client.call(jobRoutes.mine, { query: { show: 'current' } })).items;
  const params = { id: listed.id };
  return [
    listed,
    await client.call(jobRoutes.detail, { params }),
    await caregiver.call(applicationRoutes.offer, { params }),
    (await caregiver.call(applicationRoutes.mine, { query: {} })).items[0].job,
  ];
}

test('a booked job shows its two sides the agreed rate and hours, and reopens as posted', async () => {
  const pair = await booked(stack, { start: '2027-03-05T08:00', recurrence: { weekdays: [5, 6] } });
  const { client, caregiver, session } = pair;
  const change = { scope: 'rest', start: '2027-03-06T09:30', durationMin: 240, rate: '24.00' };
  await agreeChange(caregiver, client, session, change);
  const views = await everyViewOfJob(pair);
  for (const job of views) {
    expect(job).toMatchObject({
      rate: '24.00',
      start: '2027-03-05T14:30:00.000Z',
      durationMin: 240,
      recurrence: { weekdays: [0, 6] },
    });
  }

  const posted = { rate: '20.00', durationMin: 180, recurrence: { weekdays: [5, 6] } };
  const params = { id: views[0].id };
  const stranger = await newFreeCaregiver(stack);
  expect(await stranger.call(applicationRoutes.offer, { params })).toMatchObject(posted);
  await cancelSession(caregiver, session, 'rest');
  expect(await client.call(jobRoutes.detail, { params })).toMatchObject(posted);
});

test('only the visits that were moved have new hours', async () => {
  const evening = { weekday: 5, startMin: 1080, endMin: 1140 };
  const pair = await booked(stack, {
    start: '2027-03-05T08:00',
    recurrence: { visits: [{ weekday: 5, startMin: 480, endMin: 540 }, evening] },
    durationMin: undefined,
  });
  await agreeChange(pair.client, pair.caregiver, pair.session, {
    scope: 'rest',
    start: '2027-03-04T23:30',
  });
  for (const { recurrence } of await everyViewOfJob(pair)) {
    expect(recurrence).toMatchObject({
      weekdays: [4, 5],
      visits: [{ weekday: 4, startMin: 1410, endMin: 30 }, evening],
    });
  }
});
