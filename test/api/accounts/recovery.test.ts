import * as cast from '@tendnest/dev/cast';
import { Visitor } from '@tendnest/dev/http';
import {
  authRoutes,
  contactDetailRoutes,
  familyRoutes,
  HOUR_MS,
  meRoutes,
  notificationRoutes,
  operatorRoutes,
  recoveryRoutes,
  shifted,
} from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { tablesHolding } from '../../support/traces';

const stack = await stackForFile({ settings: { SUPPORT_URL: 'mailto:help@tendnest.example' } });
const { nobody } = stack;
const operator = await cast.newOperator(stack);
const password = 'a fresh start';
const currentPassword = cast.CAST_PASSWORD;

const accountOf = ({ accessToken }) => new Visitor(stack.url, accessToken).call(meRoutes.read);
const ask = (body) => nobody.call(recoveryRoutes.askForProof, { body });
const claim = async (body) => (await nobody.call(recoveryRoutes.claimEmail, { body })).outcome;
const reset = (mailbox, proof) =>
  nobody.call(authRoutes.resetPassword, { body: { ...mailbox, password, ...proof } });
const changeEmail = (member, email) =>
  member.call(meRoutes.changeEmail, { body: { email, currentPassword } });

async function latestCode(address) {
  await stack.settle();
  return cast.codeSentTo(stack, address);
}

async function latestMail(address) {
  await stack.settle();
  const { subject, text } = stack.inbox.messagesTo(address).at(-1);
  return `${subject}\n${text}`;
}

async function mailboxOf({ email }) {
  await nobody.call(authRoutes.sendResetCode, { body: { email } });
  return { email, code: await latestCode(email) };
}

async function confirmByCode(member, email) {
  await member.call(contactDetailRoutes.sendEmailCode);
  await member.call(contactDetailRoutes.confirmEmail, { body: { code: await latestCode(email) } });
}

async function bookedPair() {
  const [client, caregiver] = [await cast.newClient(stack), await cast.newFreeCaregiver(stack)];
  await cast.bookSession(client, caregiver, { start: shifted(stack.clock.now(), 6 * HOUR_MS) });
  return { client, caregiver };
}

async function caregiverWho(step) {
  const caregiver = await cast.newCaregiver(stack);
  await step?.(caregiver);
  return caregiver;
}

