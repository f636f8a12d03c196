import { setTimeout as sleep } from 'node:timers/promises';
import type { Page, Route } from 'playwright-core';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';
/** Without these no screen is reached at all. */
const START_UP_READS = /^\/(me|deployment|health|operator\/me)$/;

const ROUND_MS = 700;

const pathOf = (route: Route): string => new URL(route.request().url()).pathname;

function onEachRead(page: Page, handle: (route: Route) => Promise<void>): Promise<unknown> {
  return page.route(
    ({ pathname }) => !/^\/(preview|console)\//.test(pathname),
    (route) => {
      const request = route.request();
      const isRead = request.method() === 'GET' && request.resourceType() === 'xhr';
      // A window may close with a request still under way.
      return (isRead ? handle(route) : route.fallback()).catch(() => {});
    }
  );
}

export function lengthenNames(page: Page): Promise<unknown> {
  return onEachRead(page, async (route) => {
    const response = await route.fetch();
    const isJson = response.ok() && response.headers()['content-type']?.includes('json');
    if (!isJson) return route.fulfill({ response });
    const json: unknown = JSON.parse(await response.text(), (key, value: unknown) =>
      key === 'displayName' && value ? LONG_NAME : value
    );
    return route.fulfill({ response, json });
  });
}

/** Leaves a screen's reads unanswered until `fail`, and from then on refuses them. */
export function outage(): { prepare(page: Page): Promise<unknown>; fail(): void } {
  let fail = (): void => {};
  const failed = new Promise<void>((resolve) => (fail = resolve));
  const json = { code: 'unavailable', message: 'Something went wrong on our side. Try again.' };
  return {
    fail,
    prepare: (page) =>
      onEachRead(page, async (route) => {
        if (START_UP_READS.test(pathOf(route))) return route.fallback();
        await failed;
        return route.fulfill({ status: 503, json });
      }),
  };
}

/** Answers a screen's reads in rounds, to find which of them wait for others. */
export function rounds(): { prepare(page: Page): Promise<unknown>; play(): Promise<string[][]> } {
  const held: Route[] = [];
  const known = new Set<string>();
  return {
    prepare: (page) =>
      onEachRead(page, async (route) => {
        if (START_UP_READS.test(pathOf(route)) || known.has(pathOf(route))) await route.fallback();
        else held.push(route);
      }),
    async play() {
      const played: string[][] = [];
      for (;;) {
        await sleep(ROUND_MS);
        const round = held.splice(0);
        if (round.length === 0) return played;
        played.push([...new Set(round.map(pathOf))]);
        for (const route of round) known.add(pathOf(route));
        await Promise.all(
          round.map(async (route) => route.fulfill({ response: await route.fetch() }))
        );
      }
    },
  };
}
