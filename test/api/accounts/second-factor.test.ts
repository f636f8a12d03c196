import { addOperator, newOperator, signInOperator } from '@tendnest/dev/cast';
import { Visitor } from '@tendnest/dev/http';
import { OperatorsService } from '@tendnest/server/modules/operators';
import { MINUTE_MS, operatorRoutes, SECOND_MS, shifted } from '@tendnest/shared';
import { URI } from 'otpauth';
import { expect, test } from 'vitest';
import { authenticatorCode } from '../../support/authenticator';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const codeOf = ({ secret }, secondsAhead = 0) =>
  authenticatorCode(secret, shifted(stack.clock.now(), secondsAhead * SECOND_MS));
const staleCodeOf = (operator) => codeOf(operator, -600);
const signIn = ({ email, password }, code) => signInOperator(stack, email, password, code);

async function guessWrong(operator, times) {
  for (let guess = 0; guess < times; guess += 1) {
    await expect(signIn(operator, staleCodeOf(operator))).rejects.toThrow("That code isn't right");
  }
}

test('a new operator needs both the password and a code, typed as the app spaces it', async () => {
  const olive = await addOperator(stack);
  await expect(signIn(olive)).rejects.toMatchObject({ status: 401, code: 'code_needed' });
  for (const code of [undefined, codeOf(olive)]) {
    await expect(signIn({ ...olive, password: 'a guess' }, code)).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
  }
  const signedIn = await signIn(olive, codeOf(olive).replace(/^.../, '$& '));
  expect(await signedIn.call(operatorRoutes.me)).toEqual({
    id: signedIn.id,
    name: 'Olive Marsh',
    email: olive.email,
    hasSecondFactor: true,
  });
});

test('a code works once, even when sent twice at once, and outdates those before it', async () => {
  const olive = await addOperator(stack);
  const tries = await Promise.allSettled([1, 2].map(() => signIn(olive, codeOf(olive))));
  expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await expect(signIn(olive, codeOf(olive, -30))).rejects.toThrow('That code has been used');
  await stack.advance(30 * SECOND_MS);
  await expect(signIn(olive, codeOf(olive, -30))).rejects.toThrow('That code has been used');
  expect(await signIn(olive, codeOf(olive))).toHaveProperty('accessToken');
});

test('guesses stop at five in a quarter of an hour and twenty in a day', async () => {
  const olive = await addOperator(stack);
  await guessWrong(olive, 4);
  await signIn(olive, codeOf(olive));
  for (let round = 0; round < 4; round += 1) {
    await guessWrong(olive, 5);
    await expect(signIn(olive, codeOf(olive, 30))).rejects.toThrow('wrong 5 times');
    await stack.advance(15 * MINUTE_MS);
  }
  await expect(signIn(olive, codeOf(olive))).rejects.toMatchObject({
    status: 429,
    message: 'The code was wrong 20 times in a day. Try again in 23 hours.',
  });
});

test('an operator who is added again has a new key, and the lost one is useless', async () => {
  const before = await addOperator(stack);
  await signIn(before, codeOf(before));
  await guessWrong(before, 5);
  await stack.server.get(OperatorsService).remove(before.email);
  const after = await addOperator(stack, { email: before.email });
  await expect(signIn(after, codeOf(before, 30))).rejects.toThrow("That code isn't right");
  expect(await signIn(after, codeOf(after))).toHaveProperty('accessToken');
});

test('an earlier operator enrols with a code and their password, and only once', async () => {
  const olive = await newOperator(stack);
  const key = await olive.call(operatorRoutes.newSecondFactorKey);
  const scanned = URI.parse(key.uri);
  expect([scanned.issuer, scanned.label, scanned.secret.base32]).toEqual([
    'Tendnest',
    olive.email,
    key.secret,
  ]);
  const enrol = ({ secret }, changes) =>
    olive.call(operatorRoutes.enrol, {
      body: { secret, code: codeOf({ secret }), password: olive.password, ...changes },
    });
  await expect(enrol(key, { code: staleCodeOf(key) })).rejects.toHaveProperty('fields.code');
  await expect(enrol(key, { password: 'a guess' })).rejects.toHaveProperty('fields.password');
  const otherBrowser = new Visitor(stack.url, (await signIn(olive)).accessToken);
  expect(await otherBrowser.call(operatorRoutes.me)).toMatchObject({ hasSecondFactor: false });

  await Promise.all([enrol(key), enrol(key)]);
  const { items } = await olive.call(operatorRoutes.auditLog);
  expect(items.filter(({ action }) => action === 'operator.enrol')).toHaveLength(1);
  await expect(otherBrowser.call(operatorRoutes.me)).rejects.toMatchObject({ status: 401 });
  await expect(enrol(await olive.call(operatorRoutes.newSecondFactorKey))).rejects.toMatchObject({
    code: 'already_enrolled',
  });
  await expect(signIn(olive)).rejects.toMatchObject({ code: 'code_needed' });
  await expect(signIn(olive, codeOf(key))).rejects.toThrow('That code has been used');
  expect(await signIn(olive, codeOf(key, 30))).toHaveProperty('accessToken');
});