describe('a reset through an email that was never confirmed', () => {
  test.each([
    ['street', '14 alder ln., apt 2, Portland', () => cast.newClient(stack)],
    ['name on the account', 'robin hale', () => cast.newMember(stack)],
    ['town', 'Maya Okafor, Portland', () => caregiverWho()],
    ['reference', 'Helen Brandt', () => caregiverWho(cast.addExperience)],
    ['payout account', '6789', () => caregiverWho(cast.setUpPayouts)],
    ['chats', 'Dana Whitlock', async () => (await bookedPair()).caregiver],
  ])('signs in with the answer about the %s', async (subject, answer, make) => {
    const member = await make();
    const mailbox = await mailboxOf(member);
    await expect(reset(mailbox)).rejects.toMatchObject({ code: 'email_unconfirmed' });
    expect(await ask(mailbox)).toEqual({
      texted: false,
      question: expect.stringContaining(subject),
    });
    await expect(reset(mailbox, { answer: '15 Alder Lane' })).rejects.toMatchObject({
      status: 400,
    });
    expect(await accountOf(await reset(mailbox, { answer }))).toMatchObject({
      id: member.id,
      emailConfirmed: true,
    });
  });

  test('signs in with a code to the phone, for which a name is no substitute', async () => {
    const member = await cast.newMember(stack);
    const phone = await cast.addPhone(stack, member);
    const mailbox = await mailboxOf(member);
    expect(await ask(mailbox)).toEqual({ texted: true, question: null });
    await expect(reset(mailbox, { answer: member.displayName })).rejects.toMatchObject({
      status: 409,
    });
    const phoneCode = await latestCode(phone);
    await expect(
      reset(mailbox, { phoneCode: phoneCode === '000000' ? '000001' : '000000' })
    ).rejects.toHaveProperty('fields.phoneCode');
    expect((await accountOf(await reset(mailbox, { phoneCode }))).phone).not.toBeNull();
  });

  test('says when it removes a phone and withdraws a change of email', async () => {
    const client = await cast.newClient(stack);
    await cast.addPhone(stack, client);
    await changeEmail(client, `next-${client.email}`);
    const outcome = await reset(await mailboxOf(client), { answer: client.address.street });
    expect(outcome).toMatchObject({ phoneRemoved: true, emailChangeWithdrawn: true });
    expect(await accountOf(outcome)).toMatchObject({ phone: null, pendingEmail: null });
    expect(await latestMail(client.email)).toMatch(/phone number was removed.*email was withdrawn/);
  });

  test('shows a stranger nothing of a half-made family, and leaves the parent signed in', async () => {
    const parent = await cast.newMember(stack, { role: 'client' });
    await parent.call(familyRoutes.addDependant, {
      body: { name: 'Juniper', kind: 'child', ageYears: 4, notes: 'Allergic to peanuts' },
    });
    const mailbox = await mailboxOf(parent);
    await expect(reset(mailbox)).rejects.toMatchObject({ code: 'email_unconfirmed' });
    expect(JSON.stringify(await ask(mailbox))).not.toMatch(/Juniper|peanuts|Robin/);
    for (const answer of ['Emma', 'Noah', 'Mia Juniper', '?', parent.displayName]) {
      await expect(reset(mailbox, { answer })).rejects.toMatchObject({ status: 400 });
    }
    await expect(reset(await mailboxOf(parent), { answer: 'Juniper' })).rejects.toMatchObject({
      status: 429,
    });
    expect(await accountOf(parent)).toMatchObject({ emailConfirmed: false });
  });
});

describe('taking an email back', () => {
  test('frees it for a fresh start, and the other account keeps its ways in', async () => {
    const other = await cast.newClient(stack);
    const { email } = other;
    const link = await cast.confirmationLinkSentTo(stack, email);
    await expect(claim({ email, code: '000000' })).rejects.toMatchObject({ status: 400 });
    const mailbox = await mailboxOf(other);
    expect([await claim(mailbox), await claim(mailbox)]).toEqual(['freed', 'freed']);
    expect((await fetch(link)).status).toBe(404);

    const owner = await cast.newMember(stack, { email, password });
    expect((await cast.signInMember(stack, email, password)).id).toBe(owner.id);
    expect((await cast.signInMember(stack, email)).id).toBe(other.id);
    expect(await accountOf(other)).toMatchObject({ email: null });
    expect((await other.call(notificationRoutes.list)).items).toMatchObject([
      { kind: 'email_released', read: false },
    ]);

    await changeEmail(other, `right-${email}`);
    await confirmByCode(other, `right-${email}`);
    expect((await other.call(notificationRoutes.unread)).count).toBe(0);
    await expect(cast.signInMember(stack, email)).rejects.toMatchObject({ status: 401 });
  });

  test('is refused for a confirmed email', async () => {
    const member = await cast.newMember(stack);
    await confirmByCode(member, member.email);
    await expect(claim(await mailboxOf(member))).rejects.toMatchObject({ code: 'email_confirmed' });
  });

  test('waits for an operator while a booking is open', async () => {
    const { client } = await bookedPair();
    const { id, email } = client;
    const mailbox = await mailboxOf(client);
    const decide = (free) =>
      operator.call(recoveryRoutes.decideClaim, {
        params: { id },
        body: { free, reason: 'Asked' },
      });
    for (const [free, told] of [
      [false, "couldn't free"],
      [true, 'free to use'],
    ]) {
      expect(await claim(mailbox)).toBe('referred');
      expect(await accountOf(client)).toMatchObject({ email });
      expect((await operator.call(recoveryRoutes.claims)).items).toMatchObject([{ id, email }]);
      await decide(free);
      expect(await latestMail(email)).toContain(told);
      await expect(decide(true)).rejects.toMatchObject({ code: 'claim_closed' });
    }
    expect(await accountOf(client)).toMatchObject({ email: null });
    const { items } = await operator.call(operatorRoutes.auditLog, { query: { subjectId: id } });
    expect(items.map(({ action }) => action)).toEqual(['member.free_email', 'member.keep_email']);
  });

  test('gives a suspended member no fresh start', async () => {
    const member = await cast.newMember(stack);
    await cast.suspendMember(operator, member);
    expect(await claim(await mailboxOf(member))).toBe('referred');
  });

  test('leaves no trace of the email once the other account is deleted', async () => {
    const members = [await cast.newMember(stack), (await bookedPair()).caregiver];
    for (const member of members) {
      await claim(await mailboxOf(member));
      await cast.deleteAccount(member);
    }
    expect(await latestMail(members[1].email)).toContain('free to use');
    expect(
      await tablesHolding(
        stack,
        members.map(({ email }) => email)
      )
    ).toEqual([]);
  });
});

