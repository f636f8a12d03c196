import type { SocketEvent, SocketRequest } from '@tendnest/shared';
import { useEffect, useEffectEvent } from 'react';
import type { z } from 'zod';
import { refreshShortReads } from '../api/cache';
import { RequestFailure } from '../api/failure';
import type { OpenLink, RealtimeLink } from './link';

/** One change on the server often sends several events; they share one refresh. */
const GATHER_MS = 100;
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

/** Opens the line. Connecting, and any event but chat's own, refreshes what is on screen. */
export function startRealtime(openLink: OpenLink): () => void {
  let gathering: ReturnType<typeof setTimeout> | undefined;

  function heard(name: string, payload?: unknown): void {
    for (const entry of listeners) if (entry.name === name) entry.listener(payload as never);
    if (name.startsWith('message:')) return;
    gathering ??= setTimeout(() => {
      gathering = undefined;
      void refreshShortReads();
    }, GATHER_MS);
  }

  link = openLink({ heard, connected: () => heard(CONNECTED) });
  return () => {
    clearTimeout(gathering);
    link?.close();
    link = undefined;
  };
}
