import { checkIn, readSession, samplePhoto, upload } from '@tendnest/dev/cast';
import { BackgroundService, DeadlinesService, FileStore } from '@tendnest/server/platform';
import { expect, onTestFinished, test, vi } from 'vitest';
import { minutesAfter } from '../../support/bookings';
import { parties } from '../../support/parties';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

test('a session completes itself and is charged while the deletion of a file hangs', async () => {
  const { client, caregiver, book, atProvider } = await parties(stack);
  await upload(caregiver, 'profile_photo', samplePhoto());
  // The unused photo is discarded after 24 hours, during the session.
  const session = await book(22);
  await stack.travelTo(session.start);
  await checkIn(caregiver, session);
  await stack.settle();

  const hanging = new Promise((resolve) => onTestFinished(resolve));
  const deleting = vi.spyOn(stack.server.get(FileStore), 'delete').mockReturnValue(hanging);
  function fireTimersAt(minutesAfterEnd) {
    stack.clock.set(minutesAfter(session.end, minutesAfterEnd));
    stack.server.get(DeadlinesService).wake();
    return stack.server.get(BackgroundService).settled(['discard upload']);
  }
  await fireTimersAt(0);
  await vi.waitFor(() => expect(deleting).toHaveBeenCalled(), 10_000);

  await fireTimersAt(120);
  expect((await readSession(client, session)).status).toBe('completed');
  expect(atProvider()).toMatchObject([{ captured: 6000 }]);
});
