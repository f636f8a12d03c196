import { openSocket } from '@tendnest/dev/cast';
import { RealtimeService, RouteTableService } from '@tendnest/server/platform';
import { routeUrl } from '@tendnest/shared';

async function overHttp(route, visitor, request = {}) {
  const response = await visitor.fetch(routeUrl(route, request), {
    method: route.method,
    ...(request.body !== undefined && {
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request.body),
    }),
  });
  return { status: response.status, text: await response.text() };
}

async function overSocket(socketRequest, visitor, { body }) {
  try {
    const socket = await openSocket(visitor);
    const reply = await socket.ask(socketRequest, body).finally(() => socket.close());
    return { status: 200, text: JSON.stringify(reply) };
  } catch (error) {
    return { status: error.status, text: error.message };
  }
}

/** Every route and socket request that the running server answers. */
export function endpointsOf({ server }) {
  return [
    ...server
      .get(RouteTableService)
      .list()
      .map((route) => ({
        name: `${route.method} ${route.path}`,
        contract: route,
        send: (visitor, request) => overHttp(route, visitor, request),
      })),
    ...server.get(RealtimeService).requests.map((socketRequest) => ({
      name: socketRequest.name,
      contract: socketRequest,
      send: (visitor, request) => overSocket(socketRequest, visitor, request),
    })),
  ];
}

/** Reads, then writes, then deletions: so that each finds what its row names. */
export function leastHarmfulFirst(endpoints) {
  const harm = ({ contract }) => ({ GET: 0, DELETE: 2 })[contract.method] ?? 1;
  return endpoints.toSorted((a, b) => harm(a) - harm(b));
}
