import { ALREADY_SAVED, DAY_MS, mayHaveGoneThrough } from '@tendnest/shared';
import { onTick } from '../device/clock';
import { persistedStore } from '../storage/persistedStore';
import { isWithheld, RequestFailure } from './failure';

// A write that adds something must not be repeated by mistake, even after a restart. Once its form
// has gone, only the member knows whether the next one is a retry or a second thing, so they are asked.

export interface Answer<Reply> {
  reply: Reply;
  /** An earlier request with the same key did the write. */
  isReplayed: boolean;
}

interface Addition<Reply> {
  address: string;
  /** What it adds, such as "job". */
  thing: string;
  /** The key of the open form. */
  key: string;
  transmit: (key: string) => Promise<Answer<Reply>>;
}

interface UnknownOutcome {
  address: string;
  key: string;
  lastSentAt: number;
  /** What the member has changed since. If the thing is among these, they know of it. */
  handledIds: string[];
}

interface EarlierAddition {
  thing: string;
  name?: string;
}

type Saved = { id?: string; name?: string; title?: string } | undefined;

const NOT_SENT_AGAIN = {
  code: ALREADY_SAVED,
  message: "Your earlier try went through, so this one hasn't been sent.",
};

const useUnknown = persistedStore<{ outcomes: UnknownOutcome[] }>('additions', () => ({
  outcomes: [],
}));

let wantsAnother: (earlier: EarlierAddition) => Promise<boolean>;

export function askBeforeAddingAnother(ask: typeof wantsAnother): void {
  wantsAnother = ask;
}

/** The server keeps a key for a day. */
function unlapsed(): UnknownOutcome[] {
  return useUnknown.getState().outcomes.filter((each) => Date.now() - each.lastSentAt < DAY_MS);
}

/** Resolves once they are on disk. A full disk must not stop the write. */
async function keep(outcomes: UnknownOutcome[]): Promise<void> {
  await Promise.allSettled([useUnknown.setState({ outcomes })]);
}

const elsewhereThan = (address: string): UnknownOutcome[] =>
  unlapsed().filter((each) => each.address !== address);

const forget = (address: string): Promise<void> => keep(elsewhereThan(address));

/** Before sending, since the app may be killed while it waits. */
function remember(address: string, key: string, handledIds: string[] = []): Promise<void> {
  return keep([...elsewhereThan(address), { address, key, lastSentAt: Date.now(), handledIds }]);
}

onTick(() => {
  if (unlapsed().length < useUnknown.getState().outcomes.length) void keep(unlapsed());
});

export function noteHandled(id: string): void {
  const outcomes = unlapsed().map((each) => ({
    ...each,
    handledIds: [...new Set(each.handledIds).add(id)],
  }));
  if (outcomes.length > 0) void keep(outcomes);
}

/** Sends it under the key of a form that has gone. Gives nothing if it needs a key of its own. */
async function sendAsRetry<Reply>(
  { address, key, handledIds }: UnknownOutcome,
  { thing, transmit }: Addition<Reply>
): Promise<Answer<Reply> | undefined> {
  const isAnother = async (saved: Saved): Promise<boolean> =>
    handledIds.some((id) => id === saved?.id) ||
    wantsAnother({ thing, name: saved?.name ?? saved?.title });

  await remember(address, key, handledIds);
  try {
    const answer = await transmit(key);
    return answer.isReplayed && (await isAnother(answer.reply as Saved)) ? undefined : answer;
  } catch (error) {
    // What the earlier try added is gone.
    if (isWithheld(error)) return undefined;
    if (!(error instanceof RequestFailure) || error.code !== ALREADY_SAVED) throw error;
    if (await isAnother(error.saved as Saved)) return undefined;
    // Without `saved`, or the form would write a second child over the first.
    throw new RequestFailure(NOT_SENT_AGAIN, error.status);
  }
}

export async function addOnce<Reply>(addition: Addition<Reply>): Promise<Answer<Reply>> {
  const { address, key, transmit } = addition;
  const earlier = unlapsed().find((each) => each.address === address);
  const isSameForm = earlier?.key === key;

  async function sendUnderOwnKey(): Promise<Answer<Reply>> {
    await remember(address, key);
    return transmit(key).catch((failure: RequestFailure) => {
      // A refused retry says nothing of the try before it.
      const wasRefused = !isSameForm && !mayHaveGoneThrough(failure);
      if (wasRefused || failure.code === ALREADY_SAVED) void forget(address);
      throw failure;
    });
  }

  const retried = earlier && !isSameForm ? await sendAsRetry(earlier, addition) : undefined;
  const answer = retried ?? (await sendUnderOwnKey());
  void forget(address);
  return answer;
}
