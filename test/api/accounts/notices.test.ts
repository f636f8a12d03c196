import * as cast from '@tendnest/dev/cast';
import { Stack } from '@tendnest/dev/stack';
import { NotificationsService } from '@tendnest/server/modules/notifications';
import {
  adRoutes,
  authRoutes,
  DAY_MS,
  HOUR_MS,
  meRoutes,
  MINUTE_MS,
  notificationArrived,
  notificationRoutes,
  operatorRoutes,
} from '@tendnest/shared';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { filesOn } from '../../support/stored-files';
import { tablesHolding } from '../../support/traces';

const stack = await stackForFile();
const operator = await cast.newOperator(stack);

const NOTICE = {
  kind: 'session_cancelled',
  title: 'Tonight is cancelled',
  body: 'Zoë can’t come.',
  subject: { type: 'account' },
};
const URGENT = { ...NOTICE, urgent: true };

async function notify(members, notice, then = () => {}) {
  await stack.database.transaction(async (tx) => {
    await stack.server.get(NotificationsService).send(
      tx,
      members.map(({ id }) => id),
      notice
    );
    then();
  });
  await stack.settle();
}

async function reachableMember() {
  const member = await cast.newMember(stack);
  await cast.confirmEmail(stack, member);
  return Object.assign(member, { phone: await cast.addPhone(stack, member) });
}

const channelsTold = ({ email, phone }) =>
  [email, phone]
    .flatMap((address) => stack.inbox.messagesTo(address))
    .filter(({ text }) => text.includes(NOTICE.body))
    .map(({ channel }) => channel);

describe('the inbox', () => {
  test('pages newest first, and each member reads their own copy', async () => {
    const [reader, other, stranger] = await Promise.all([1, 2, 3].map(() => cast.newMember(stack)));
    for (const title of ['One', 'Two', 'Three'])
      await notify([reader, other], { ...NOTICE, title });
    const first = await reader.call(notificationRoutes.list, { query: { limit: 2 } });
    const rest = await reader.call(notificationRoutes.list, {
      query: { cursor: first.nextCursor },
    });
    expect([...first.items, ...rest.items].map(({ title }) => title)).toEqual([
      'Three',
      'Two',
      'One',
    ]);

    const params = { id: first.items[0].id };
    await expect(stranger.call(notificationRoutes.markRead, { params })).rejects.toMatchObject({
      status: 404,
    });
    await reader.call(notificationRoutes.markRead, { params });
    expect(await reader.call(notificationRoutes.unread)).toEqual({ count: 2, unseen: [] });
    await reader.call(notificationRoutes.markAllRead);
    expect(await reader.call(notificationRoutes.unread)).toEqual({ count: 0, unseen: [] });
    expect(await other.call(notificationRoutes.unread)).toEqual({ count: 3, unseen: [] });
  });

  test('a notification is kept for 180 days', async () => {
    const member = await cast.newMember(stack);
    for (const title of ['Old', 'Recent']) {
      await notify([member], { ...NOTICE, title });
      await stack.advance(100 * DAY_MS);
    }
    await stack.restart();
    await stack.settle();
    expect((await member.call(notificationRoutes.list)).items).toMatchObject([{ title: 'Recent' }]);
  });

  test('an open app hears of a notification and its subject', async () => {
    const member = await cast.newMember(stack);
    const socket = await cast.openSocket(member);
    onTestFinished(() => socket.close());
    const notice = { ...NOTICE, subject: { type: 'session', id: member.id } };
    await notify([member], notice);
    await expect.poll(() => socket.heard(notificationArrived)).toMatchObject([notice]);
  });
});

