import { randomUUID } from 'node:crypto';
import { operatorRoutes } from '@tendnest/shared';
import { Visitor } from '../http';
import type { Stack } from '../stack';
import { CAST_PASSWORD } from './accounts';
import { RenewingVisitor } from './renewing-visitor';

export class Operator extends RenewingVisitor {
  constructor(
    serverUrl: string,
    readonly id: string,
    readonly email: string,
    readonly password: string,
    accessToken: string
  ) {
    super(serverUrl, accessToken);
  }

  protected async newAccessToken(): Promise<string> {
    const body = { email: this.email, password: this.password };
    return (await new Visitor(this.serverUrl).call(operatorRoutes.signIn, { body })).accessToken;
  }
}

export async function signInOperator(
  { url }: Pick<Stack, 'url'>,
  email: string,
  password = CAST_PASSWORD,
  code?: string
): Promise<Operator> {
  const body = { email, password, code };
  const { operator, accessToken } = await new Visitor(url).call(operatorRoutes.signIn, { body });
  return new Operator(url, operator.id, email, password, accessToken);
}

type OperatorDetails = Record<'name' | 'email' | 'password', string>;

/** Does what `tendnest operator add` does. No route can, so it needs the server in this process. */
export async function addOperator(
  { server }: Pick<Stack, 'server'>,
  {
    name = 'Olive Marsh',
    email = `operator-${randomUUID()}@example.com`,
    password = CAST_PASSWORD,
  }: Partial<OperatorDetails> = {}
): Promise<{ email: string; password: string; secret: string }> {
  // Loaded on use, so that Jest, which cannot load the server, can load the rest of the cast.
  const { OperatorsService } = await import('@tendnest/server/modules/operators');
  const { secret } = await server.get(OperatorsService).add({ name, email, password });
  return { email, password, secret };
}

/** A signed-in operator as release 1.0.0 left them, with a password and no second factor. */
export async function newOperator(
  stack: Pick<Stack, 'url' | 'server'>,
  details?: Partial<OperatorDetails>
): Promise<Operator> {
  const { email, password } = await addOperator(stack, details);
  const { DatabaseService } = await import('@tendnest/server/platform');
  await stack.server
    .get(DatabaseService)
    .manager.update('operators', { email }, { totpSecret: null });
  return signInOperator(stack, email, password);
}
