import { SECOND_MS } from '@tendnest/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, toast } from '@/components';

const WAIT_SECONDS = 30;

/** Offers a new code, once the last one has had time to arrive. */
export function SendAgain({ send }: { send: () => Promise<unknown> }): ReactElement {
  const [secondsLeft, setSecondsLeft] = useState(WAIT_SECONDS);

  useEffect(() => {
    if (secondsLeft === 0) return undefined;
    const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), SECOND_MS);
    return () => clearTimeout(timer);
  }, [secondsLeft]);

  async function sendAgain(): Promise<void> {
    setSecondsLeft(WAIT_SECONDS);
    try {
      await send();
      toast.success('A new code is on its way.');
    } catch (error) {
      setSecondsLeft(0);
      toast.error(error);
    }
  }

  return (
    <Button
      variant="quiet"
      compact
      label={secondsLeft > 0 ? `Send a new code in ${secondsLeft}\u00a0s` : 'Send a new code'}
      disabled={secondsLeft > 0}
      onPress={sendAgain}
    />
  );
}
