import {
  addPhone,
  CAST_PASSWORD,
  codeSentTo,
  confirmationLinkSentTo,
  confirmEmail,
  newClient,
  newMember,
  newOperator,
  somePhoneNumber,
} from '@tendnest/dev/cast';
import { Visitor } from '@tendnest/dev/http';
import {
  authRoutes,
  DAY_MS,
  HOUR_MS,
  memberOperatorRoutes,
  meRoutes,
  MINUTE_MS,
  operatorRoutes,
} from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { tablesHolding } from '../../support/traces';

const stack = await stackForFile();
const { nobody } = stack;

const meWith = ({ accessToken }) => new Visitor(stack.url, accessToken).call(meRoutes.read);
const refresh = ({ refreshToken }) => nobody.call(authRoutes.refresh, { body: { refreshToken } });
const signIn = (email, password = CAST_PASSWORD) =>
  nobody.call(authRoutes.signIn, { body: { email, password } });
const refusalOf = (request) =>
  request.then(
    () => 'accepted',
    ({ status, code, message }) => ({ status, code, message })
  );
const anotherCode = (code) => (code === '000000' ? '000001' : '000000');
const pressConfirm = (link, proof = CAST_PASSWORD) =>
  fetch(link, { method: 'POST', body: new URLSearchParams({ proof }) });
const SIGNED_OUT = { status: 401, code: 'signed_out' };

async function latestCode(address) {
  await stack.settle();
  return codeSentTo(stack, address);
}

describe('email and password', () => {
  test('case and stray spaces in an email make no second account', async () => {
    const member = await newMember(stack, {
      email: ' Ada.Lane@Example.com ',
      displayName: ' Ada \n Lane ',
    });
    expect(await meWith(await signIn('ADA.lane@example.COM'))).toMatchObject({
      id: member.id,
      email: 'ada.lane@example.com',
      displayName: 'Ada Lane',
      role: 'newcomer',
    });
    await expect(newMember(stack, { email: 'ada.lane@example.com' })).rejects.toMatchObject({
      code: 'email_taken',
    });
  });

  test('an accented password works however the keyboard composes it', async () => {
    const { id, email } = await newMember(stack, { password: 'crème brûlée'.normalize('NFD') });
    expect((await meWith(await signIn(email, 'crème brûlée'.normalize('NFC')))).id).toBe(id);
  });

  test('guessing is refused and limited alike, whether or not the account exists', async () => {
    const { email } = await newMember(stack);
    for (let guess = 1; guess <= 11; guess += 1) {
      const [known, unknown] = await Promise.all(
        [email, 'nobody@example.com'].map((who) => refusalOf(signIn(who, 'a guess')))
      );
      expect(known).toEqual(unknown);
      expect(known).toMatchObject(
        guess <= 10 ? { message: 'Wrong email or password' } : { status: 429 }
      );
    }
    await stack.advance(15 * MINUTE_MS);
    expect((await meWith(await signIn(email))).email).toBe(email);
  });

  test('a role is chosen once, and the same token goes on working', async () => {
    const member = await newMember(stack);
    const token = { accessToken: member.accessToken };
    const choose = (role) => member.call(meRoutes.chooseRole, { body: { role } });
    await Promise.all([choose('caregiver'), choose('caregiver')]);
    await expect(choose('client')).rejects.toMatchObject({ code: 'role_chosen' });
    expect((await meWith(token)).role).toBe('caregiver');
  });

  test('members and operators cannot use each other’s doors', async () => {
    const [member, operator] = await Promise.all([newMember(stack), newOperator(stack)]);
    await expect(signIn(operator.email)).rejects.toMatchObject({ status: 401 });
    await expect(
      nobody.call(operatorRoutes.signIn, {
        body: { email: member.email, password: member.password },
      })
    ).rejects.toMatchObject({ status: 401 });
    await expect(member.call(operatorRoutes.auditLog)).rejects.toMatchObject({ status: 403 });
    const console = new Visitor(stack.url, operator.accessToken);
    await stack.advance(12 * HOUR_MS);
    await expect(console.call(operatorRoutes.me)).rejects.toMatchObject(SIGNED_OUT);
    await operator.call(operatorRoutes.signOut);
    const { items } = await operator.call(operatorRoutes.auditLog);
    expect(items.map(({ summary }) => summary)).toContain('Signed out');
  });

  test('the database holds no password or token', async () => {
    const member = await newMember(stack);
    const { accessToken, refreshToken } = await refresh(await member.newLogin());
    const linkToken = (await confirmationLinkSentTo(stack, member.email)).split('/').at(-1);
    const secrets = [member.password, accessToken, ...refreshToken.split('.'), linkToken];
    expect(await tablesHolding(stack, secrets)).toEqual([]);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes, and an unused login 90 days', async () => {
    const first = await (await newMember(stack)).newLogin();
    await stack.advance(15 * MINUTE_MS);
    await expect(meWith(first)).rejects.toMatchObject(SIGNED_OUT);
    await stack.advance(89 * DAY_MS);
    const second = await refresh(first);
    await meWith(second);
    await stack.advance(90 * DAY_MS);
    await expect(refresh(second)).rejects.toMatchObject(SIGNED_OUT);
  });

  test('a retry after a lost reply gives the same pair, even days later', async () => {
    const member = await newMember(stack);
    const first = await member.newLogin();
    const [lost, twin] = await Promise.all([refresh(first), refresh(first)]);
    await stack.advance(3 * DAY_MS);
    expect([twin, await refresh(first)]).toEqual([lost, lost]);
    expect((await meWith(lost)).id).toBe(member.id);
  });

  test.each([
    ['its access token was used', (pair) => meWith(pair).then(() => pair)],
    ['it was itself refreshed', refresh],
  ])(
    'reusing a refresh token once the new pair arrived (%s) ends that login only',
    async (_, use) => {
      const member = await newMember(stack);
      const [stolen, otherPhone] = [await member.newLogin(), await member.newLogin()];
      const latest = await use(await refresh(stolen));
      await expect(refresh(stolen)).rejects.toMatchObject(SIGNED_OUT);
      await expect(meWith(latest)).rejects.toMatchObject(SIGNED_OUT);
      await expect(refresh(latest)).rejects.toMatchObject(SIGNED_OUT);
      expect((await meWith(otherPhone)).id).toBe(member.id);
    }
  );

  test('signing out ends both tokens', async () => {
    const pair = await (await newMember(stack)).newLogin();
    await new Visitor(stack.url, pair.accessToken).call(authRoutes.signOut);
    await expect(meWith(pair)).rejects.toMatchObject(SIGNED_OUT);
    await expect(refresh(pair)).rejects.toMatchObject(SIGNED_OUT);
  });
});

