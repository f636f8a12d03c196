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
  password = CAST_PASSWORD
): Promise<Operator> {
  const body = { email, password };
  const { operator, accessToken } = await new Visitor(url).call(operatorRoutes.signIn, { body });
  return new Operator(url, operator.id, email, password, accessToken);
}

/** No route makes operators, so this one needs the server in this process. */
export async function newOperator(
  stack: Pick<Stack, 'url' | 'server'>,
  {
    name = 'Olive Marsh',
    email = `operator-${randomUUID()}@example.com`,
    password = CAST_PASSWORD,
  } = {}
): Promise<Operator> {
  // Loaded on use, so that Jest, which cannot load the server, can load the rest of the cast.
  const { OperatorsService } = await import('@tendnest/server/modules/operators');
  await stack.server.get(OperatorsService).add({ name, email, password });
  return signInOperator(stack, email, password);
}
