import type { SocketAnswer } from '@tendnest/shared';

interface LinkListener {
  connected(): void;
  /** The token had lapsed, so the link renews it and dials again. */
  redialling(): void;
  heard(name: string, payload: unknown): void;
}

/** A live line to the server, open while a member is signed in. */
export interface RealtimeLink {
  /** Rejects unless an answer arrives. */
  ask(name: string, body: unknown): Promise<SocketAnswer<unknown>>;
  close(): void;
}

export type OpenLink = (listener: LinkListener) => RealtimeLink;
