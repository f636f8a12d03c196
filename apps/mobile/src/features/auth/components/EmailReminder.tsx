import type { ReactElement } from 'react';
import { Notice } from '@/components';
import { useStack } from '@/navigation';
import { useDeployment, useMe } from '@/services';
import { waitingEmail } from '../waitingEmail';

/** A password with no email means that the email went back to the owner of its mailbox. */
export function useNeedsEmail(): boolean {
  const me = useMe();
  const offersMail = useDeployment().data?.offers.mail ?? false;
  return offersMail && (waitingEmail(me) !== null || (me.email === null && me.hasPassword));
}

export function EmailReminder(): ReactElement | null {
  const { navigate } = useStack();
  const waiting = waitingEmail(useMe());
  if (!useNeedsEmail()) return null;
  return waiting ? (
    <Notice
      tone="warning"
      icon="mail-unread"
      title="Confirm your email"
      action={{ label: 'Confirm or change it', onPress: () => navigate('ConfirmEmail') }}
    >
      Open the link that we sent to {waiting}, now or later.
    </Notice>
  ) : (
    <Notice
      tone="warning"
      icon="mail-unread"
      title="Add your right email"
      action={{ label: 'Add my email', onPress: () => navigate('ChangeEmail') }}
    >
      The one that you signed up with is someone else's. It still signs you in, but can't get
      receipts or reset your password.
    </Notice>
  );
}
