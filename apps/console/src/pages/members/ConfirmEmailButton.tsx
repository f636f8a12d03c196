import { memberOperatorRoutes, moderationReason, type Person } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, ReasonDialog, useAction } from '@/kit';

export function ConfirmEmailButton({
  member: { id, displayName },
}: {
  member: Person;
}): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const confirmation = useAction(
    memberOperatorRoutes.confirmEmail,
    `${displayName} can now reset their password`
  );
  return (
    <>
      <Button onClick={() => setIsAsking(true)}>Confirm email</Button>
      {isAsking && (
        <ReasonDialog
          title={`Confirm the email of ${displayName}?`}
          hint="Whoever reads that address can then reset the password. First ask them something that only this member would know. Say what you asked, without the answer."
          rule={moderationReason.shape.reason}
          submitLabel="Confirm their email"
          onSubmit={(reason) => confirmation.mutateAsync({ params: { id }, body: { reason } })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