describe('phone codes', () => {
  const send = (phone) => nobody.call(authRoutes.sendPhoneCode, { body: { phone } });
  const codeFor = (phone) => send(phone).then(() => latestCode(phone));
  const enter = (phone, code, displayName) =>
    nobody.call(authRoutes.signInByPhone, { body: { phone, code, displayName } });

  test('a new number is asked for a name, then reaches one account however it is typed', async () => {
    expect(await send('(207) 555-0142')).toEqual({ phone: '+1 207 555 0142' });
    const code = await latestCode('+12075550142');
    await expect(enter('207.555.0142', code)).rejects.toMatchObject({ code: 'name_needed' });
    const me = await meWith(
      await enter('+1 207 555 0142', `${code.slice(0, 3)} ${code.slice(3)}`, 'Noor Amin')
    );
    expect(me).toMatchObject({ displayName: 'Noor Amin', email: null, hasPassword: false });
    expect((await meWith(await enter('12075550142', await codeFor('+12075550142')))).id).toBe(
      me.id
    );
  });

  test('a code works once, even when sent twice at once', async () => {
    const phone = somePhoneNumber();
    const code = await codeFor(phone);
    const outcomes = await Promise.all([1, 2].map(() => refusalOf(enter(phone, code, 'Noor'))));
    expect(outcomes.map((outcome) => outcome.code ?? outcome).sort()).toEqual([
      'accepted',
      'code_lapsed',
    ]);
  });

  test('a code lapses after 10 minutes', async () => {
    const phone = somePhoneNumber();
    const code = await codeFor(phone);
    await stack.advance(10 * MINUTE_MS);
    await expect(enter(phone, code, 'Noor')).rejects.toMatchObject({ code: 'code_lapsed' });
  });

  test('twenty guesses at once get five tries, and then the right code fails too', async () => {
    const phone = somePhoneNumber();
    const code = await codeFor(phone);
    const guesses = await Promise.all(
      Array.from({ length: 20 }, () => refusalOf(enter(phone, anotherCode(code))))
    );
    expect(guesses.filter((refusal) => refusal.code === 'wrong_code')).toHaveLength(5);
    await expect(enter(phone, code, 'Noor')).rejects.toMatchObject({ code: 'code_lapsed' });
  });

  test('a number gets five codes an hour and ten a day', async () => {
    const phone = somePhoneNumber();
    for (let hour = 0; hour < 3; hour += 1) {
      await Promise.allSettled(Array.from({ length: 6 }, () => send(phone)));
      await stack.advance(HOUR_MS);
      expect(stack.inbox.messagesTo(phone)).toHaveLength([5, 10, 10][hour]);
    }
  });

  test('a number added in Settings signs in to that account, and to no other', async () => {
    const [member, rival] = await Promise.all([newMember(stack), newMember(stack)]);
    const phone = await addPhone(stack, member);
    expect((await meWith(await enter(phone, await codeFor(phone)))).id).toBe(member.id);

    await rival.call(meRoutes.sendPhoneCode, { body: { phone, currentPassword: rival.password } });
    const code = await latestCode(phone);
    await expect(enter(phone, code)).rejects.toMatchObject({ code: 'code_lapsed' });
    await expect(rival.call(meRoutes.changePhone, { body: { phone, code } })).rejects.toMatchObject(
      { code: 'phone_taken' }
    );
  });
});

