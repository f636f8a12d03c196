import type { MovableClock } from '../clock';

export interface StandInOptions {
  clock: MovableClock;
  /** A folder of the stack's, for state that should outlive a restart. */
  dataDir: string;
  /** Where the Tendnest server will listen. */
  serverUrl: string;
  /** Where a stand-in with pages for the phone listens, if not on loopback. */
  host?: string;
  port?: number;
}

/** A local server that speaks an outside system's protocol. */
export interface StandIn {
  /** The settings that point Tendnest at it. */
  settings: Record<string, string>;
  stop(): Promise<void>;
}
