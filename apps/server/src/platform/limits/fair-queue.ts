interface FairQueueLimits {
  /** How many tasks run at once. */
  running: number;
  /** How many of those may be one member's. */
  runningEach: number;
  /** Past this many waiting tasks, the longest line loses its last one. */
  waiting: number;
  /** What that task is rejected with. */
  refusal: () => Error;
}

interface Line {
  running: number;
  waiting: { start: () => void; refuse: (reason: Error) => void }[];
}

/**
 * A bounded queue with a line for each member. The lines take turns, and each keeps its order, so
 * whoever floods it delays and overflows only their own work.
 */
export class FairQueue {
  /** In the order of their next turns. */
  private readonly lines = new Map<string, Line>();
  private running = 0;
  private waiting = 0;

  constructor(private readonly limits: FairQueueLimits) {}

  async run<Result>(member: string, task: () => Promise<Result>): Promise<Result> {
    const line = this.lines.get(member) ?? { running: 0, waiting: [] };
    this.lines.set(member, line);
    await new Promise<void>((start, refuse) => {
      line.waiting.push({ start, refuse });
      this.waiting += 1;
      this.startNext();
      if (this.waiting > this.limits.waiting) this.shortenLongestLine([member, line]);
    });
    try {
      return await task();
    } finally {
      line.running -= 1;
      this.running -= 1;
      this.sendToBack(member, line);
      this.startNext();
    }
  }

  private startNext(): void {
    if (this.running === this.limits.running) return;
    for (const [member, line] of this.lines) {
      const next = line.running < this.limits.runningEach && line.waiting.shift();
      if (!next) continue;
      this.waiting -= 1;
      this.running += 1;
      line.running += 1;
      this.sendToBack(member, line);
      return next.start();
    }
  }

  /** Among equally long lines, the newcomer's is the one. */
  private shortenLongestLine(newcomer: [string, Line]): void {
    const [member, line] = [...this.lines].reduce(
      (longest, other) => (other[1].waiting.length > longest[1].waiting.length ? other : longest),
      newcomer
    );
    line.waiting.pop()?.refuse(this.limits.refusal());
    this.waiting -= 1;
    if (isIdle(line)) this.lines.delete(member);
  }

  private sendToBack(member: string, line: Line): void {
    this.lines.delete(member);
    if (!isIdle(line)) this.lines.set(member, line);
  }
}

function isIdle({ running, waiting }: Line): boolean {
  return running + waiting.length === 0;
}
