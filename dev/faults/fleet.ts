import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import type { MovableClock } from '../clock';
import { freePort } from '../ports';

/** A time to set the clock to, or a request to finish the work that is due. */
type Instruction = number | 'drain' | 'drain but for mail';

const FLEET_SIZE = 2;

interface Running {
  child: ChildProcess;
  port: number;
}

/** Resolves to false if the process ends first. */
function answerFrom(child: ChildProcess): Promise<boolean> {
  const listening = new AbortController();
  return Promise.race([
    once(child, 'message', listening).then(() => true),
    once(child, 'exit', listening).then(() => false),
  ]).finally(() => listening.abort());
}

function instruct(child: ChildProcess, instruction: Instruction): Promise<boolean> {
  // A process that was killed a moment ago can't be written to, and its exit is the answer.
  child.send(instruction, () => {});
  return answerFrom(child);
}

/** Server processes on one clock, behind a balancer that hands each connection to a live one. */
export class Fleet {
  kills = 0;
  /** Processes that ended without being killed. */
  crashes = 0;
  private settings: Record<string, string> = {};
  private serving: Running[] = [];
  private readonly children = new Set<ChildProcess>();
  private starting: Promise<unknown> = Promise.resolve();
  private connections = 0;
  private readonly balancer = createServer({ noDelay: true }, (socket) => this.handOn(socket));

  constructor(
    private readonly clock: MovableClock,
    private readonly logFile: number
  ) {}

  /** Returns the address that callers use. */
  async listen(): Promise<string> {
    await once(this.balancer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.balancer.address() as AddressInfo).port}`;
  }

  async start(settings: Record<string, string>): Promise<void> {
    this.settings = settings;
    for (let count = 0; count < FLEET_SIZE; count += 1) this.addServer();
    await this.whole();
  }

  /** Kills every server, runs `whileDown`, and starts new ones. */
  async restart(whileDown: () => Promise<void>): Promise<void> {
    await Promise.all(
      this.serving.splice(0).map(({ child }) => child.kill('SIGKILL') && once(child, 'exit'))
    );
    await whileDown();
    await this.start(this.settings);
  }

  /** Each server's own address. */
  get urls(): string[] {
    return this.serving.map(({ port }) => `http://127.0.0.1:${port}`);
  }

  async whole(): Promise<void> {
    await this.starting;
  }

  async tell(instruction: Instruction): Promise<void> {
    await Promise.all(this.serving.map(({ child }) => instruct(child, instruction)));
  }

  /** Kills the server that has run longest. Another starts in its place. */
  kill(): void {
    if (!this.serving.shift()?.child.kill('SIGKILL')) return;
    this.kills += 1;
    this.addServer();
  }

  stop(): void {
    this.balancer.close();
    for (const child of this.children) child.kill('SIGKILL');
  }

  private addServer(): void {
    this.starting = Promise.all([this.starting, this.launch()]);
  }

  private async launch(): Promise<void> {
    const port = await freePort();
    let time = this.clock.now().getTime();
    const child = fork(new URL('server-process.js', import.meta.url), [String(time)], {
      env: { ...this.settings, PORT: String(port), PATH: process.env.PATH },
      execArgv: [],
      stdio: ['ignore', this.logFile, this.logFile, 'ipc'],
    });
    // Any number of stories may wait for it at once.
    this.children.add(child.setMaxListeners(0));
    if (!(await answerFrom(child))) {
      if (child.killed) return;
      throw new Error('A server did not start. Its words are in out/faults.log.');
    }
    child.once('exit', () => {
      if (child.killed) return;
      this.crashes += 1;
      this.serving = this.serving.filter((server) => server.child !== child);
      this.addServer();
    });
    while (time !== this.clock.now().getTime()) {
      time = this.clock.now().getTime();
      await instruct(child, time);
    }
    this.serving.push({ child, port });
  }

  private handOn(socket: Socket): void {
    this.connections += 1;
    const server = this.serving[this.connections % this.serving.length];
    if (!server) return void socket.destroy();
    const upstream = connect({ host: '127.0.0.1', port: server.port, noDelay: true });
    pipeline(socket, upstream, socket, () => socket.destroy());
  }
}
