import {
  dayAndTimeText,
  disputeDecisionInput,
  disputeOperatorRoutes,
  disputeOutcomeNames,
  disputeReasonNames,
  type DisputeOutcome,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import {
  Button,
  DetailPanel,
  Facts,
  Field,
  FormDialog,
  Loaded,
  Quote,
  Section,
  useAction,
  useMoney,
  useRead,
} from '@/kit';
import { BookingFacts, SessionFacts } from '../bookings/facts';
import { Conversation } from '../reports/Conversation';
import { VisitReport } from './VisitReport';

function Decisions({ id, atStake }: { id: string; atStake: string }): ReactElement {
  const money = useMoney();
  const decide = useAction(disputeOperatorRoutes.decide, 'Dispute decided');
  const [outcome, setOutcome] = useState<DisputeOutcome>();
  const wording: Record<DisputeOutcome, { title: string; hint: string }> = {
    client: { title: 'Decide for the family', hint: `They pay none of the ${money(atStake)}.` },
    caregiver: {
      title: 'Decide for the caregiver',
      hint: `The family pays the whole ${money(atStake)}.`,
    },
    split: {
      title: 'Split the payment',
      hint: `The family pays what is left of ${money(atStake)}.`,
    },
  };
  return (
    <>
      <Button shortcut="f" onClick={() => setOutcome('client')}>
        For the family
      </Button>
      <Button shortcut="c" onClick={() => setOutcome('caregiver')}>
        For the caregiver
      </Button>
      <Button shortcut="s" onClick={() => setOutcome('split')}>
        Split
      </Button>
      {outcome && (
        <FormDialog
          {...wording[outcome]}
          schema={disputeDecisionInput}
          defaults={{ outcome, note: '' }}
          submitLabel="Decide"
          onSubmit={(body) => decide.mutateAsync({ params: { id }, body })}
          onClose={() => setOutcome(undefined)}
        >
          {outcome === 'split' && (
            <Field name="returned" label="Take off the price" inputMode="decimal" />
          )}
          <Field
            name="note"
            label="Reason"
            hint="Both sides will read this. A decision is final."
            multiline
          />
        </FormDialog>
      )}
    </>
  );
}

export function DisputePanel({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const money = useMoney();
  const file = useRead(disputeOperatorRoutes.read, { params: { id } });
  return (
    <DetailPanel
      wide
      title={file.data ? disputeReasonNames[file.data.reason] : 'Dispute'}
      onClose={onClose}
      actions={file.data && !file.data.outcome && <Decisions id={id} atStake={file.data.atStake} />}
    >
      <Loaded query={file}>
        {({ booking, session, ...dispute }) => (
          <>
            {dispute.outcome && (
              <Section title={disputeOutcomeNames[dispute.outcome]}>
                <Quote>{dispute.decisionNote}</Quote>
                <Facts
                  facts={{
                    Decided: dispute.decidedAt && dayAndTimeText(dispute.decidedAt),
                    'Taken off': dispute.returned && money(dispute.returned),
                  }}
                />
              </Section>
            )}
            {!dispute.outcome && session.money?.charges[0]?.account.stage !== 'paused' && (
              <p>
                Only {money(dispute.atStake)} of extras is at stake. The rest had already fallen due
                to the caregiver.
              </p>
            )}
            <BookingFacts booking={booking} otherDisputes={dispute.otherDisputes} />
            <div className="columns">
              <Section title="The family says">
                <Quote>{dispute.clientAccount || 'Erased with their account.'}</Quote>
              </Section>
              <Section title="The caregiver says">
                {dispute.answeredAt ? (
                  <Quote>{dispute.caregiverAccount ?? 'Erased with their account.'}</Quote>
                ) : (
                  <p className="secondary">
                    No answer. They were told on {dayAndTimeText(dispute.openedAt)}.
                  </p>
                )}
              </Section>
            </div>
            {!dispute.outcome && (
              <Conversation route="ofDispute" id={id} timeZone={booking.timeZone} />
            )}
            <SessionFacts session={session} timeZone={booking.timeZone} />
            <VisitReport sessionId={session.id} timeZone={booking.timeZone} />
            <Link to={`/bookings?id=${booking.id}`}>See the whole booking</Link>
          </>
        )}
      </Loaded>
    </DetailPanel>
  );
}
