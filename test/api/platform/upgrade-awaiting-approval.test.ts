import { randomUUID } from 'node:crypto';
import { signInMember } from '@tendnest/dev/cast';
import { paymentRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { formatOneStackForFile } from '../../support/format-1';

async function challengedRetry(rowsOf) {
  const declined = (await rowsOf('holds')).find(
    ({ purpose, state }) => purpose === 'fresh' && state === 'declined'
  );
  const retry = { id: randomUUID(), position: 3, purpose: 'debt', state: 'challenged' };
  return { holds: [{ ...declined, ...retry, reason: null }] };
}

const stack = await formatOneStackForFile({ inPlace: true, moreRows: challengedRetry });

test('a debt that awaited the bank under release 1.0.0 still does', async () => {
  const stagesOf = async (name) => {
    const member = await signInMember(stack, `${name}@example.com`);
    return (await member.call(paymentRoutes.history)).items.map(({ account }) => account.stage);
  };
  expect(await stagesOf('theo')).toEqual(['needs_approval', 'paid']);
  expect(await stagesOf('dana')).not.toContain('needs_approval');
});
