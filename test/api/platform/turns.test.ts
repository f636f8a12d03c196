import { newMember, samplePhoto, upload } from '@tendnest/dev/cast';
import { authRoutes, MEGABYTE } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { beginUpload, filesOn } from '../../support/stored-files';

const stack = await stackForFile({ settings: { TRUSTED_PROXIES: '127.0.0.1' } });
const caregiver = () => newMember(stack, { role: 'caregiver' });
const [eager, other] = [await caregiver(), await caregiver()];

/** How many of a flood's requests are answered while somebody else waits for their own. */
async function answeredMeanwhile(count, flooding, somebodyElses) {
  let answered = 0;
  const flood = Array.from({ length: count }, (_, n) => flooding(n).then(() => (answered += 1)));
  await Promise.race(flood);
  const before = answered;
  await somebodyElses();
  const meanwhile = answered - before;
  await Promise.all(flood);
  return meanwhile;
}

test("110 photos at once are all kept, and another member's does not wait behind them", async () => {
  const send = (member) => () => upload(member, 'profile_photo', samplePhoto());
  expect(await answeredMeanwhile(110, send(eager), send(other))).toBeLessThan(30);
});

test("a large photo waits for one or two of another member's", async () => {
  const photo = samplePhoto({ width: 1001, height: 1000 });
  const send = (member) => () => upload(member, 'profile_photo', photo);
  expect(await answeredMeanwhile(5, send(eager), send(other))).toBeLessThanOrEqual(2);
});

test('uploads that are abandoned while they wait give up their turns', async () => {
  const before = await filesOn(stack);
  const sending = Array.from({ length: 25 }, () => beginUpload(eager, MEGABYTE));
  await expect.poll(() => filesOn(stack), { timeout: 30_000 }).toHaveLength(before.length + 10);
  for (const one of sending.reverse()) one.destroy();
  expect(await upload(eager, 'profile_photo', samplePhoto())).toMatchObject({ kind: 'photo' });
});

test("a sign-in does not wait behind another network's", async () => {
  async function signIn(network, email, expected) {
    const { status } = await stack.nobody.fetch(authRoutes.signIn.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': network },
      body: JSON.stringify({ email, password: other.password }),
    });
    expect(status).toBe(expected);
  }
  const guess = (n) => signIn('192.0.2.1', `guess-${n}@example.com`, 401);
  const fromElsewhere = () => signIn('192.0.2.2', other.email, 200);
  expect(await answeredMeanwhile(50, guess, fromElsewhere)).toBeLessThan(20);
});
