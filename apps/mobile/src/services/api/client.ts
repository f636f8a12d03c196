import {
  authRoutes,
  IDEMPOTENCY_HEADER,
  problemSchema,
  REPLAYED_HEADER,
  routeUrl,
  SECOND_MS,
  serviceRoutes,
  writeCheckRoute,
  WriteTries,
  type Answer,
  type RequestParts,
  type Route,
  type RouteReply,
  type RouteRequest,
} from '@tendnest/shared';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { recheckConnection, useConnection } from '../device/connection';
import { currentTokens, forgetSignIn, keepTokens, onSignOut } from '../storage/signIn';
import { additions } from './additions';
import { isUnanswered, isWithheld, RequestFailure } from './failure';
import { recoverReply, type LostWrite } from './lostReplies';
import { dropTagged, keepTagged, taggedReply } from './taggedReplies';

const OFFLINE = { code: 'offline', message: "You're offline. Connect and try again." };
const NO_ANSWER = {
  code: 'unanswered',
  message: "You're offline, or Tendnest can't be reached. Try again.",
};
const TOO_SLOW = { code: 'unanswered', message: 'Tendnest took too long to answer. Try again.' };
const NOT_OURS = {
  code: 'unanswered',
  message: "Tendnest isn't answering right now. Try again in a moment.",
};

const UNCHANGED = 304;

const http = axios.create({ timeout: 15 * SECOND_MS, transitional: { clarifyTimeoutError: true } });

export function pointAtServer(serverUrl: string): void {
  http.defaults.baseURL = serverUrl.replace(/\/$/, '');
}

/** The whole address of a path that the server gave. Any other address is left as it is. */
export function onServer(url: string): string {
  return url.startsWith('/') ? `${http.defaults.baseURL}${url}` : url;
}

export async function isServerAnswering(): Promise<boolean> {
  const probe = http.get(serviceRoutes.health.path, { validateStatus: (status) => status < 500 });
  const [{ status }] = await Promise.allSettled([probe]);
  return status === 'fulfilled';
}

function asFailure(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const { response, code } = error;
  if (isCancel(error)) return new RequestFailure({ code: 'cancelled', message: 'Cancelled.' });
  if (response)
    return new RequestFailure(
      problemSchema.safeParse(response.data).data ?? NOT_OURS,
      response.status
    );
  recheckConnection();
  return new RequestFailure(code === 'ETIMEDOUT' ? TOO_SLOW : NO_ANSWER);
}

const isUnauthorised = (error: unknown): boolean =>
  error instanceof RequestFailure && error.status === 401;

/** A second is needed if the system froze the app during the first, until that token had lapsed too. */
const MOST_RENEWALS = 2;

let renewal: Promise<void> | undefined;

async function tradeRefreshToken(refreshToken: string): Promise<void> {
  const isStillWanted = (): boolean => currentTokens()?.refreshToken === refreshToken;
  try {
    const renewed = await call(authRoutes.refresh, { body: { refreshToken } });
    if (isStillWanted()) await keepTokens(renewed);
  } catch (error) {
    // Only a refusal signs out; a lost connection keeps the tokens for the next try.
    if (isUnauthorised(error) && isStillWanted()) await forgetSignIn('ended');
    throw error;
  }
}

/** Replaces an access token that the server refused. All who were refused share one trade. */
export async function renewAccess(refused: string | undefined): Promise<void> {
  const tokens = currentTokens();
  if (!tokens || tokens.accessToken !== refused) return;
  renewal ??= tradeRefreshToken(tokens.refreshToken).finally(() => (renewal = undefined));
  await renewal;
}

type Extras = Pick<AxiosRequestConfig, 'data' | 'signal' | 'timeout' | 'onUploadProgress'>;

export const writeTries = new WriteTries();
onSignOut(() => writeTries.clear());

async function exchange<R extends Route>(
  route: R,
  { url, body, token, key }: { url: string; body: unknown; token?: string; key?: string },
  extras?: Extras
): Promise<Answer<RouteReply<R>>> {
  const isRead = route.method === 'GET';
  const held = isRead ? taggedReply(url) : undefined;
  try {
    const { data, status, headers } = await http.request({
      method: route.method,
      url,
      data: body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        [IDEMPOTENCY_HEADER]: key,
        'If-None-Match': held?.etag,
        // `false` stops axios from naming a type for a request that has no body.
        'Content-Type': route.consumes ?? (body !== undefined && 'application/json'),
      },
      ...(held && { validateStatus: (code) => code === 200 || code === UNCHANGED }),
      ...extras,
    });
    const reply = status === UNCHANGED ? held?.reply : data;
    if (isRead && headers.etag) keepTagged(url, { etag: headers.etag, reply });
    return { reply, isReplayed: REPLAYED_HEADER.toLowerCase() in headers };
  } catch (error) {
    const failure = asFailure(error);
    if (isWithheld(failure)) dropTagged(url);
    throw failure;
  }
}

/**
 * One request by its shared contract. Rejects with a `RequestFailure`. With `ifLost`, a write that
 * gets no reply is asked after.
 */
export async function call<R extends Route>(
  route: R,
  request?: Partial<RouteRequest<R>>,
  { ifLost, ...extras }: Extras & { ifLost?: LostWrite } = {}
): Promise<RouteReply<R>> {
  if (!useConnection.getState().isOnline) throw new RequestFailure(OFFLINE);
  const parts: RequestParts = request ?? {};
  const url = routeUrl(route, parts);

  async function sendRenewing(key?: string): Promise<Answer<RouteReply<R>>> {
    for (let renewals = 0; ; renewals++) {
      const token = currentTokens()?.accessToken;
      try {
        return await exchange(route, { url, body: parts.body, token, key }, extras);
      } catch (error) {
        const mayRenew = route.access !== 'public' && token && renewals < MOST_RENEWALS;
        if (!mayRenew || !isUnauthorised(error)) throw error;
        await renewAccess(token);
      }
    }
  }

  async function sendRecovering(
    key: string,
    write: LostWrite,
    isKeyShared: boolean
  ): Promise<Answer<RouteReply<R>>> {
    try {
      return await sendRenewing(key);
    } catch (error) {
      if (!isUnanswered(error)) throw error;
      const reply = await recoverReply(write, {
        check: () => call(writeCheckRoute, { body: { key } }),
        isKeyShared,
      });
      return { reply: reply as RouteReply<R>, isReplayed: true };
    }
  }

  return writeTries.send(route, parts, (ownKey, isKeyShared) =>
    additions.send(route, parts, ownKey, (key) =>
      ifLost && key ? sendRecovering(key, ifLost, isKeyShared || key !== ownKey) : sendRenewing(key)
    )
  );
}

/** Ends this sign-in on the server if it can be reached, and on the phone either way. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([call(authRoutes.signOut, {}, { timeout: 3 * SECOND_MS })]);
  await forgetSignIn();
}
