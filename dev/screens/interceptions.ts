import type { Page, Route } from 'playwright-core';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';
/** Without these no screen is reached at all. */
const START_UP_READS = /^\/(me|deployment|health|operator\/me)$/;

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
    if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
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
        if (START_UP_READS.test(new URL(route.request().url()).pathname)) return route.fallback();
        await failed;
        return route.fulfill({ status: 503, json });
      }),
  };
}
