import { hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { CallerRole } from '@tendnest/shared';
import { Refusal } from './refusal';

export interface Caller<Role extends CallerRole = CallerRole> {
  id: string;
  role: Role;
  /** The sign-in that the token belongs to. */
  loginId: string;
}

type Identify = (token: string) => Promise<Caller | undefined>;

export function newSecretToken(prefix: string): string {
  return `${prefix}_${randomBytes(32).toString('base64url')}`;
}

/** Only this is stored, so a copy of the database signs nobody in. */
export function tokenDigest(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function requireRole(caller: Caller | undefined, roles: readonly CallerRole[]): Caller {
  if (!caller) throw new Refusal(401, 'signed_out', 'Please sign in again.');
  if (!roles.includes(caller.role)) {
    throw new Refusal(403, 'wrong_role', "Your account can't do this.");
  }
  return caller;
}

/** Finds who holds a token, by asking the module that issues tokens with its prefix. */
@Injectable()
export class CallersService {
  private readonly issuers = new Map<string, Identify>();

  register(prefix: string, identify: Identify): void {
    this.issuers.set(prefix, identify);
  }

  async identify(token: unknown): Promise<Caller | undefined> {
    if (typeof token !== 'string') return undefined;
    return this.issuers.get(token.slice(0, token.indexOf('_')))?.(token);
  }
}
