import { overviewRoute, searchRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { hoursAhead, newPair } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const { client, caregiver } = await newPair(stack);
const { caregivers, match, nearMisses } = searchRoutes;

test.each([caregivers, match, nearMisses, overviewRoute])(
  '$path calls nobody free beyond the calendar',
  async (route) => {
    const query = { start: hoursAhead(stack, 3 * 365 * 24).toISOString(), durationMin: 120 };
    await expect(client.call(route, { params: { id: caregiver.id }, query })).rejects.toMatchObject(
      { status: 400, message: 'Choose a start within the next two years' }
    );
  }
);
