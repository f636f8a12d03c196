import { randomUUID } from 'node:crypto';
import { authRoutes, meRoutes, type MemberSide, type TokenPair } from '@tendnest/shared';
import { Visitor } from '../http';
import type { Stack } from '../stack';
import { RenewingVisitor } from './renewing-visitor';

export const CAST_PASSWORD = 'nest-of-twigs-42';

export interface AccountDetails {
  displayName: string;
  email: string;
  password: string;
}

export class Member extends RenewingVisitor {
  readonly displayName: string;
  readonly email: string;
  readonly password: string;
  private refreshToken: string;

  constructor(
    serverUrl: string,
    readonly id: string,
    details: AccountDetails,
    tokens: TokenPair
  ) {
    super(serverUrl, tokens.accessToken);
    this.displayName = details.displayName;
    this.email = details.email;
    this.password = details.password;
    this.refreshToken = tokens.refreshToken;
  }

  /** Signs in as on another phone: for an app or a socket, which must not share this one's tokens. */
  newLogin(): Promise<TokenPair> {
    const body = { email: this.email, password: this.password };
    return new Visitor(this.serverUrl).call(authRoutes.signIn, { body });
  }

  protected async newAccessToken(): Promise<string> {
    const tokens = await new Visitor(this.serverUrl)
      .call(authRoutes.refresh, { body: { refreshToken: this.refreshToken } })
      .catch(() => this.newLogin());
    this.refreshToken = tokens.refreshToken;
    return tokens.accessToken;
  }
}

/** Signs somebody up, with no profile. Without a `role` they stay a newcomer. */
export async function newMember(
  { url }: Pick<Stack, 'url'>,
  {
    role,
    displayName = 'Robin Hale',
    email = `member-${randomUUID()}@example.com`,
    password = CAST_PASSWORD,
  }: Partial<AccountDetails> & { role?: MemberSide } = {}
): Promise<Member> {
  const details = { displayName, email, password };
  const tokens = await new Visitor(url).call(authRoutes.signUp, { body: details });
  const visitor = new Visitor(url, tokens.accessToken);
  const { id } = await (role
    ? visitor.call(meRoutes.chooseRole, { body: { role } })
    : visitor.call(meRoutes.read));
  return new Member(url, id, details, tokens);
}

export async function signInMember(
  { url }: Pick<Stack, 'url'>,
  email: string,
  password = CAST_PASSWORD
): Promise<Member> {
  const tokens = await new Visitor(url).call(authRoutes.signIn, { body: { email, password } });
  const { id, displayName } = await new Visitor(url, tokens.accessToken).call(meRoutes.read);
  return new Member(url, id, { displayName, email, password }, tokens);
}
