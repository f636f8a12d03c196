import * as cast from '@tendnest/dev/cast';
import { authRoutes, memberOperatorRoutes, meRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const operator = await cast.newOperator(stack);
const find = async (q) =>
  (await operator.call(memberOperatorRoutes.find, { query: { q } })).items.map(({ id }) => id);

test.each(['202a', '200e', 'fe0d'])(
  'an email and a number are accepted with U+%s in them',
  async (hex) => {
    const mark = String.fromCharCode(parseInt(hex, 16));
    const pasted = (text) => `${mark}${text.slice(0, 4)}${mark}${text.slice(4)} ${mark}`;
    const [email, phone] = [`pasted-${hex}@example.com`, cast.somePhoneNumber()];
    const member = await cast.newMember(stack, { email: pasted(email) });
    expect(await member.call(meRoutes.read)).toMatchObject({ email });
    expect(await find(pasted(email))).toEqual([member.id]);
    const sent = await stack.nobody.call(authRoutes.sendPhoneCode, {
      body: { phone: pasted(phone) },
    });
    expect(sent.phone.replaceAll(' ', '')).toBe(phone);
  }
);

test.each([
  ['o’brien@example.com', "o'brien@example.com"],
  ['jo@MÜNCHEN.example', 'jo@xn--mnchen-3ya.example'],
])('%s is the account %s', async (typed, plain) => {
  const { id } = await cast.newMember(stack, { email: typed });
  for (const email of [typed, plain]) expect((await cast.signInMember(stack, email)).id).toBe(id);
});

test.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '０１２３４５６７８９'])(
  'a number and its code are read in the digits %s',
  async (digits) => {
    const typed = (text) => text.replace(/\d/g, (digit) => digits[digit]);
    const phone = cast.somePhoneNumber();
    await stack.nobody.call(authRoutes.sendPhoneCode, { body: { phone: typed(phone) } });
    const body = { phone, code: typed(await cast.codeSentTo(stack, phone)), displayName: 'Sam' };
    expect(await stack.nobody.call(authRoutes.signInByPhone, { body })).toHaveProperty(
      'accessToken'
    );
  }
);

test.each(['\u200B', '\u200D \u3164', '\u2800'])(
  'the blank name %j is refused',
  async (displayName) => {
    await expect(cast.newMember(stack, { displayName })).rejects.toMatchObject({
      fields: { displayName: 'Enter your name' },
    });
  }
);

test('a name loses stray marks, and keeps the joiners that spell it', async () => {
  const member = await cast.newMember(stack, { displayName: '\u202Aعلی\u200Cرضا \u200B' });
  expect((await member.call(meRoutes.read)).displayName).toBe('علی\u200Cرضا');
});

test('the console finds a name with or without its accents', async () => {
  const { id } = await cast.newMember(stack, { displayName: 'Łucja Núñez O’Dea' });
  for (const q of ['nunez', 'NÚÑEZ', 'lucja nun', "o'dea"]) expect(await find(q)).toEqual([id]);
  for (const q of ['%', '％', '＼']) expect(await find(q)).toEqual([]);
});

test('the console finds any part of a name, and takes punctuation as text', async () => {
  const { id } = await cast.newMember(stack, { displayName: 'Wendeline Ashby-Kroft' });
  for (const q of ['ndeli', 'Y-KR', 'oft\twend']) expect(await find(q)).toEqual([id]);
  for (const q of ['ineash', 'ashby|zz', '!zz', 'ashby:*', "ashby'", '㌖'.repeat(254)]) {
    expect(await find(q)).toEqual([]);
  }
});
