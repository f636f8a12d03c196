import { routeUrl } from '@tendnest/shared';

/** One request with an idempotency key, whatever its status. */
export async function sendWithKey(visitor, key, route, request = {}) {
  const hasBody = request.body !== undefined;
  const response = await visitor.fetch(routeUrl(route, request), {
    method: route.method,
    headers: { 'Idempotency-Key': key, ...(hasBody && { 'content-type': 'application/json' }) },
    body: JSON.stringify(request.body),
  });
  return {
    status: response.status,
    reply: response.status === 204 ? undefined : await response.json(),
  };
}