test("a phone's push token is kept until it signs out, and never returned", async () => {
  const member = await newMember(stack);
  const pushToken = 'token-of-this-phone';
  expect(JSON.stringify(await member.call(meRoutes.change, { body: { pushToken } }))).not.toContain(
    pushToken
  );
  expect(await tablesHolding(stack, [pushToken])).toHaveLength(1);
  await member.call(authRoutes.signOut);
  expect(await tablesHolding(stack, [pushToken])).toEqual([]);
});

describe('email confirmation', () => {
  const changeEmail = (member, email) =>
    member.call(meRoutes.changeEmail, { body: { email, currentPassword: member.password } });

  test('opening the link confirms nothing until its button is pressed', async () => {
    const member = await newMember(stack);
    const link = await confirmationLinkSentTo(stack, member.email);
    expect(await (await fetch(link)).text()).toContain('Confirm my email');
    expect((await member.call(meRoutes.read)).emailConfirmed).toBe(false);
    expect(await (await pressConfirm(link)).text()).toContain('Your email is confirmed');
    expect((await member.call(meRoutes.read)).emailConfirmed).toBe(true);
  });

  test('an account with no password proves an email by its phone number', async () => {
    const [phone, email] = [somePhoneNumber(), 'by-phone@example.com'];
    await nobody.call(authRoutes.sendPhoneCode, { body: { phone } });
    const tokens = await nobody.call(authRoutes.signInByPhone, {
      body: { phone, code: await latestCode(phone), displayName: 'Noor Amin' },
    });
    await changeEmail(new Visitor(stack.url, tokens.accessToken), email);
    const link = await confirmationLinkSentTo(stack, email);
    for (const guess of ['', somePhoneNumber()])
      expect((await pressConfirm(link, guess)).status).toBe(400);
    await pressConfirm(link, `(207) ${phone.slice(5)}`);
    expect(await meWith(tokens)).toMatchObject({ email, emailConfirmed: true });
  });

  test('a link lapses after three days, and a new one can be asked for', async () => {
    const member = await newMember(stack);
    await stack.advance(3 * DAY_MS);
    await expect(confirmEmail(stack, member)).rejects.toThrow('gave 404');
    await member.call(meRoutes.resendConfirmation);
    await stack.settle();
    await confirmEmail(stack, member);
    expect((await member.call(meRoutes.read)).emailConfirmed).toBe(true);
  });

  test('a new address takes over once confirmed, and the old one is told', async () => {
    const member = await newMember(stack);
    await confirmEmail(stack, member);
    const email = 'moved@example.com';
    expect(await changeEmail(member, email)).toMatchObject({
      email: member.email,
      pendingEmail: email,
    });
    await expect(signIn(email)).rejects.toMatchObject({ status: 401 });
    await confirmEmail(stack, { email });
    expect(await meWith(await signIn(email))).toMatchObject({
      id: member.id,
      email,
      pendingEmail: null,
    });
    await stack.settle();
    expect(stack.inbox.messagesTo(member.email).at(-1).subject).toBe(
      'Your Tendnest email was changed'
    );
  });

  test('only the holder of an address learns that it is taken', async () => {
    const [member, holder] = await Promise.all([newMember(stack), newMember(stack)]);
    await stack.settle();
    expect((await changeEmail(member, holder.email)).pendingEmail).toBe(holder.email);
    await stack.settle();
    await expect(confirmEmail(stack, holder)).rejects.toThrow('gave 409');
  });

  test('a new password withdraws a change of address', async () => {
    const member = await newMember(stack);
    await changeEmail(member, 'intruder@example.com');
    await member.call(meRoutes.changePassword, {
      body: { currentPassword: member.password, password: 'a safer one' },
    });
    await expect(confirmEmail(stack, { email: 'intruder@example.com' })).rejects.toThrow(
      'gave 404'
    );
  });
});

