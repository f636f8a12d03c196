import {
  routeUrl,
  runsOncePerKey,
  type Problem,
  type Route,
  type RouteReply,
  type RouteRequest,
} from '@tendnest/shared';

/** The server's refusal, as an error that tests can match on. */
export class Refused extends Error {
  readonly code: string;
  readonly fields: Problem['fields'];

  constructor(
    readonly status: number,
    problem: Problem,
    readonly request: string
  ) {
    super(problem.message, { cause: `${request} → ${status} ${JSON.stringify(problem)}` });
    this.code = problem.code;
    this.fields = problem.fields;
  }
}

/** Somebody calling the API over HTTP, with a token or without. */
export class Visitor {
  /** Whether each write carries an idempotency key, as the app's do. */
  static sendsKeys = false;

  constructor(
    readonly serverUrl: string,
    public accessToken?: string
  ) {}

  /** Any request, whatever its status. */
  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = new Headers(init.headers);
    if (this.accessToken) headers.set('authorization', `Bearer ${this.accessToken}`);
    return fetch(new URL(path, this.serverUrl), { ...init, headers });
  }

  /** A request by its contract. Rejects with `Refused` unless it succeeds. */
  async call<R extends Route>(
    route: R,
    request?: Partial<RouteRequest<R>>
  ): Promise<RouteReply<R>> {
    const parts: { params?: unknown; query?: unknown; body?: unknown } = request ?? {};
    const path = routeUrl(route, parts);
    const response = await this.fetch(path, {
      method: route.method,
      headers: {
        ...(parts.body !== undefined && { 'content-type': 'application/json' }),
        ...(Visitor.sendsKeys &&
          runsOncePerKey(route) && { 'idempotency-key': crypto.randomUUID() }),
      },
      body: JSON.stringify(parts.body),
    });
    const reply: unknown = response.status === 204 ? undefined : await response.json();
    if (!response.ok)
      throw new Refused(response.status, reply as Problem, `${route.method} ${path}`);
    return reply as RouteReply<R>;
  }
}
