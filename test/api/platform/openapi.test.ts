import { createConfig, lintFromString } from '@redocly/openapi-core';
import { serviceRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile({ settings: { PUBLIC_URL: 'https://care.test' } });
const document = await stack.nobody.call(serviceRoutes.openApi);

test("Redocly's recommended rules find nothing in the OpenAPI document", async () => {
  const config = await createConfig({ extends: ['recommended'] });
  const problems = await lintFromString({ source: JSON.stringify(document), config });
  expect(problems.map(({ message, location }) => `${location[0].pointer}: ${message}`)).toEqual([]);
});

test('an operation has an id, a tag and its refusals, on the public address', () => {
  const checkOut = document.paths['/sessions/{id}/check-out'].post;
  expect(checkOut).toMatchObject({ operationId: 'postSessionsByIdCheckOut', tags: ['sessions'] });
  expect(Object.keys(checkOut.responses).join(' ')).toBe(
    '200 400 401 403 404 409 413 429 503 default'
  );
  expect(document.servers).toEqual([{ url: 'https://care.test' }]);
});

test('a read offers its tag, 304 and compression; a sign-in offers none', () => {
  const { parameters, responses } = document.paths['/caregivers'].get;
  expect(parameters.at(-1)).toMatchObject({ name: 'If-None-Match', required: false });
  expect(Object.keys(responses[200].headers)).toEqual(['ETag', 'Content-Encoding']);
  expect(responses).toHaveProperty('304');
  const signIn = document.paths['/auth/sign-in'].post.responses;
  expect([signIn[200].headers, signIn[304]]).toEqual([{}, undefined]);
});
