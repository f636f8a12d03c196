import type { ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { MEMORY_CAP_MB, OverMemoryCap, runWithinMemoryCap } from './memory-cap';
import { asDamaged, type Verdict } from './prepared';

const HEAP_LIMIT_MB = 256;
const TIME_LIMIT_MS = 120_000;

/** Runs `<name>.worker.ts` in a process of its own, which gets none of the server's secrets. */
export async function askWorker(name: 'photo' | 'video', task: object): Promise<Verdict> {
  const script = fileURLToPath(new URL(`${name}.worker.js`, import.meta.url));
  try {
    const stdout = await runWithinMemoryCap(
      process.execPath,
      [`--max-old-space-size=${HEAP_LIMIT_MB}`, script, JSON.stringify(task)],
      { env: {}, timeout: TIME_LIMIT_MS }
    );
    return JSON.parse(stdout.slice(stdout.lastIndexOf('\n'))) as Verdict;
  } catch (error) {
    if (error instanceof OverMemoryCap) {
      return {
        overLimit: `This ${name} needs over ${MEMORY_CAP_MB} MB of memory to open. Save a smaller copy.`,
      };
    }
    const { signal } = error as ExecFileException;
    if (signal === 'SIGABRT' || signal === 'SIGSEGV') return 'damaged';
    throw error;
  }
}

/** The worker's side. The verdict is the last line, since decoders print remarks of their own. */
export async function answerServer(work: (task: never) => Promise<Verdict>): Promise<void> {
  const verdict = await work(JSON.parse(String(process.argv[2])) as never).catch(asDamaged);
  process.stdout.write(`\n${JSON.stringify(verdict)}`);
}
