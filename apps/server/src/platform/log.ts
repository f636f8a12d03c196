import { pino, type DestinationStream, type Logger } from 'pino';

type Facts = Record<string, string | number | boolean | undefined>;

// A line that cannot be written, as on a full disk, is dropped. It must not end the server.
const standardOutput = process.stdout.on('error', () => {});

/** One JSON object per line. It takes flat facts only, so no body or header can slip in. */
export class Log {
  private readonly lines: Logger;

  constructor(level: string, destination: DestinationStream = standardOutput) {
    this.lines = pino({ level, timestamp: pino.stdTimeFunctions.isoTime }, destination);
  }

  info(message: string, facts: Facts = {}): void {
    this.lines.info(facts, message);
  }

  warn(message: string, facts: Facts = {}): void {
    this.lines.warn(facts, message);
  }

  /** Only the stack is kept: database errors carry their query's parameters as properties. */
  error(message: string, error: unknown, facts: Facts = {}): void {
    const stack = error instanceof Error ? error.stack : String(error);
    this.lines.error({ ...facts, stack }, message);
  }
}
