import * as cast from '@tendnest/dev/cast';
import { calendarFeedRoutes, statementRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile({
  settings: {
    PUBLIC_URL: '',
    SMTP_URL: '',
    MAIL_FROM: '',
    PAYMENTS_URL: '',
    PAYMENTS_API_KEY: '',
    PAYMENTS_WEBHOOK_KEY: '',
  },
});

test('a server that does not know its own address says so, and gives no broken link', async () => {
  const caregiver = await cast.newCaregiver(stack);
  const refusal = { status: 503, code: 'links_not_set_up' };
  await expect(
    caregiver.call(statementRoutes.link, { body: { year: 2027 } })
  ).rejects.toMatchObject(refusal);
  await expect(caregiver.call(calendarFeedRoutes.turnOn)).rejects.toMatchObject(refusal);
});
