import type { StandIn, StandInOptions } from '../stack/stand-in';

export type Sandbox = StandIn;

export const startSandbox: (options: StandInOptions) => Promise<Sandbox> = async () => ({
  settings: {},
  stop: async () => {},
});
