import type { StandIn, StandInOptions } from '../stack/stand-in';

export type Inbox = StandIn;

export const startInbox: (options: StandInOptions) => Promise<Inbox> = async () => ({
  settings: {},
  stop: async () => {},
});
