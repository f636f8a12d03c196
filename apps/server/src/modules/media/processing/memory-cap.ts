import { execFile, type ChildProcess, type ExecFileOptions } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import { MEGABYTE } from '@tendnest/shared';
import pidusage from 'pidusage';

/** Enough for a 50-megapixel HEIC or a 4K HDR video. */
export const MEMORY_CAP_MB = 800;
const CHECK_EVERY_MS = 20;

export class OverMemoryCap extends Error {}

async function killIfOverCap(child: ChildProcess, onKill: () => void): Promise<void> {
  while (child.pid && child.exitCode === null && child.signalCode === null) {
    // It may end while it is being looked at.
    const usage = await pidusage(child.pid).catch(() => undefined);
    if (usage && usage.memory > MEMORY_CAP_MB * MEGABYTE && child.kill('SIGKILL')) return onKill();
    await pause(CHECK_EVERY_MS);
  }
}

/**
 * Runs a decoder and gives its output. No header tells for certain what a file will take to decode,
 * so the process is watched.
 */
export async function runWithinMemoryCap(
  program: string,
  args: string[],
  options: ExecFileOptions
): Promise<string> {
  const running = promisify(execFile)(program, args, { ...options, encoding: 'utf8' });
  let isOverCap = false;
  void killIfOverCap(running.child, () => (isOverCap = true));
  try {
    return (await running).stdout;
  } catch (error) {
    throw isOverCap ? new OverMemoryCap(`${program} took over ${MEMORY_CAP_MB} MB`) : error;
  }
}
