import { dayAndTimeText, serviceRoutes, supportRoutes } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import {
  Button,
  DetailPanel,
  Facts,
  Field,
  FormDialog,
  Quote,
  Section,
  useAction,
  useRead,
  type ItemOf,
} from '@/kit';
import { MemberRecord } from '../members/MemberRecord';

type Request = ItemOf<typeof supportRoutes.queue>;

export function RequestActions({ request: { id, email } }: { request: Request }): ReactElement {
  const [dialog, setDialog] = useState<'answer' | 'close'>();
  const closing = useAction(supportRoutes.close, 'The request is closed');
  const offersMail = useRead(serviceRoutes.deployment, {}).data?.offers.mail;
  const shared = {
    schema: supportRoutes.close.body,
    onSubmit: (body: { answer?: string }) => closing.mutateAsync({ params: { id }, body }),
    onClose: () => setDialog(undefined),
  };
  return (
    <>
      {email && offersMail === false ? (
        <a href={`mailto:${encodeURIComponent(email)}`}>Answer from your own mail</a>
      ) : (
        <Button look="main" onClick={() => setDialog('answer')}>
          Answer
        </Button>
      )}
      <Button onClick={() => setDialog('close')}>Close without an answer</Button>
      {dialog === 'answer' && (
        <FormDialog
          {...shared}
          title="Answer and close"
          hint={
            email
              ? `It is mailed to ${email}.`
              : 'The member gets it in the app, and at their confirmed email.'
          }
          defaults={{ answer: '' }}
          submitLabel="Send answer"
        >
          <Field name="answer" label="Your answer" multiline />
        </FormDialog>
      )}
      {dialog === 'close' && (
        <FormDialog
          {...shared}
          title="Close without an answer?"
          defaults={{}}
          submitLabel="Close request"
        >
          <p className="secondary">For spam, or what you have dealt with in another way.</p>
        </FormDialog>
      )}
    </>
  );
}

export function RequestPanel({
  request,
  onClose,
}: {
  request: Request;
  onClose(): void;
}): ReactElement {
  const { member, email, ad, inReplyTo, text, answer, createdAt, closedAt } = request;
  return (
    <DetailPanel
      title={ad ? 'Report of an ad' : 'Support request'}
      onClose={onClose}
      actions={!closedAt && <RequestActions request={request} />}
    >
      <Facts
        facts={{
          From: member ? <MemberRecord {...member} /> : email,
          Sent: dayAndTimeText(createdAt),
          Ad: ad && <Link to={`/ads?id=${ad.id}`}>{ad.title}</Link>,
          'It led to': ad?.link,
        }}
      />
      {inReplyTo && (
        <Section title="We wrote">
          <Quote>{inReplyTo}</Quote>
        </Section>
      )}
      <Section title="Their message">
        <Quote>{text}</Quote>
        {email && (
          <p className="caption">
            Sent without signing in. Anyone can type this address, so it proves nothing.{' '}
            <Link to={`/members?q=${encodeURIComponent(email)}`}>Find the member who has it</Link>
          </p>
        )}
      </Section>
      {closedAt && (
        <Section title={`Closed ${dayAndTimeText(closedAt)}`}>
          <Quote>{answer || 'No answer was sent.'}</Quote>
        </Section>
      )}
    </DetailPanel>
  );
}