describe('passwords', () => {
  const askToReset = (email) => nobody.call(authRoutes.sendResetCode, { body: { email } });
  const reset = (email, code) =>
    nobody.call(authRoutes.resetPassword, { body: { email, code, password: 'a fresh start' } });

  test('a reset signs in here, signs out elsewhere and lifts a lock-out', async () => {
    const member = await newMember(stack);
    await confirmEmail(stack, member);
    const elsewhere = await member.newLogin();
    await Promise.allSettled(Array.from({ length: 11 }, () => signIn(member.email, 'forgotten')));
    await askToReset(member.email);
    const code = await latestCode(member.email);
    expect(await meWith(await reset(member.email, code))).toMatchObject({
      id: member.id,
      emailConfirmed: true,
    });
    await expect(meWith(elsewhere)).rejects.toMatchObject(SIGNED_OUT);
    await expect(reset(member.email, code)).rejects.toMatchObject({ code: 'code_lapsed' });
    await expect(signIn(member.email)).rejects.toMatchObject({ status: 401 });
    expect((await meWith(await signIn(member.email, 'a fresh start'))).id).toBe(member.id);
  });

  test('whoever holds a mistyped address can neither confirm it nor reset the account', async () => {
    const { email } = await newClient(stack);
    const link = await confirmationLinkSentTo(stack, email);
    await askToReset(email);
    const code = await latestCode(email);
    await expect(reset(email, code)).rejects.toMatchObject({ code: 'email_unconfirmed' });
    for (const guess of ['', 'a guess']) expect((await pressConfirm(link, guess)).status).toBe(400);
    await expect(reset(email, code)).rejects.toMatchObject({ code: 'email_unconfirmed' });
    expect((await meWith(await signIn(email))).emailConfirmed).toBe(false);
  });

  test('an operator can vouch for the address of a member who is locked out', async () => {
    const [{ id, email }, operator] = [await newClient(stack), await newOperator(stack)];
    await operator.call(memberOperatorRoutes.confirmEmail, {
      params: { id },
      body: { reason: 'They named their last booking.' },
    });
    await askToReset(email);
    expect((await meWith(await reset(email, await latestCode(email)))).id).toBe(id);
    const { items } = await operator.call(operatorRoutes.auditLog, { query: { subjectId: id } });
    expect(items).toMatchObject([{ action: 'member.confirm_email' }]);
  });

  test('a reset answers alike for an unknown email, and mails it nothing', async () => {
    const { email } = await newMember(stack);
    const emails = [email, 'unknown@example.com'];
    await Promise.all(emails.map(askToReset));
    const guess = anotherCode(await latestCode(email));
    for (let attempt = 0; attempt < 6; attempt += 1) {
      const [known, unknown] = await Promise.all(emails.map((who) => refusalOf(reset(who, guess))));
      expect(unknown).toEqual(known);
    }
    expect(stack.inbox.messagesTo('unknown@example.com')).toEqual([]);
  });

  test('a reset through a confirmed email keeps the phone number', async () => {
    const member = await newMember(stack);
    await confirmEmail(stack, member);
    await addPhone(stack, member);
    await askToReset(member.email);
    const { phone } = await meWith(await reset(member.email, await latestCode(member.email)));
    expect(phone).not.toBeNull();
  });

  test('a change keeps this phone signed in and signs out the others', async () => {
    const member = await newMember(stack);
    const [here, elsewhere] = [{ accessToken: member.accessToken }, await member.newLogin()];
    await member.call(meRoutes.changePassword, {
      body: { currentPassword: member.password, password: 'a safer one' },
    });
    expect((await meWith(here)).id).toBe(member.id);
    await expect(meWith(elsewhere)).rejects.toMatchObject(SIGNED_OUT);
  });

  test.each([
    ['changePassword', { password: 'a safer one' }],
    ['changeEmail', { email: 'other@example.com' }],
    ['sendPhoneCode', { phone: '2075550177' }],
  ])('%s needs the current password', async (route, body) => {
    const member = await newMember(stack);
    for (const currentPassword of [undefined, 'a guess']) {
      await expect(
        member.call(meRoutes[route], { body: { ...body, currentPassword } })
      ).rejects.toMatchObject({
        status: 400,
        fields: { currentPassword: expect.any(String) },
      });
    }
  });
});
