import type { ReactElement } from 'react';
import { forgetSignIn } from '@/api/client';
import { showModal } from '@/kit/Dialogs';
import { SignIn } from './SignIn';

/** Hides the workspace once a sign-in has ended, without closing the form in it. */
export function SignInCover(): ReactElement {
  return (
    <dialog
      ref={showModal}
      className="cover"
      aria-label="Sign in again"
      onCancel={(event) => event.preventDefault()}
      onClose={forgetSignIn}
    >
      <SignIn hint="Your sign-in has ended. What you were typing is still there." />
    </dialog>
  );
}
