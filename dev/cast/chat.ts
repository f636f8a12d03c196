import { randomUUID } from 'node:crypto';
import {
  markMessagesReadRequest,
  meRoutes,
  sendMessageRequest,
  type SocketAnswer,
  type SocketEvent,
  type SocketRequest,
  type ThreadMessage,
} from '@tendnest/shared';
import { io, type Socket } from 'socket.io-client';
import type { z } from 'zod';
import { Refused, type Visitor } from '../http';

/** A member's open socket, with everything that it has heard. Close it when done. */
export class MemberSocket {
  private readonly events: { name: string; payload: unknown }[] = [];
  /** Gives Socket.IO's reason, once either side has closed it. */
  readonly closed: Promise<string>;

  constructor(private readonly socket: Socket) {
    this.closed = new Promise((resolve) => socket.once('disconnect', resolve));
    socket.onAny((name: string, payload: unknown) => this.events.push({ name, payload }));
  }

  heard<Payload extends z.ZodType>(event: SocketEvent<Payload>): z.input<Payload>[] {
    return this.events
      .filter(({ name }) => name === event.name)
      .map(({ payload }) => payload as z.input<Payload>);
  }

  /** Rejects with `Refused` unless it succeeds. */
  async ask<Body extends z.ZodType, Response extends z.ZodType>(
    { name }: SocketRequest<Body, Response>,
    body: z.input<Body>
  ): Promise<z.input<Response>> {
    const answer: SocketAnswer<z.input<Response>> = await this.socket.emitWithAck(name, body);
    if (!answer.ok) throw new Refused(answer.status, answer.problem, name);
    return answer.reply;
  }

  close(): void {
    this.socket.close();
  }
}

export async function openSocket(member: Visitor): Promise<MemberSocket> {
  // Any request renews a token that has lapsed.
  await member.call(meRoutes.read);
  const socket = io(member.serverUrl, {
    auth: { token: member.accessToken },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const opened = new MemberSocket(socket);
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(opened)).once('connect_error', reject);
  });
}

async function send(
  sender: Visitor,
  draft: Omit<z.input<typeof sendMessageRequest.body>, 'localId'>
): Promise<ThreadMessage> {
  const socket = await openSocket(sender);
  return socket
    .ask(sendMessageRequest, { localId: randomUUID(), ...draft })
    .finally(() => socket.close());
}

/** Needs an enquiry, application or invitation between the two. */
export function sendMessage(
  sender: Visitor,
  recipient: { id: string },
  text: string,
  imageId?: string
): Promise<ThreadMessage> {
  return send(sender, { recipientId: recipient.id, text, imageId });
}

export function enquire(
  client: Visitor,
  caregiver: { id: string },
  text = 'Hello! Do you ever do Sunday mornings?'
): Promise<ThreadMessage> {
  return send(client, { recipientId: caregiver.id, text, mayEnquire: true });
}

export async function readUpTo(
  reader: Visitor,
  { senderId, position }: ThreadMessage
): Promise<void> {
  const socket = await openSocket(reader);
  await socket
    .ask(markMessagesReadRequest, { senderId, upTo: position })
    .finally(() => socket.close());
}
