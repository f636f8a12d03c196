import { focusManager } from '@tanstack/react-query';
import { DAY_MS, MINUTE_MS, SECOND_MS, WENT_THROUGH, type WriteOutcome } from '@tendnest/shared';
import { useConnection } from '../device/connection';
import { currentTokens } from '../storage/signIn';
import { isOutage, RequestFailure } from './failure';
import type { Sender } from './senders';

const LONGEST_PAUSE_MS = 30 * SECOND_MS;

/** At the first, another server may still have been at work on the write. */
const DENIALS_TO_BELIEVE = 2;

// With no status, each of these leaves the key to the next tap.
const NEVER_ARRIVED = { code: 'unanswered', message: "That didn't get through. Try again." };
const UNKNOWN = {
  code: 'unanswered',
  message: "We couldn't tell whether that went through. Check before you try again.",
};
const EITHER_TRY = {
  code: 'unanswered',
  message:
    "We got a try of yours, but maybe not your latest changes. Try again: it won't count twice.",
};
const EDITED_SINCE = {
  code: WENT_THROUGH,
  message: "Your first try did reach us, so what you changed since then hasn't been saved.",
};
const HEARD_LATE = { code: WENT_THROUGH, message: 'What you sent earlier went through.' };
const NOT_CONTINUED = { code: 'offline', message: 'The connection was lost part-way. Try again.' };

export interface LostWrite {
  sender: Sender;
  sentAt: number;
  /** Whether its form has been changed since it was sent. */
  isEdited(): boolean;
  /** False where the screen has its own way to show an unknown outcome. */
  mayWait: boolean;
}

let isFinishingLate = false;

/** What follows a late success may not write: the tap that asked for it was too long ago. */
export function refuseUntappedWrite(): void {
  if (isFinishingLate) throw new RequestFailure(NOT_CONTINUED);
}

/** The steps after a success are promise callbacks, which all run before any timer. */
function noteLateFinish(): void {
  isFinishingLate = true;
  setTimeout(() => (isFinishingLate = false), 0);
}

/** Only from the screen in front, since a success may close it or open another. */
function canAsk({ onScreen }: Sender): boolean {
  const isReachable = useConnection.getState().isOnline && currentTokens() !== undefined;
  return isReachable && focusManager.isFocused() && onScreen.getState();
}

/** Resolves after `pauseMs`, or as soon as the sender goes or `canAsk` changes. */
function nextChance(sender: Sender, pauseMs: number): Promise<void> {
  const couldAsk = canAsk(sender);
  return new Promise((resolve) => {
    const timer = setTimeout(finish, pauseMs);
    const stops = [useConnection, focusManager, sender.onScreen, sender.isPresent].map((source) =>
      source.subscribe(() => {
        if (canAsk(sender) !== couldAsk || !sender.isPresent.getState()) finish();
      })
    );
    function finish(): void {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      resolve();
    }
  });
}

/** Nothing, if the server is still out of reach. */
function unlessOutage(error: unknown): undefined {
  if (isOutage(error)) return undefined;
  throw new RequestFailure(UNKNOWN);
}

/**
 * Gives the reply of a write that got none, by asking what became of it. Nothing is sent again. The
 * write stays pending for as long as its screen is there, so its outcome takes the ordinary path.
 */
export async function recoverReply(
  { sender, sentAt, isEdited, mayWait }: LostWrite,
  { check, isKeyShared }: { check: () => Promise<WriteOutcome>; isKeyShared: boolean }
): Promise<unknown> {
  let denials = 0;
  let hasOutlivedSender = false;
  let endWait: (() => void) | undefined;
  try {
    for (let pauseMs = SECOND_MS; ; pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS)) {
      const outcome = canAsk(sender) ? await check().catch(unlessOutage) : undefined;
      const age = Date.now() - sentAt;
      if (outcome?.status === 'answered') {
        if (isKeyShared) throw new RequestFailure(EITHER_TRY);
        if (isEdited()) throw new RequestFailure(EDITED_SINCE);
        // A success would close whatever form has been opened since.
        if (hasOutlivedSender) throw new RequestFailure(HEARD_LATE);
        if (age > MINUTE_MS) noteLateFinish();
        return outcome.answer;
      }
      if (outcome && ++denials === DENIALS_TO_BELIEVE) {
        // The server forgets a key after a day.
        throw new RequestFailure(
          outcome.status === 'unused' && age < DAY_MS ? NEVER_ARRIVED : UNKNOWN
        );
      }
      // News of the write often removes its own button, and that is not the member leaving.
      hasOutlivedSender = !sender.isPresent.getState();
      const hasLeft = hasOutlivedSender && !sender.onScreen.getState();
      if (hasLeft || (!outcome && !mayWait)) throw new RequestFailure(UNKNOWN);
      if (hasOutlivedSender) endWait?.();
      else if (!outcome) endWait ??= sender.beginWait();
      await nextChance(sender, outcome ? SECOND_MS : pauseMs);
    }
  } finally {
    endWait?.();
  }
}
