import { newCaregiver } from '@tendnest/dev/cast';
import { expect, test } from 'vitest';
import { scratchDatabase, scratchFolder, serve } from '../support/command';

test('the currency can be changed until there is a member, and then stops start-up', async () => {
  const settings = { DATABASE_URL: await scratchDatabase(), DATA_DIR: await scratchFolder() };
  await (await serve(settings)).stop();
  const inEuros = await serve({ ...settings, CURRENCY: 'EUR' });
  await newCaregiver(inEuros);
  await inEuros.stop();
  await expect(serve(settings)).rejects.toThrow('CURRENCY: must be EUR');
});

test('a currency in which no caregiver could be paid is refused', async () => {
  const settings = { DATABASE_URL: await scratchDatabase(), CURRENCY: 'CAD' };
  await expect(serve(settings)).rejects.toThrow("caregivers can't be paid in CAD");
});
