import type { Page } from 'playwright-core';
import type { Whereabouts } from '../preview/protocol';

/** Runs in the page. The console lists all its pages in its sidebar. */
function whereabouts(): Whereabouts {
  if (window.phone) return window.phone.whereabouts();
  const links = [...document.querySelectorAll<HTMLAnchorElement>('nav a')];
  return {
    showing: links.find(({ ariaCurrent }) => ariaCurrent)?.pathname,
    all: links.map(({ pathname }) => pathname),
  };
}

/** Which of the app's screens and the console's pages have been captured. */
export class Coverage {
  private readonly registered = new Set<string>();
  private readonly pictured = new Set<string | undefined>();

  async note(page: Page): Promise<void> {
    const { showing, all } = await page.evaluate(whereabouts);
    this.pictured.add(showing);
    for (const name of all) this.registered.add(name);
  }

  get missing(): string[] {
    return [...this.registered].filter((name) => !this.pictured.has(name));
  }
}
