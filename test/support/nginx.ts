import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { requireNginx } from '@tendnest/dev/programs';
import { execa } from 'execa';
import pWaitFor from 'p-wait-for';
import { afterAll } from 'vitest';

/**
 * Runs nginx until the file's tests end, in a folder that holds `tls.pem` and `tls.key` for
 * 127.0.0.1. Gives the certificate's path.
 */
export async function nginxForFile(configuration) {
  const cwd = await mkdtemp(join(tmpdir(), 'tendnest-nginx-'));
  afterAll(() => rm(cwd, { recursive: true }));
  await execa({ cwd })`openssl req -x509 -newkey rsa:2048 -nodes -keyout tls.key -out tls.pem
    -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1`;
  const { program, modules } = requireNginx();
  await writeFile(
    join(cwd, 'nginx.conf'),
    `${modules.map((path) => `load_module ${path};`).join('')}
    daemon off; master_process off; pid nginx.pid; error_log stderr; events {}
    ${configuration}`
  );
  const nginx = execa({ reject: false })`${program} -p ${cwd} -c nginx.conf -e stderr`;
  afterAll(async () => {
    nginx.kill();
    await nginx;
  });
  // It writes this file once it listens.
  await pWaitFor(async () => {
    if (nginx.exitCode !== null) throw new Error((await nginx).stderr);
    return existsSync(join(cwd, 'nginx.pid'));
  });
  return join(cwd, 'tls.pem');
}
