import { newCaregiver, newClient, postJob } from '@tendnest/dev/cast';
import { applicationRoutes, DAY_MS, familyRoutes, shifted } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

const child = (age) => ({ name: 'Theo', kind: 'child', ageYears: null, notes: '', ...age });
const dependantsOf = async (client) => (await client.call(familyRoutes.mine)).dependants;
const agesOf = async (client) =>
  (await dependantsOf(client)).map(({ ageYears, ageMonths }) => [ageYears, ageMonths]);

async function edit(client, change) {
  const [shown] = await dependantsOf(client);
  const request = { params: { id: shown.id }, body: { ...shown, ...change } };
  const { ageYears, ageMonths } = await client.call(familyRoutes.editDependant, request);
  return [ageYears, ageMonths];
}

test('ages move with time, in months until a baby is two', async () => {
  const ages = [{ ageMonths: 7 }, { ageYears: 4 }, { ageYears: 0 }, {}];
  const client = await newClient(stack, { dependants: ages.map(child) });
  const unknown = [null, null];
  expect(await agesOf(client)).toEqual([[0, 7], [4, null], [0, null], unknown]);

  await stack.advance(190 * DAY_MS);
  expect(await agesOf(client)).toEqual([[1, 13], [4, null], [0, null], unknown]);
  const { id } = await postJob(client, {
    start: shifted(stack.clock.now(), DAY_MS),
    dependantIds: [client.dependants[0].id],
  });
  const caregiver = await newCaregiver(stack);
  const offer = await caregiver.call(applicationRoutes.offer, { params: { id } });
  expect(offer.dependants).toEqual([{ kind: 'child', ageYears: 1, ageMonths: 13 }]);

  await stack.advance(545 * DAY_MS);
  expect(await agesOf(client)).toEqual([[2, null], [6, null], [2, null], unknown]);
});

test('saving the notes puts no birthday off', async () => {
  const client = await newClient(stack, { dependants: [child({ ageYears: 4 })] });
  await stack.advance(360 * DAY_MS);
  expect(await edit(client, { notes: 'Naps at one' })).toEqual([4, null]);
  await stack.advance(10 * DAY_MS);
  expect(await agesOf(client)).toEqual([[5, null]]);
});

test('whichever of the years and the months is changed counts', async () => {
  const client = await newClient(stack, { dependants: [child({ ageMonths: 11 })] });
  expect(await edit(client, { ageMonths: 13 })).toEqual([1, 13]);
  expect(await edit(client, { ageMonths: undefined })).toEqual([1, 13]);
  expect(await edit(client, { ageYears: null })).toEqual([1, 13]);
  expect(await edit(client, { ageYears: 3 })).toEqual([3, null]);
  expect(await edit(client, { ageYears: null })).toEqual([null, null]);
});
