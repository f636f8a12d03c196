import { useMutation } from '@tanstack/react-query';
import { inGroupsOfFour, operatorRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { renderSVG } from 'uqr';
import { call } from '@/api/client';
import { Button, Field, FormDialog, useAction } from '@/kit';
import { toast } from '@/kit/Toasts';
import { CodeField } from './CodeField';
import './enrol.css';

const qrCodeOf = (text: string): string =>
  `data:image/svg+xml,${encodeURIComponent(renderSVG(text, { border: 4 }))}`;

/** For an operator who still signs in with a password alone. */
export function EnrolButton(): ReactElement {
  const key = useMutation({
    mutationFn: () => call(operatorRoutes.newSecondFactorKey),
    onError: ({ message }) => toast(message, 'error'),
  });
  const enrol = useAction(operatorRoutes.enrol, 'Two-step sign-in is on');
  return (
    <>
      <Button look="quiet" busy={key.isPending} onClick={() => key.mutate()}>
        Add two-step sign-in
      </Button>
      {key.data && (
        <FormDialog
          title="Two-step sign-in"
          hint="Each sign-in will ask for a code from your phone, so a stolen password can't open members' documents. Your other browsers will be signed out."
          schema={operatorRoutes.enrol.body}
          defaults={{ secret: key.data.secret, code: '', password: '' }}
          submitLabel="Turn on"
          onSubmit={(body) => enrol.mutateAsync({ body })}
          onClose={key.reset}
        >
          <div className="authenticator-key">
            <img src={qrCodeOf(key.data.uri)} alt="QR code of the key" width={180} height={180} />
            <div className="stack tight">
              <p>Scan this with an authenticator app, then enter the code that it shows.</p>
              <p className="caption">Or type in this key:</p>
              <code>{inGroupsOfFour(key.data.secret)}</code>
            </div>
          </div>
          <CodeField />
          <Field name="password" label="Password" type="password" autoComplete="current-password" />
        </FormDialog>
      )}
    </>
  );
}
