import { supportRoutes } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Field, FormDialog, Quote, useAction, usePages } from '@/kit';
import { RequestActions } from '../support/RequestPanel';
import { Entries, writtenText } from './Entries';
import type { OperatorMember } from './StandingButton';

function deliveryText({ standing, emailUnconfirmed }: OperatorMember): string {
  if (standing === 'suspended') {
    return "They can't open the app, so it goes to their confirmed email or phone. They can answer from the support page on the web.";
  }
  const outside = emailUnconfirmed
    ? 'Their email is unconfirmed, so a mail says only that there is news.'
    : 'It also goes by mail, or by SMS if they have no email.';
  return `They get it in the app. ${outside} A reply comes to Support.`;
}

export function WriteButton({ member }: { member: OperatorMember }): ReactElement {
  const [isWriting, setIsWriting] = useState(false);
  const sending = useAction(supportRoutes.sendLetter, `Sent to ${member.displayName}`);
  return (
    <>
      <Button onClick={() => setIsWriting(true)}>Write to them</Button>
      {isWriting && (
        <FormDialog
          title={`Write to ${member.displayName}`}
          hint={deliveryText(member)}
          schema={supportRoutes.sendLetter.body}
          defaults={{ text: '' }}
          submitLabel="Send message"
          onSubmit={(body) => sending.mutateAsync({ params: { id: member.id }, body })}
          onClose={() => setIsWriting(false)}
        >
          <Field name="text" label="Your message" multiline />
        </FormDialog>
      )}
    </>
  );
}

export function Messages({
  member: { id, displayName },
}: {
  member: OperatorMember;
}): ReactElement {
  return (
    <Entries
      list={usePages(supportRoutes.ofMember, { params: { id } })}
      none="Nothing has passed between this member and support."
    >
      {(request) => {
        const { letter, ad, text, answer, createdAt, closedAt } = request;
        return (
          <div className="card stack tight">
            {!letter && (
              <>
                <p className="caption">
                  {displayName} · {writtenText(createdAt)}
                  {ad && ` · about the ad “${ad.title}”`}
                </p>
                <Quote>{text}</Quote>
              </>
            )}
            {closedAt ? (
              <p className="caption">
                {answer ? 'Tendnest' : 'Closed without an answer'} · {writtenText(closedAt)}
              </p>
            ) : (
              <div className="row">
                <RequestActions request={request} />
              </div>
            )}
            {answer && <Quote>{answer}</Quote>}
          </div>
        );
      }}
    </Entries>
  );
}
