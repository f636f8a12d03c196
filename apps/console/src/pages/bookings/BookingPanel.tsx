import { keepPreviousData } from '@tanstack/react-query';
import {
  bookingOperatorRoutes,
  OPERATOR_SESSIONS_PER_PAGE,
  priceItemNames,
  sessionRoutes,
  type OperatorSession,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import {
  Button,
  DetailPanel,
  Field,
  FormDialog,
  Loaded,
  useAction,
  useAddressValue,
  useMoney,
  useRead,
} from '@/kit';
import { z } from 'zod';
import { BookingFacts, SessionFacts } from './facts';
import { SessionList, type ListPlace } from './SessionList';

interface DialogProps {
  sessionId: string;
  amount: string;
  onClose(): void;
}

type Charges = NonNullable<OperatorSession['money']>['charges'];

const refundForm = sessionRoutes.refund.body.extend({ position: z.string() });

function RefundDialog({
  sessionId,
  amount,
  charges,
  onClose,
}: DialogProps & { charges: Charges }): ReactElement {
  const money = useMoney();
  const sources = charges.map(({ position, account, refundableAmount }) => {
    const names = Object.entries(priceItemNames).filter(([kind]) =>
      account.lines.some((line) => line.kind === kind)
    );
    return [
      position,
      `${names.map(([, name]) => name).join(', ')}: up to ${money(refundableAmount)}`,
    ];
  });
  const refund = useAction(sessionRoutes.refund, ({ account }) => [
    Number(account.refundDue) > 0
      ? 'Refund requested. The provider has yet to answer.'
      : 'Refund sent',
  ]);
  return (
    <FormDialog
      title="Refund this session"
      hint="It goes back to the family's card, and comes out of the caregiver's earnings and our fee."
      schema={refundForm}
      defaults={{ amount, reason: '', position: '' }}
      submitLabel="Send refund"
      danger
      onSubmit={({ position, ...body }) =>
        refund.mutateAsync({
          params: { id: sessionId },
          body: { ...body, position: position ? Number(position) : undefined },
        })
      }
      onClose={onClose}
    >
      <Field name="amount" label="Amount" inputMode="decimal" hint={`Up to ${money(amount)}`} />
      {charges.length > 1 && (
        <Field
          name="position"
          label="Take it from"
          options={{ ...Object.fromEntries(sources), '': 'The care first, then the extras' }}
        />
      )}
      <Field
        name="reason"
        label="Reason"
        hint="Kept in the audit log, so leave out names."
        multiline
      />
    </FormDialog>
  );
}

function CaptureDialog({ sessionId, amount, onClose }: DialogProps): ReactElement {
  const money = useMoney();
  const capture = useAction(sessionRoutes.capture, 'Capture sent');
  return (
    <FormDialog
      title="Take the payment now?"
      hint="Otherwise it is taken at check-out."
      schema={z.object({})}
      submitLabel={`Capture ${money(amount)}`}
      onSubmit={() => capture.mutateAsync({ params: { id: sessionId } })}
      onClose={onClose}
    />
  );
}

function MoneyActions({ session }: { session: OperatorSession }): ReactElement {
  const [dialog, setDialog] = useState<'refund' | 'capture'>();
  const { id, status, money } = session;
  const refundable = money?.refundableAmount ?? '0';
  const close = (): void => setDialog(undefined);
  return (
    <>
      <Button
        look="danger"
        shortcut="r"
        disabled={Number(refundable) === 0}
        onClick={() => setDialog('refund')}
      >
        Refund
      </Button>
      {status === 'in_progress' && money?.status === 'authorised' && !money.frozen && (
        <Button onClick={() => setDialog('capture')}>Capture now</Button>
      )}
      {dialog === 'refund' && (
        <RefundDialog
          sessionId={id}
          amount={refundable}
          charges={money?.charges ?? []}
          onClose={close}
        />
      )}
      {dialog === 'capture' && (
        <CaptureDialog
          sessionId={id}
          amount={money?.account.total ?? session.amount}
          onClose={close}
        />
      )}
    </>
  );
}

export function BookingPanel({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const [sessionId, setSessionId] = useAddressValue('session');
  const [place, setPlace] = useState<ListPlace>({ cursors: [] });
  const page = {
    from: place.from,
    cursor: place.cursors.at(-1),
    limit: OPERATOR_SESSIONS_PER_PAGE,
  };
  const file = useRead(
    bookingOperatorRoutes.read,
    { params: { id }, query: sessionId ? { sessionId } : page },
    { placeholderData: keepPreviousData }
  );
  const session = file.data?.sessions.find((each) => !file.data.isSeries || each.id === sessionId);
  return (
    <DetailPanel
      key={sessionId}
      wide
      title={file.data?.title ?? 'Booking'}
      onClose={onClose}
      actions={session && <MoneyActions session={session} />}
    >
      <Loaded query={file}>
        {(booking) => (
          <>
            <BookingFacts booking={booking} />
            {session && booking.isSeries && (
              <div>
                <Button onClick={() => setSessionId()}>All sessions</Button>
              </div>
            )}
            {session && <SessionFacts session={session} timeZone={booking.timeZone} />}
            {!session && booking.isSeries && (
              <SessionList
                booking={booking}
                place={place}
                onMove={setPlace}
                onOpen={setSessionId}
              />
            )}
          </>
        )}
      </Loaded>
    </DetailPanel>
  );
}
