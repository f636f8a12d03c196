import { QueryClient } from '@tanstack/react-query';
import {
  Additions,
  IDEMPOTENCY_HEADER,
  operatorRoutes,
  problemSchema,
  REPLAYED_HEADER,
  routeUrl,
  SECOND_MS,
  SERVER_TIME_HEADER,
  WriteTries,
  type Answer,
  type Problem,
  type RequestParts,
  type Route,
  type RouteReply,
  type RouteRequest,
} from '@tendnest/shared';
import axios, { type AxiosRequestConfig } from 'axios';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { noteServerTime } from './clock';

const UNREACHABLE: Problem = {
  code: 'unreachable',
  message: "We couldn't reach the server. Check your connection and try again.",
};

const SIGN_IN_ENDED: Problem = {
  code: 'sign_in_ended',
  message: "Your sign-in had ended, so this wasn't saved. Try again.",
};

export class Refused extends Error {
  readonly code: string;
  readonly saved: unknown;

  /** `status` is 0 where the server gave no answer. */
  constructor(
    readonly problem: Problem,
    readonly status = 0
  ) {
    super(problem.message);
    this.code = problem.code;
    this.saved = problem.saved;
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

// Nothing is pushed to the console, so what is on screen is read again while its tab is showing.
queryClient.setQueryDefaults(['read'], { refetchInterval: 30 * SECOND_MS });

interface SignInState {
  accessToken: string | null;
  /** The sign-in ended while a form held typed text, which waits for the next one. */
  keepsForm: boolean;
}

export const useSignIn = create(
  persist((): SignInState => ({ accessToken: null, keepsForm: false }), {
    name: 'tendnest.console',
    partialize: ({ accessToken }) => ({ accessToken }),
  })
);

export function forgetSignIn(): void {
  useSignIn.setState({ accessToken: null, keepsForm: false });
  queryClient.clear();
  writeTries.clear();
}

function endSignIn(): void {
  if (!document.querySelector('[data-edited="true"]')) return forgetSignIn();
  useSignIn.setState({ accessToken: null, keepsForm: true });
}

function signInChanged(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useSignIn.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

async function send<Reply>(request: AxiosRequestConfig): Promise<Answer<Reply>> {
  const { accessToken } = useSignIn.getState();
  const headers = { ...request.headers, authorization: accessToken && `Bearer ${accessToken}` };
  const response = await axios({ ...request, headers, validateStatus: null }).catch(() => {
    throw new Refused(UNREACHABLE);
  });
  if (response.status < 300) {
    if (response.headers[SERVER_TIME_HEADER]) noteServerTime(response.headers[SERVER_TIME_HEADER]);
    return { reply: response.data, isReplayed: REPLAYED_HEADER.toLowerCase() in response.headers };
  }
  if (response.status === 401 && request.url !== operatorRoutes.signIn.path) {
    if (accessToken && accessToken === useSignIn.getState().accessToken) endSignIn();
    if (useSignIn.getState().keepsForm) {
      // A failed read would close the form. A write doesn't wait, since a colleague may sign in next.
      if (request.method !== 'GET') throw new Refused(SIGN_IN_ENDED, response.status);
      await signInChanged();
      return send(request);
    }
  }
  const body: unknown =
    response.data instanceof Blob
      ? await new Response(response.data).json().catch(() => undefined)
      : response.data;
  throw new Refused(problemSchema.safeParse(body).data ?? UNREACHABLE, response.status);
}

/** `file` goes as the multipart field of that name. */
export type Sent<R extends Route> = Partial<RouteRequest<R>> & { file?: File };

export const writeTries = new WriteTries();

// Read afresh each time, since tabs share it. It outlasts a sign-in, which may lapse before the retry.
const ADDITIONS_KEY = 'tendnest.console.additions';
const additions = new Additions({
  load: () => JSON.parse(localStorage.getItem(ADDITIONS_KEY) ?? '[]'),
  save: async (outcomes) => localStorage.setItem(ADDITIONS_KEY, JSON.stringify(outcomes)),
  confirm: async (question) => confirm(`Your earlier try went through. ${question}`),
  Refusal: Refused,
});

export function call<R extends Route>(route: R, request?: Sent<R>): Promise<RouteReply<R>> {
  const parts: RequestParts & { file?: File } = request ?? {};
  const { body, file } = parts;
  const transmit = (key?: string): Promise<Answer<RouteReply<R>>> =>
    send({
      headers: { [IDEMPOTENCY_HEADER]: key },
      method: route.method,
      url: routeUrl(route, parts),
      ...(file ? { data: axios.toFormData({ file }) } : { data: body, timeout: 30 * SECOND_MS }),
    });
  return writeTries.send(route, parts, (key) => additions.send(route, parts, key, transmit));
}

export async function fetchFile(url: string): Promise<Blob> {
  return (await send<Blob>({ method: 'GET', url, responseType: 'blob' })).reply;
}
