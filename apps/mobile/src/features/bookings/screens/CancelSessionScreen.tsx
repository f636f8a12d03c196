import {
  cancellationText,
  countText,
  type CancelScope,
  type MemberRole,
  type SessionDetail,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Card, Empty, Loaded, Notice, RadioCards, Screen, toast } from '@/components';
import { SessionOutline } from '@/features/schedule';
import type { PropsOf } from '@/navigation';
import { isUnanswered, messageOf, useMe, useMoney } from '@/services';
import {
  useCancellationQuote,
  useCancelSession,
  useCareSession,
} from '@/services/api/endpoints/sessions';
import { CancellationEffect } from '../components/CancellationEffect';

const TITLE = 'Cancel care';

function whyNot(
  { isOpen, cancelReason, noShow = false }: SessionDetail,
  reader: MemberRole
): { title: string; message: string } {
  if (cancelReason) {
    const message = `${cancellationText(cancelReason, noShow, reader)}.`;
    return { title: 'This session is cancelled', message };
  }
  const message = isOpen ? 'The care has started.' : 'The session has ended.';
  return { title: "This can't be cancelled now", message };
}

export function CancelSessionScreen({ route, navigation }: PropsOf<'CancelSession'>): ReactElement {
  const params = { id: route.params.sessionId };
  const { role } = useMe();
  const { money } = useMoney();
  const reading = useCareSession({ params });
  const quoting = useCancellationQuote({ params });
  const cancel = useCancelSession();
  const [scope, setScope] = useState<CancelScope>('session');
  const chosen = quoting.data && (quoting.data[scope] ?? quoting.data.session);

  if (
    reading.data &&
    (reading.data.checkIn || !reading.data.isOpen) &&
    !cancel.isPending &&
    !cancel.isSuccess
  ) {
    return (
      <Screen title={TITLE}>
        <Empty
          icon="information-circle-outline"
          tone="neutral"
          {...whyNot(reading.data, role)}
          action={{ label: 'Back to the session', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const submit = async (expectedCost: string): Promise<void> => {
    try {
      await cancel.mutateAsync({ params, body: { scope, expectedCost } });
      toast.success(scope === 'rest' ? 'Sessions cancelled' : 'Session cancelled');
      navigation.goBack();
    } catch (error) {
      // A toast of doubt would stay beside the news that the session is cancelled. A notice goes.
      if (!isUnanswered(error) || !navigation.isFocused()) toast.error(error);
    }
  };
  const plainLabel = scope === 'rest' ? 'Cancel these sessions' : 'Cancel this session';
  const button = chosen && (
    <>
      {isUnanswered(cancel.error) && <Notice tone="error">{messageOf(cancel.error)}</Notice>}
      <Button
        variant="danger"
        label={Number(chosen.cost) > 0 ? `Pay ${money(chosen.cost)} and cancel` : plainLabel}
        busy={cancel.isPending}
        onPress={() => submit(chosen.cost)}
      />
    </>
  );

  return (
    <Screen title={TITLE} footer={button}>
      <Loaded query={reading}>
        {(session) => (
          <>
            {quoting.data && chosen && (
              <CancellationEffect session={session} quote={quoting.data} chosen={chosen} />
            )}
            <Card>
              <SessionOutline session={session} />
            </Card>
            <Loaded query={quoting}>
              {(quote) =>
                quote.rest && (
                  <RadioCards<CancelScope>
                    label="What to cancel"
                    value={scope}
                    onChange={setScope}
                    options={[
                      {
                        value: 'session',
                        label: 'Only this session',
                        description: 'The others go ahead.',
                      },
                      {
                        value: 'rest',
                        label: 'This and all later sessions',
                        description: `Cancels ${countText(quote.rest.sessions, 'session')} and ends the booking.`,
                      },
                    ]}
                  />
                )
              }
            </Loaded>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
