import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signInOperator } from '@tendnest/dev/cast';
import { REPOSITORY } from '@tendnest/dev/programs';
import { Stack } from '@tendnest/dev/stack';
import { operatorRoutes } from '@tendnest/shared';
import { execaNode } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { authenticatorCode, keyPrintedIn } from '../support/authenticator';

test('the operator command adds an operator, and removing them ends their access', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'tendnest-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const run = (input, ...words) =>
    execaNode(join(REPOSITORY, 'apps/server/dist/tendnest.js'), ['operator', ...words], {
      input,
      cwd: folder,
      env: { DATA_DIR: folder },
      nodeOptions: [],
      reject: false,
    });

  expect(await run('short\n', 'add', 'olive@example.com')).toMatchObject({
    exitCode: 1,
    stderr: 'password: Use at least 8 characters',
  });
  const added = await run(
    'a long password\r\n',
    'add',
    'Olive@Example.com',
    '--name',
    'Olive Marsh'
  );
  expect(added).toMatchObject({ exitCode: 0 });

  const stack = await Stack.start({ keepIn: folder });
  onTestFinished(() => stack.stop());
  const signIn = (code) => signInOperator(stack, 'olive@example.com', 'a long password', code);
  await expect(signIn()).rejects.toMatchObject({ code: 'code_needed' });
  const operator = await signIn(authenticatorCode(keyPrintedIn(added.stdout), stack.clock.now()));
  expect((await operator.call(operatorRoutes.me)).name).toBe('Olive Marsh');

  await stack.restart(async () => {
    expect((await run('another password', 'add', 'olive@example.com')).stderr).toContain(
      'already an operator'
    );
    expect(await run('', 'remove', 'olive@example.com')).toMatchObject({ exitCode: 0 });
  });
  await expect(operator.call(operatorRoutes.me)).rejects.toMatchObject({ status: 401 });
});