test('a waiting change of email can be cancelled, and its link then does nothing', async () => {
  const member = await cast.newMember(stack);
  await changeEmail(member, 'second-thoughts@example.com');
  const link = await cast.confirmationLinkSentTo(stack, 'second-thoughts@example.com');
  await member.call(contactDetailRoutes.cancelEmailChange);
  expect(await accountOf(member)).toMatchObject({ email: member.email, pendingEmail: null });
  expect((await fetch(link)).status).toBe(404);
});

test('a phone is removed with the password, unless it is the only way in', async () => {
  const member = await cast.newMember(stack);
  const phone = await cast.addPhone(stack, member);
  const remove = (as, body = {}) => as.call(contactDetailRoutes.removePhone, { body });
  await expect(remove(member)).rejects.toHaveProperty('fields.currentPassword');
  await remove(member, { currentPassword });
  expect(await accountOf(member)).toMatchObject({ phone: null });

  await nobody.call(authRoutes.sendPhoneCode, { body: { phone } });
  const body = { phone, code: await latestCode(phone), displayName: 'Sam' };
  const { accessToken } = await nobody.call(authRoutes.signInByPhone, { body });
  await expect(remove(new Visitor(stack.url, accessToken))).rejects.toMatchObject({
    code: 'phone_needed',
  });
});

test.each([true, false])(
  'a suspension mail points to support (confirmed: %s)',
  async (confirmed) => {
    const member = await cast.newMember(stack);
    if (confirmed) await cast.confirmEmail(stack, member);
    await stack.settle();
    await cast.suspendMember(operator, member);
    const mail = await latestMail(member.email);
    expect(mail).toMatch(/suspended.*support: help@tendnest.example/s);
    expect(mail).not.toMatch(/Open Tendnest|Settings/);
  }
);

test.each(['password', '12345678', 'Password1', '11111111'])(
  '%j is refused as a new password',
  async (common) => {
    const refused = { fields: { password: expect.stringContaining('too common') } };
    await expect(cast.newMember(stack, { password: common })).rejects.toMatchObject(refused);
    const member = await cast.newMember(stack);
    const body = { currentPassword, password: common };
    await expect(member.call(meRoutes.changePassword, { body })).rejects.toMatchObject(refused);
    await expect(reset({ email: member.email, code: '000000' }, body)).rejects.toMatchObject(
      refused
    );
    await expect(cast.signInMember(stack, 'nobody@example.com', common)).rejects.toMatchObject({
      status: 401,
    });
  }
);

test.each([true, false])(
  'deleting an account mails the receipt for its late fee if the email is confirmed: %s',
  async (confirmed) => {
    const { client } = await bookedPair();
    if (confirmed) await cast.confirmEmail(stack, client);
    await cast.deleteAccount(client);
    const mail = await latestMail(client.email);
    expect(/^Your receipt.*\$30\.00/s.test(mail)).toBe(confirmed);
    expect(mail).not.toContain('Payment history');
    expect(await tablesHolding(stack, [client.email])).toEqual([]);
  }
);
