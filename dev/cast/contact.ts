import { randomInt } from 'node:crypto';
import { meRoutes } from '@tendnest/shared';
import pWaitFor from 'p-wait-for';
import type { InboxMessage } from '../inbox/message';
import { CAST_PASSWORD, type Member } from './member';

interface HasInbox {
  inbox: { url: string };
}

/** Waits for a mail or SMS to `address` that matches, and gives the match from the newest one. */
export async function readFromInbox(
  { inbox }: HasInbox,
  address: string,
  pattern: RegExp
): Promise<string> {
  let found = '';
  await pWaitFor(
    async () => {
      const response = await fetch(`${inbox.url}/messages?to=${encodeURIComponent(address)}`);
      const messages = (await response.json()) as InboxMessage[];
      found = messages.flatMap(({ text }) => pattern.exec(text)?.[0] ?? []).at(-1) ?? '';
      return found !== '';
    },
    { timeout: { milliseconds: 15_000, message: `Nothing like ${pattern} reached ${address}` } }
  );
  return found;
}

export function codeSentTo(stack: HasInbox, address: string): Promise<string> {
  return readFromInbox(stack, address, /(?<=^|code is )\d{6}\b/);
}

export function confirmationLinkSentTo(stack: HasInbox, email: string): Promise<string> {
  return readFromInbox(stack, email, /http\S+email-confirmation\S+/);
}

/** Opens the page that the newest alert to `address` links to, and gives its link into the app. */
export async function appLinkSentTo(stack: HasInbox, address: string): Promise<string> {
  const page = await fetch(await readFromInbox(stack, address, /http\S+\/open\/\S+/));
  const link = /tendnest:\/\/[^"]+/.exec(await page.text())?.[0];
  if (!link) throw new Error(`${page.url} has no link into the app`);
  return link;
}

export async function confirmEmail(
  stack: HasInbox,
  { email, password = CAST_PASSWORD }: { email: string; password?: string }
): Promise<void> {
  const response = await fetch(await confirmationLinkSentTo(stack, email), {
    method: 'POST',
    body: new URLSearchParams({ proof: password }),
  });
  if (!response.ok) throw new Error(`Confirming ${email} gave ${response.status}`);
}

/** A valid number in E.164 form. Only the local inbox ever receives its messages. */
export function somePhoneNumber(): string {
  return `+1207${randomInt(2_000_000, 10_000_000)}`;
}

/** Puts a confirmed number on the account, and gives it back. */
export async function addPhone(
  stack: HasInbox,
  member: Member,
  phone = somePhoneNumber()
): Promise<string> {
  await member.call(meRoutes.sendPhoneCode, { body: { phone, currentPassword: member.password } });
  await member.call(meRoutes.changePhone, {
    body: { phone, code: await codeSentTo(stack, phone) },
  });
  return phone;
}
