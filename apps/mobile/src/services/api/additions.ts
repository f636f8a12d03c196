import { Additions, moneyText, serviceRoutes, type UnknownOutcome } from '@tendnest/shared';
import { onTick } from '../device/clock';
import { persistedStore } from '../storage/persistedStore';
import { heldReplies, queryClient } from './cache';
import { RequestFailure } from './failure';

const useUnknown = persistedStore<{ outcomes: UnknownOutcome[] }>('additions', () => ({
  outcomes: [],
}));

let wantsAnother: (question: string) => Promise<boolean>;

export function askBeforeAddingAnother(ask: typeof wantsAnother): void {
  wantsAnother = ask;
}

function isShown(id: string): boolean {
  const onScreen = queryClient.getQueriesData({ type: 'active' });
  return onScreen.some(([, reply]) => JSON.stringify(reply)?.includes(id));
}

function money(amount: string): string | undefined {
  const [deployment] = heldReplies(serviceRoutes.deployment);
  return deployment && moneyText(amount, deployment.currency);
}

export const additions = new Additions({
  load: () => useUnknown.getState().outcomes,
  save: async (outcomes) => useUnknown.setState({ outcomes }),
  confirm: (question) => wantsAnother(question),
  isShown,
  money,
  Refusal: RequestFailure,
});

onTick(() => additions.dropLapsed());
