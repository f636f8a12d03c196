import { SECOND_MS, type SocketEvent, type SocketRequest } from '@tendnest/shared';
import { useEffect, useEffectEvent } from 'react';
import type { z } from 'zod';
import { RequestFailure } from '../api/failure';
import { outdate, outdateSoon } from '../api/outdating';
import { EVERYTHING } from '../api/topics';
import { useConnection } from '../device/connection';
import { eventChanges } from './eventChanges';
import type { OpenLink, RealtimeLink } from './link';

const LONGEST_DIAL_MS = SECOND_MS;
const CONNECTED = 'connect';

type Listener = (payload: never) => void;

const listeners = new Set<{ name: string; listener: Listener }>();
let link: RealtimeLink | undefined;

function listen(name: string, listener: Listener): () => void {
  const entry = { name, listener };
  listeners.add(entry);
  return () => void listeners.delete(entry);
}

export function onSocketEvent<Payload extends z.ZodType>(
  event: SocketEvent<Payload>,
  listener: (payload: z.input<Payload>) => void
): () => void {
  return listen(event.name, listener);
}

export function onSocketConnected(listener: () => void): () => void {
  return listen(CONNECTED, listener);
}

export function useSocketEvent<Payload extends z.ZodType>(
  event: SocketEvent<Payload>,
  listener: (payload: z.input<Payload>) => void
): void {
  const hear = useEffectEvent(listener);
  useEffect(() => onSocketEvent(event, (payload) => hear(payload)), [event]);
}

export async function askOverSocket<Body extends z.ZodType, Response extends z.ZodType>(
  request: SocketRequest<Body, Response>,
  body: z.input<Body>
): Promise<z.input<Response>> {
  if (!link) throw new Error('Nobody is signed in.');
  const answer = await link.ask(request.name, body);
  if (!answer.ok) throw new RequestFailure(answer.problem, answer.status);
  return answer.reply as z.input<Response>;
}

/**
 * Opens the line. Whatever was read before it connects may have missed an event and is read again,
 * so the first reads wait a moment for it.
 */
export function startRealtime(openLink: OpenLink): () => void {
  const stopDialling = (): void => useConnection.setState({ isDialling: false });
  let patience = setTimeout(stopDialling, LONGEST_DIAL_MS);
  useConnection.setState({ isDialling: true });

  function heard(name: string, payload?: unknown): void {
    for (const entry of listeners) if (entry.name === name) entry.listener(payload as never);
    const change = eventChanges.get(name)?.(payload as never);
    if (change) outdateSoon(change);
  }

  function connected(): void {
    outdate(EVERYTHING);
    stopDialling();
    heard(CONNECTED);
  }

  function redialling(): void {
    clearTimeout(patience);
    patience = setTimeout(stopDialling, 2 * LONGEST_DIAL_MS);
  }

  link = openLink({ heard, connected, redialling });
  return () => {
    clearTimeout(patience);
    stopDialling();
    link?.close();
    link = undefined;
  };
}
