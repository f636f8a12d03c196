import { existsSync } from 'node:fs';
import { delimiter } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execaSync } from 'execa';
import which from 'which';

export const REPOSITORY = fileURLToPath(new URL('../..', import.meta.url));

/** The path of a program that a command cannot do without. */
export function requireProgram(name: string, alsoIn: string[] = []): string {
  const path = [process.env.PATH, ...alsoIn].join(delimiter);
  const found = which.sync(name, { path, nothrow: true });
  if (!found) throw new Error(`This command needs "${name}". Install it and put it on PATH.`);
  return found;
}

/** nginx, and what it must load to serve mail as well as HTTP. */
export function requireNginx(): { program: string; modules: string[] } {
  const program = requireProgram('nginx', ['/usr/sbin']);
  const { stderr: builtWith } = execaSync(program, ['-V']);
  if (builtWith.includes('--with-mail ')) return { program, modules: [] };
  const mailModule = `${/--modules-path=(\S+)/.exec(builtWith)?.[1]}/ngx_mail_module.so`;
  if (existsSync(mailModule)) return { program, modules: [mailModule] };
  throw new Error("This command needs nginx's mail module. On Debian, install libnginx-mod-mail.");
}
