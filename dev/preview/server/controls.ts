import type { ServerResponse } from 'node:http';
import type { Connect } from 'vite';
import type { Stack } from '../../stack';
import type { DevicePosition } from '../twins/device';
import { clockOffset } from './clock-offset';
import { keychainOf, type Credentials } from './keychain';

export interface PanelOptions {
  stack: Stack;
  logins?: (Credentials & { label: string })[];
  /** Where the panel offers to put the phone. */
  places?: (DevicePosition & { label: string })[];
  /** Other pages that the panel links to. */
  links?: { label: string; url: string }[];
}

const CLOCK_CHECK_MS = 10;
const CLOCK_TOLERANCE_MS = 100;

function streamClock(stack: Stack, response: ServerResponse): void {
  const offset = clockOffset(stack.clock);
  let sent = Infinity;
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  const watch = setInterval(() => {
    if (Math.abs(offset() - sent) < CLOCK_TOLERANCE_MS) return;
    sent = offset();
    response.write(`data: ${sent}\n\n`);
  }, CLOCK_CHECK_MS);
  response.on('close', () => clearInterval(watch));
}

/** Answers the panel, and tells each phone the time. */
export function controls(options: PanelOptions): Connect.SimpleHandleFunction {
  const { stack, logins = [], places = [], links = [] } = options;
  const actions: Record<string, (value: number) => unknown> = {
    '/choices': () => ({ logins: logins.map(({ label }) => label), places, links }),
    '/sign-in': (index) => keychainOf(stack, logins[index]),
    '/advance': (milliseconds) => stack.advance(milliseconds),
  };
  return async (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', stack.url);
    if (pathname === '/clock') return streamClock(stack, response);
    try {
      const reply = await actions[pathname]?.(Number(searchParams.get('value')));
      response.end(JSON.stringify(reply ?? null));
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  };
}
