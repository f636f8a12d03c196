import {
  bookingOperatorRoutes,
  dayText,
  paymentStatusNames,
  sessionRoutes,
  sessionStatusNames,
  sessionStatusTones,
  type OperatorSession,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import {
  Button,
  DetailPanel,
  Field,
  FormDialog,
  Loaded,
  Pill,
  Section,
  Table,
  useAction,
  useMoney,
  useRead,
} from '@/kit';
import { z } from 'zod';
import { BookingFacts, SessionFacts } from './facts';

interface DialogProps {
  sessionId: string;
  amount: string;
  onClose(): void;
}

function RefundDialog({ sessionId, amount, onClose }: DialogProps): ReactElement {
  const money = useMoney();
  const refund = useAction(sessionRoutes.refund, 'Refund sent');
  return (
    <FormDialog
      title="Refund this session"
      hint="It goes back to the family's card, and comes out of the caregiver's earnings and our fee."
      schema={sessionRoutes.refund.body}
      defaults={{ amount, reason: '' }}
      submitLabel="Send refund"
      danger
      onSubmit={(body) => refund.mutateAsync({ params: { id: sessionId }, body })}
      onClose={onClose}
    >
      <Field name="amount" label="Amount" inputMode="decimal" hint={`Up to ${money(amount)}`} />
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
      {dialog === 'refund' && <RefundDialog sessionId={id} amount={refundable} onClose={close} />}
      {dialog === 'capture' && (
        <CaptureDialog sessionId={id} amount={session.amount} onClose={close} />
      )}
    </>
  );
}

export function BookingPanel({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const money = useMoney();
  const file = useRead(bookingOperatorRoutes.read, { params: { id } });
  const [sessionId, setSessionId] = useState<string>();
  const sessions = file.data?.sessions ?? [];
  const isSeries = sessions.length > 1;
  const session = isSeries ? sessions.find((each) => each.id === sessionId) : sessions[0];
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
            {session && isSeries && (
              <div>
                <Button onClick={() => setSessionId(undefined)}>All sessions</Button>
              </div>
            )}
            {session && <SessionFacts session={session} timeZone={booking.timeZone} />}
            {!session && isSeries && (
              <Section title="Sessions">
                <Table
                  rows={sessions}
                  columns={[
                    {
                      title: 'Day',
                      cell: (each) => (
                        <Button look="quiet" onClick={() => setSessionId(each.id)}>
                          {dayText(each.start, booking.timeZone)}
                        </Button>
                      ),
                    },
                    {
                      title: 'Status',
                      cell: ({ status }) => (
                        <Pill tone={sessionStatusTones[status]}>{sessionStatusNames[status]}</Pill>
                      ),
                    },
                    {
                      title: 'Payment',
                      cell: (each) => paymentStatusNames[each.money?.status ?? 'voided'],
                    },
                    { title: 'Price', numeric: true, cell: ({ amount }) => money(amount) },
                  ]}
                />
              </Section>
            )}
          </>
        )}
      </Loaded>
    </DetailPanel>
  );
}
