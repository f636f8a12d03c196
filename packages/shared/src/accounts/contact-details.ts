import { z } from 'zod';
import { ANY_MEMBER, defineRoute } from '../contract';
import { currentPasswordField, oneTimeCodeField } from './fields';

export const contactDetailRoutes = {
  sendEmailCode: defineRoute({
    method: 'POST',
    path: '/me/email/code',
    summary: 'Mail a code to the address that is waiting to be confirmed',
    access: ANY_MEMBER,
  }),
  confirmEmail: defineRoute({
    method: 'PUT',
    path: '/me/email/confirmation',
    summary: 'Confirm that address with its code',
    access: ANY_MEMBER,
    body: z.object({ code: oneTimeCodeField }),
  }),
  cancelEmailChange: defineRoute({
    method: 'DELETE',
    path: '/me/email/change',
    summary: 'Withdraw a change of email that is still waiting',
    access: ANY_MEMBER,
  }),
  removePhone: defineRoute({
    method: 'POST',
    path: '/me/phone/removal',
    summary: 'Take the phone number off an account that also has an email and password',
    access: ANY_MEMBER,
    body: z.object({ currentPassword: currentPasswordField }),
  }),
};
