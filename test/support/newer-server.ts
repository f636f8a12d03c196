import * as shared from '@tendnest/shared';

const { XMLHttpRequest } = globalThis.outside.network;
const { transport } = XMLHttpRequest;

/** A new role or unit of distance needs a new app. */
const isClosed = (values) => values.includes('km') || values.includes('newcomer');

const reads = Object.values(shared)
  .flatMap((each) => [each, ...Object.values(each)])
  .filter((route) => route?.method === 'GET' && route.response)
  .sort((one, other) => one.path.split(':').length - other.path.split(':').length);

function renewed({ def }, value, picks, name?) {
  if (value === null || value === undefined) return value;
  const inner = def.innerType ?? def.in ?? (def.discriminator && def.options[0]);
  if (inner) return renewed(inner, value, picks, name);
  if (def.type === 'array') return value.map((item) => renewed(def.element, item, picks, name));
  if (def.type === 'enum')
    return picks(name) && !isClosed(Object.values(def.entries))
      ? `${value}_not_invented_yet`
      : value;
  if (def.type !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, part]) => [
      key,
      def.shape[key] ? renewed(def.shape[key], part, picks, key) : part,
    ])
  );
}

/** From now on, each enumeration that the app reads has a new value, if `picks` takes its field. */
export function meetNewerServer(picks = () => true) {
  XMLHttpRequest.transport = async (url, request) => {
    const response = await transport(url, request);
    const { pathname } = new URL(url);
    const route = reads.find(({ path }) =>
      new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(pathname)
    );
    if (request.method !== 'GET' || response.status !== 200) return response;
    const reply = renewed(route.response, await response.json(), picks);
    return { status: 200, headers: [], text: async () => JSON.stringify(reply) };
  };
}

afterEach(() => {
  XMLHttpRequest.transport = transport;
});
