import { CODE_NEEDED, operatorRoutes, type OperatorCredentials } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { call, Refused, useSignIn } from '@/api/client';
import { Field, Form } from '@/kit';
import { Brand } from './Brand';
import { CodeField } from './CodeField';

const { signIn } = operatorRoutes;
const codeSchema = signIn.body.pick({ code: true }).required();

export function SignIn({ hint }: { hint?: string }): ReactElement {
  const [awaitingCode, setAwaitingCode] = useState<OperatorCredentials>();

  async function send(body: OperatorCredentials): Promise<void> {
    try {
      const { accessToken } = await call(signIn, { body });
      useSignIn.setState({ accessToken, keepsForm: false });
    } catch (error) {
      if (!(error instanceof Refused && error.problem.code === CODE_NEEDED)) throw error;
      setAwaitingCode(body);
    }
  }

  return (
    <main className="sign-in card stack">
      <title>Sign in · Tendnest console</title>
      <Brand />
      {awaitingCode ? (
        <>
          <h1>Enter your code</h1>
          <p className="secondary">
            Open your authenticator app and find Tendnest, {awaitingCode.email}.
          </p>
          <Form
            schema={codeSchema}
            submitLabel="Sign in"
            onSubmit={({ code }) => send({ ...awaitingCode, code })}
            onCancel={() => setAwaitingCode(undefined)}
          >
            <CodeField autoFocus />
          </Form>
          <p className="caption">Lost your phone? Ask whoever runs this server to add you again.</p>
        </>
      ) : (
        <>
          <h1>Sign in to the console</h1>
          {hint && <p className="secondary">{hint}</p>}
          <Form schema={signIn.body} submitLabel="Sign in" onSubmit={send}>
            <Field name="email" label="Email" type="email" autoComplete="username" autoFocus />
            <Field
              name="password"
              label="Password"
              type="password"
              autoComplete="current-password"
            />
          </Form>
          <p className="caption">No account yet? Ask whoever runs this server to add you.</p>
        </>
      )}
    </main>
  );
}
