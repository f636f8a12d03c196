import { setTimeout as sleep } from 'node:timers/promises';

const { stack, network } = globalThis.outside;
const Request = network.XMLHttpRequest.prototype;

/** Waits longer than the app stays quiet before it fetches ahead. */
export const afterAWhile = () => sleep(500);

const underWay = new Set();
let answers = 0;

/** Waits until the watched app has fetched ahead all that it will. */
export async function fetchedAhead() {
  let before;
  do {
    before = answers;
    await afterAWhile();
  } while (underWay.size > 0 || before !== answers);
}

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
    underWay.add(this);
    this.addEventListener('loadend', () => underWay.delete(this) && answers++);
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
  underWay.clear();
  Request.open.mockRestore?.();
  Request.send.mockRestore?.();
});
