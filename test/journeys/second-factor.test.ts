import { newOperator } from '@tendnest/dev/cast';
import { MINUTE_MS } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { authenticatorCode } from '../support/authenticator';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);

test('an earlier operator turns on two-step sign-in, and then signs in with a code', async () => {
  const operator = await newOperator(stack);
  const desk = await browser.openConsole(operator);
  const sidebar = desk.page.getByRole('navigation');
  await desk.see('Add two-step sign-in');
  expect(await sidebar.evaluate((nav) => nav.scrollHeight - nav.clientHeight)).toBe(0);
  await desk.tap('Add two-step sign-in');
  const key = await desk.page.locator('code').innerText();
  const firstCode = authenticatorCode(key, stack.clock.now());
  await desk.fill('6-digit code', firstCode);
  await desk.fill('Password', operator.password);
  await desk.tap('Turn on');
  await desk.see('Two-step sign-in is on');
  await desk.seeNo('Add two-step sign-in');

  await desk.tap('Sign out');
  await desk.fill('Email', operator.email);
  await desk.fill('Password', operator.password);
  await desk.tap('Sign in');
  await desk.fill('6-digit code', firstCode);
  await desk.tap('Sign in');
  await desk.see('That code has been used. Wait for the next one.');
  await stack.advance(MINUTE_MS);
  await desk.fill('6-digit code', authenticatorCode(key, stack.clock.now()));
  await desk.tap('Sign in');
  await desk.tap('Audit log');
  await desk.see('Turned on two-step sign-in');
  expect(await desk.page.content()).not.toContain(key);
});
