import { operatorRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { call, useSignIn } from '@/api/client';
import { Field, Form } from '@/kit';
import { Brand } from './Brand';

export function SignIn(): ReactElement {
  return (
    <main className="sign-in card stack">
      <title>Sign in · Tendnest console</title>
      <Brand />
      <h1>Sign in to the console</h1>
      <Form
        schema={operatorRoutes.signIn.body}
        submitLabel="Sign in"
        onSubmit={async (body) => {
          const { accessToken } = await call(operatorRoutes.signIn, { body });
          useSignIn.setState({ accessToken });
        }}
      >
        <Field name="email" label="Email" type="email" autoComplete="username" autoFocus />
        <Field name="password" label="Password" type="password" autoComplete="current-password" />
      </Form>
      <p className="caption">No account yet? Ask whoever runs this server to add you.</p>
    </main>
  );
}
