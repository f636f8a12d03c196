import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import { simpleParser, type HeaderLines } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';
import type { StandIn, StandInOptions } from '../stack/stand-in';
import type { InboxMessage } from './message';
import { inboxPage } from './page';

const HOST = '127.0.0.1';
const MESSAGES_ON_PAGE = 100;
const smsSchema = z.strictObject({
  from: z.string().min(1).optional(),
  to: z.e164(),
  text: z.string().min(1),
});

type Arrival = Omit<InboxMessage, 'receivedAt'>;
type Search = { Querystring: { to?: string } };

function smtpRefusal(responseCode: number, words: string): Error {
  return Object.assign(new Error(words), { responseCode });
}

/** RFC 8058 asks for both headers. */
function oneClickUrlIn(headerLines: HeaderLines): string | undefined {
  const header = (name: string): string => headerLines.find(({ key }) => key === name)?.line ?? '';
  if (!header('list-unsubscribe-post').endsWith('List-Unsubscribe=One-Click')) return undefined;
  return /<(\S+)>/.exec(header('list-unsubscribe'))?.[1];
}

/** An SMTP server and an SMS gateway that keep what they receive and show it on a page. */
export class Inbox implements StandIn {
  /** While true, both refuse as they would in an outage. The page stays up. */
  down = false;
  /** While true, the mail server is one that does not relay for this sender. */
  deniesRelay = false;
  /** While set, the gateway refuses each SMS with this status. */
  smsRefusal?: number;
  /** Oldest first. */
  readonly messages: InboxMessage[] = [];
  private readonly smsToken = randomUUID();
  private readonly web = Fastify({ forceCloseConnections: true });
  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_address, _session, done) =>
      done(this.down ? smtpRefusal(421, 'Try again later') : null),
    onRcptTo: ({ address }, _session, done) => done(this.refusalOf(address)),
    onData: (stream, { envelope }, done) => {
      simpleParser(stream, { skipTextToHtml: true }).then(({ subject, text = '', headerLines }) => {
        const mail = { subject, text: text.trimEnd(), oneClickUrl: oneClickUrlIn(headerLines) };
        for (const { address } of envelope.rcptTo) {
          this.keep({ channel: 'mail', to: address, ...mail });
        }
        done();
      }, done);
    },
  });

  constructor(private readonly clock: StandInOptions['clock']) {
    // A sender that is killed drops its connection, which is no fault of the inbox's.
    this.smtp.on('error', () => {});
    this.web.post('/sms', (request, reply) => {
      if (this.down) return reply.code(503).send();
      if (request.headers.authorization !== `Bearer ${this.smsToken}`)
        return reply.code(401).send();
      if (this.smsRefusal) return reply.code(this.smsRefusal).send();
      this.keep({ channel: 'sms', ...smsSchema.parse(request.body) });
      return reply.code(202).send();
    });
    this.web.get<Search>('/messages', ({ query }) => this.messagesTo(query.to ?? ''));
    this.web.get<Search>('/', ({ query: { to = '' } }, reply) => {
      const matching = this.messages.filter((message) =>
        message.to.includes(to.trim().toLowerCase())
      );
      return reply
        .type('text/html; charset=utf-8')
        .send(inboxPage(matching.slice(-MESSAGES_ON_PAGE).reverse(), to));
    });
  }

  /** The page's address. */
  get url(): string {
    return this.web.listeningOrigin;
  }

  get settings(): Record<string, string> {
    return {
      SMTP_URL: `smtp://${HOST}:${(this.smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'Tendnest <hello@tendnest.example>',
      SMS_URL: `${this.url}/sms`,
      SMS_TOKEN: this.smsToken,
    };
  }

  /** Oldest first. */
  messagesTo(address: string): InboxMessage[] {
    return this.messages.filter(({ to }) => to === address);
  }

  async listen(port = 0): Promise<void> {
    await Promise.all([
      once(this.smtp.listen(0, HOST), 'listening'),
      this.web.listen({ host: HOST, port }),
    ]);
  }

  async stop(): Promise<void> {
    await Promise.all([this.web.close(), new Promise<void>((closed) => this.smtp.close(closed))]);
  }

  private refusalOf(address: string): Error | null {
    if (this.deniesRelay) return smtpRefusal(554, `5.7.1 <${address}>: Relay access denied`);
    return address.endsWith('.invalid') ? smtpRefusal(550, 'No such mailbox') : null;
  }

  private keep(arrival: Arrival): void {
    this.messages.push({ ...arrival, receivedAt: this.clock.now().toISOString() });
  }
}

export async function startInbox({ clock, port }: StandInOptions): Promise<Inbox> {
  const inbox = new Inbox(clock);
  await inbox.listen(port);
  return inbox;
}
