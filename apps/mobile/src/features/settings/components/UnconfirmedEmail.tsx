import type { ReactElement } from 'react';
import { Notice, toast } from '@/components';
import { useDeployment, useMe } from '@/services';
import { useResendConfirmation } from '@/services/api/endpoints/accounts';

export function UnconfirmedEmail(): ReactElement | null {
  const { email, emailConfirmed, pendingEmail } = useMe();
  const offersMail = useDeployment().data?.offers.mail;
  const resend = useResendConfirmation();
  const waiting = pendingEmail ?? (emailConfirmed ? null : email);
  if (!waiting || !offersMail) return null;
  return (
    <Notice
      tone="warning"
      icon="mail-unread"
      title="Confirm your email"
      action={{
        label: 'Send the link again',
        busy: resend.isPending,
        onPress: () =>
          resend.mutateAsync().then(() => toast.success('A new link is on its way.'), toast.error),
      }}
    >
      Open the link that we sent to {waiting}. Until then, you can't reset a forgotten password or
      get urgent updates there.
    </Notice>
  );
}
