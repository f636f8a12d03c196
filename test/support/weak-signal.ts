import { routeUrl } from '@tendnest/shared';

const { XMLHttpRequest } = globalThis.outside.network;
const clearSignal = XMLHttpRequest.transport;

function interfereWith(route, interfere) {
  const path = new RegExp(`^${routeUrl(route, { params: { id: 'ID' } }).replace('ID', '[^/]+')}$`);
  XMLHttpRequest.transport = (url, init) => {
    const send = () => clearSignal(url, init);
    return init.method === route.method && path.test(new URL(url).pathname)
      ? interfere(send)
      : send();
  };
}

export function restoreSignal() {
  XMLHttpRequest.transport = clearSignal;
}

/** The phone's next request on that route is carried out, but its reply never arrives. */
export function loseNextReply(route) {
  interfereWith(route, async (send) => {
    restoreSignal();
    await send();
    throw new Error('The reply was lost');
  });
}

/** Lists the status of each reply on that route. */
export function watchStatuses(route) {
  const statuses = [];
  interfereWith(route, async (send) => {
    const response = await send();
    statuses.push(response.status);
    return response;
  });
  return statuses;
}

function keepWaiting(route, meanwhile) {
  return new Promise((resolve) =>
    interfereWith(route, async (send) => {
      restoreSignal();
      await meanwhile?.(send);
      return new Promise((_, fail) => resolve(() => fail(new Error('The connection was cut'))));
    })
  );
}

/** Resolves once the phone has sent such a request, with a function that cuts its connection. */
export const holdNextRequest = (route) => keepWaiting(route);

/** The same, but once the server has carried it out. */
export const withholdNextReply = (route) => keepWaiting(route, (send) => send());

/** Until the signal is restored, no request on that route leaves the phone. Counts the tries. */
export function dropRequests(route) {
  const dropped = { count: 0 };
  interfereWith(route, async () => {
    dropped.count += 1;
    throw new Error('The request was lost');
  });
  return dropped;
}

afterEach(restoreSignal);
