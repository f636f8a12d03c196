const { stack, network } = globalThis.outside;
const Request = network.XMLHttpRequest.prototype;

/** Lists the paths that the app requests, and lets `tamper` answer some in the server's place. */
export function watchRequests(tamper = () => false) {
  const { open, send } = Request;
  const paths = [];
  jest.spyOn(Request, 'open').mockImplementation(function (method, url) {
    paths.push((this.path = url.replace(stack.url, '')));
    this.method = method;
    open.call(this, method, url);
  });
  jest.spyOn(Request, 'send').mockImplementation(function (body) {
    const outcome = tamper(this, body);
    if (outcome) this.dispatchEvent(new Event(outcome));
    else send.call(this, body);
  });
  return paths;
}

export function answer(request, status, responseText) {
  Object.assign(request, { status, responseText });
  return 'loadend';
}

/** Keeps the app's matching requests from the server. Each entry sends one on, or refuses it. */
export function holdRequests(matches) {
  const { send } = Request;
  const held = [];
  watchRequests((request, body) => {
    if (!matches(request)) return false;
    const refusal = JSON.stringify({ code: 'refused', message: 'That was refused.' });
    held.push({
      send: () => send.call(request, body),
      refuse: () => request.dispatchEvent(new Event(answer(request, 409, refusal))),
    });
    return 'loadstart';
  });
  return held;
}

afterEach(() => {
  Request.open.mockRestore?.();
  Request.send.mockRestore?.();
});
