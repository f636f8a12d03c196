import { memberOperatorRoutes, type Person } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ReasonButton } from '@/kit';

export function ConfirmEmailButton({
  member: { id, displayName },
}: {
  member: Person;
}): ReactElement {
  return (
    <ReasonButton
      route={memberOperatorRoutes.confirmEmail}
      id={id}
      label="Confirm email"
      title={`Confirm the email of ${displayName}?`}
      hint="Whoever reads that address can then reset the password. First ask them something that only this member would know. Say what you asked, without the answer."
      submitLabel="Confirm their email"
      done={`${displayName} can now reset their password`}
    />
  );
}
