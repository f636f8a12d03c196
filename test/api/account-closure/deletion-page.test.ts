import * as cast from '@tendnest/dev/cast';
import { HOUR_MS, meRoutes, shifted } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { submitForm } from '../../support/web-forms';

const stack = await stackForFile();
const submit = (fields) => submitForm(stack, '/delete-account', fields);

test('the page shows the cost, and deletes only with the password and at that cost', async () => {
  const [client, caregiver] = await Promise.all([
    cast.newClient(stack),
    cast.newFreeCaregiver(stack),
  ]);
  const { email, password } = client;
  const refused = await submit({ step: 'password', email, password: 'not-my-password' });
  expect([refused.status, refused.carried.token]).toEqual([401, undefined]);

  const beforeBooking = await submit({ step: 'password', email, password });
  await cast.bookSession(client, caregiver, { start: shifted(stack.clock.now(), 2 * HOUR_MS) });
  const { status, page, carried } = await submit({ ...beforeBooking.carried, password });
  expect(status).toBe(409);
  expect(page).toContain('Cancelling them now costs $30.00');
  expect((await submit(carried)).page).toContain('Enter your password');
  expect(await client.call(meRoutes.read)).toMatchObject({ id: client.id });

  expect((await submit({ ...carried, password })).page).toContain('Your account is deleted');
  await expect(client.call(meRoutes.read)).rejects.toMatchObject({ status: 401 });
  expect((await submit({ ...carried, password })).page).toContain('already deleted');
});

test('a texted code signs in too, and makes no account for an unknown number', async () => {
  const member = await cast.newMember(stack);
  const phone = await cast.addPhone(stack, member);
  await stack.advance(HOUR_MS);
  const signIn = async (number) => {
    const { carried } = await submit({ step: 'phone', phone: number });
    await stack.settle();
    return submit({ ...carried, code: await cast.codeSentTo(stack, number) });
  };
  expect((await signIn('+12075550188')).status).toBe(404);
  const { carried } = await signIn(phone);
  expect((await submit({ ...carried, password: member.password })).page).toContain('is deleted');
});