describe('mail and SMS', () => {
  test('only urgent news leaves the app, by the channels that settings allow', async () => {
    const member = await reachableMember();
    await notify([member], NOTICE);
    expect(channelsTold(member)).toEqual([]);
    await notify([member], URGENT);
    expect(channelsTold(member)).toEqual(['mail', 'sms']);
    for (const body of [{ alertsBySms: false }, { alertsByMail: false }]) {
      await member.call(meRoutes.change, { body });
      await notify([member], URGENT);
      expect(channelsTold(member)).toEqual(['mail', 'mail', 'sms']);
    }
  });

  test('a new bank account and a suspension are told even with alerts off', async () => {
    const caregiver = await cast.newMember(stack, { role: 'caregiver' });
    await cast.confirmEmail(stack, caregiver);
    await caregiver.call(meRoutes.change, { body: { alertsByMail: false } });
    await cast.setUpPayouts(caregiver);
    await cast.setUpPayouts(caregiver);
    await cast.suspendMember(operator, caregiver);
    await stack.settle();
    expect(stack.inbox.messagesTo(caregiver.email).map(({ subject }) => subject)).toEqual(
      expect.arrayContaining([
        'Payouts are set up',
        'Your payout account was changed',
        'Your account is suspended',
      ])
    );
  });

  test('an unconfirmed address learns that there is news, and nothing more', async () => {
    const member = await cast.newMember(stack);
    await stack.settle();
    await notify([member], URGENT);
    expect(stack.inbox.messagesTo(member.email).at(-1).subject).toBe(
      'You have an urgent update in Tendnest'
    );
    expect(channelsTold(member)).toEqual([]);
  });

  test('a member’s words cannot add a mail header', async () => {
    const member = await reachableMember();
    await notify([member], { ...URGENT, title: 'Hello\r\nBcc: spy@example.com' });
    expect(stack.inbox.messagesTo(member.email).map(({ subject }) => subject)).toContain(
      'Hello Bcc: spy@example.com'
    );
    expect(stack.inbox.messagesTo('spy@example.com')).toEqual([]);
  });

  test('nothing leaves from a transaction that fails', async () => {
    const member = await reachableMember();
    const fail = () => {
      throw new Error('Rolled back');
    };
    await expect(notify([member], URGENT, fail)).rejects.toThrow('Rolled back');
    await stack.advance(HOUR_MS);
    expect(channelsTold(member)).toEqual([]);
  });

  test('after an outage and a restart, what is still useful arrives once and is forgotten', async () => {
    const [patient, tooLate] = [await reachableMember(), await reachableMember()];
    stack.inbox.down = true;
    await notify([patient], URGENT);
    await notify([tooLate], { ...URGENT, usefulForMs: MINUTE_MS });
    await stack.advance(2 * MINUTE_MS);
    expect(channelsTold(patient)).toEqual([]);
    await stack.restart(() => (stack.inbox.down = false));
    await stack.advance(HOUR_MS);
    expect([channelsTold(patient), channelsTold(tooLate)]).toEqual([['mail', 'sms'], []]);
    expect(await tablesHolding(stack, [patient.phone])).toEqual([`users: ${patient.phone}`]);
  });

  test('an address that the mail server does not know is not tried again', async () => {
    await cast.newMember(stack, { email: 'typo@example.invalid' });
    await stack.settle();
    expect(await stack.database.manager.query('SELECT FROM outgoing_messages')).toEqual([]);
  });

  test('a deployment without them says so, and limits attempts from one network', async () => {
    const bare = await Stack.start({
      settings: { SMTP_URL: '', MAIL_FROM: '', SMS_URL: '', REQUESTS_PER_MINUTE: '8' },
    });
    onTestFinished(() => bare.stop());
    const member = await cast.newMember(bare);
    await expect(
      bare.nobody.call(authRoutes.sendResetCode, { body: { email: member.email } })
    ).rejects.toMatchObject({
      status: 503,
      message: expect.stringContaining('unavailable'),
    });
    await expect(
      bare.nobody.call(authRoutes.sendPhoneCode, { body: { phone: '2075550142' } })
    ).rejects.toMatchObject({ code: 'sms_not_set_up' });
    await member.newLogin();
    await expect(member.newLogin()).rejects.toThrow('One network can try to sign in 2 times');
  });
});

test('suspension ends tokens and sockets at once, and refuses every way back in', async () => {
  const member = await reachableMember();
  const socket = io(stack.url, { auth: { token: member.accessToken }, transports: ['websocket'] });
  onTestFinished(() => socket.close());
  await expect.poll(() => socket.connected).toBe(true);
  await cast.suspendMember(operator, member);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(member.call(meRoutes.read)).rejects.toMatchObject({ status: 401 });
  await expect(member.newLogin()).rejects.toMatchObject({ code: 'suspended' });

  const { email, phone } = member;
  for (const [send, enter, address] of [
    [authRoutes.sendPhoneCode, authRoutes.signInByPhone, phone],
    [authRoutes.sendResetCode, authRoutes.resetPassword, email],
  ]) {
    await stack.nobody.call(send, { body: { email, phone } });
    await stack.settle();
    const body = {
      email,
      phone,
      password: 'another way in',
      code: await cast.codeSentTo(stack, address),
    };
    await expect(stack.nobody.call(enter, { body })).rejects.toMatchObject({ code: 'suspended' });
  }
});

describe('ads', () => {
  test('members see an ad while it runs, and each step is logged and leaves no file', async () => {
    const member = await cast.newMember(stack);
    const running = async () => (await member.call(adRoutes.running)).items;
    const ad = await cast.newAd(operator, { link: ' HTTPS://shop.example/prams?from=tendnest ' });
    const params = { id: ad.id };
    expect(await running()).toEqual([
      {
        id: ad.id,
        title: ad.title,
        image: ad.image,
        link: 'https://shop.example/prams?from=tendnest',
      },
    ]);
    expect((await stack.nobody.fetch(ad.image)).status).toBe(200);

    const picture = await cast.upload(operator, 'ad_image', cast.samplePhoto());
    await operator.call(adRoutes.change, {
      params,
      body: { ...ad, imageId: picture.id, running: false },
    });
    expect(await running()).toEqual([]);
    await operator.call(adRoutes.remove, { params });
    await stack.settle();
    expect(await filesOn(stack)).toEqual([]);
    const { items } = await operator.call(operatorRoutes.auditLog, { query: { subjectId: ad.id } });
    expect(items.map(({ action }) => action)).toEqual(['ad.delete', 'ad.pause', 'ad.add']);
  });

  test.each([
    'http://shop.example',
    'javascript:alert(1)',
    'tendnest://chats/1',
    'shop.example',
    'https://',
    'https://bank.example@shop.example',
  ])('the link %s is refused', async (link) => {
    await expect(operator.call(adRoutes.create, { body: { link } })).rejects.toMatchObject({
      fields: { link: 'Enter a link that starts with https://' },
    });
  });
});
