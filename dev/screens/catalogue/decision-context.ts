import { DAY_MS, HOUR_MS, sessionRoutes, shifted } from '@tendnest/shared';
import {
  attendedSession,
  bookSession,
  newAd,
  newClient,
  newFreeCaregiver,
  newOperator,
  openDispute,
  replyToReview,
  report,
  reviewSession,
  sendMessage,
} from '../../cast';
import type { Driver } from '../../browser';
import type { Catalogue } from '../scene';

async function readChat(window: Driver): Promise<void> {
  await window.tap('Read their messages');
  await window.text('Pay me in cash').last().scrollIntoViewIfNeeded();
  await window.see('You can go once she is there');
}

const catalogue: Catalogue = async ({ stack, desk }) => {
  const [client, caregiver, operator] = await Promise.all([
    newClient(stack),
    newFreeCaregiver(stack),
    newOperator(stack),
  ]);
  const bookIn = (milliseconds: number): ReturnType<typeof bookSession> =>
    bookSession(client, caregiver, { start: shifted(stack.clock.now(), milliseconds) });
  await stack.travelTo((await bookIn(HOUR_MS)).end);
  const session = await attendedSession(stack, client, caregiver, { durationMin: 240 });
  await desk('missed-booking', { as: operator, path: '/bookings' });

  await sendMessage(caregiver, client, 'Their grandmother has rung. She is ten minutes away.');
  await sendMessage(client, caregiver, 'You can go once she is there.');
  const message = await sendMessage(caregiver, client, 'Pay me in cash next time, or else.');
  const ofMessage = await report(client, 'message', message.id);
  await desk('reported-message', {
    as: operator,
    path: `/reports?id=${ofMessage.id}`,
    act: readChat,
  });

  const text = 'She left two hours early, before anybody else had come.';
  const review = await reviewSession(client, session, { stars: 1, text });
  await replyToReview(caregiver, review, 'These people are liars. Stay away.');
  await operator.call(sessionRoutes.refund, {
    params: session,
    body: { amount: '40.00', reason: 'Two of the four hours were worked.' },
  });
  const dispute = await openDispute(client, session);
  await desk('dispute-chat', { as: operator, path: `/disputes?id=${dispute.id}`, act: readChat });
  const ofReview = await report(caregiver, 'review', review.id, { reason: 'dishonest' });
  const ofReply = await report(client, 'reply', review.id);
  await desk('reported-warning', { as: operator, path: `/reports?id=${ofReview.id}` });
  const opened = { as: operator, path: `/reports?id=${ofReply.id}` };
  await desk('reported-reply', opened);

  await desk('suspend-changed', {
    ...opened,
    once: true,
    async act(window) {
      await window.tap('Suspend Maya Okafor');
      await window.see('This cancels no sessions');
      await window.fill('Reason', 'You threatened a family.');
      await bookIn(DAY_MS);
      await window.tap('Suspend member');
      await window.see('This would now cancel 1 session');
    },
  });
  await newAd(operator, { link: `https://example.com/offer?campaign=${'a1b2c3d4'.repeat(40)}` });
  await desk('audit-log', { as: operator, path: '/audit-log' });
};

export default catalogue;
