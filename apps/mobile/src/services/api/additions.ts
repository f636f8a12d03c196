import { Additions, type UnknownOutcome } from '@tendnest/shared';
import { onTick } from '../device/clock';
import { persistedStore } from '../storage/persistedStore';
import { RequestFailure } from './failure';

const useUnknown = persistedStore<{ outcomes: UnknownOutcome[] }>('additions', () => ({
  outcomes: [],
}));

let wantsAnother: (question: string) => Promise<boolean>;

export function askBeforeAddingAnother(ask: typeof wantsAnother): void {
  wantsAnother = ask;
}

export const additions = new Additions({
  load: () => useUnknown.getState().outcomes,
  save: async (outcomes) => useUnknown.setState({ outcomes }),
  confirm: (question) => wantsAnother(question),
  Refusal: RequestFailure,
});

onTick(() => additions.dropLapsed());
