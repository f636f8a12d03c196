import axe from 'axe-core';
import type { Page } from 'playwright-core';

const TARGET_POINTS = 44;
/** A phone scrolls by touch, and its screen readers need no parent or child roles. */
const WEB_ONLY_RULES = [
  'scrollable-region-focusable',
  'aria-required-children',
  'aria-required-parent',
  'aria-dialog-name',
  'aria-hidden-focus',
];

export async function accessibilityFaults(page: Page, isPhone: boolean): Promise<string[]> {
  const rules = Object.fromEntries(WEB_ONLY_RULES.map((rule) => [rule, { enabled: !isPhone }]));
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const options = JSON.stringify({
    rules,
    resultTypes: ['violations'],
    iframes: false,
    preload: false,
  });
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${options}).then(({ violations }) => violations)`
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.slice(0, 3).map(({ html, any, all, none }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
        return `${id}: ${element} ${[...any, ...all, ...none][0]?.message}`;
      })
    );
}

export function targetFaults(page: Page): Promise<string[]> {
  const controls = page.locator('button, input, textarea, [tabindex="0"]');
  return controls.filter({ visible: true }).evaluateAll(
    (elements: HTMLElement[], least) =>
      elements.flatMap((element) => {
        // The system draws its own switch, and a link within a sentence is as high as the line.
        const isExempt = element.matches('input[role="switch"], span, [role="dialog"]');
        if (isExempt || element.closest('[aria-hidden="true"]')) return [];
        const name = (element.ariaLabel ?? element.innerText).slice(0, 60);
        if (element.matches('div:not([role])')) return [`no role: "${name}"`];
        const slop = JSON.parse(element.dataset.hitSlop ?? '0');
        const [top, bottom, left, right] = ['top', 'bottom', 'left', 'right'].map((side) =>
          typeof slop === 'number' ? slop : (slop[side] ?? 0)
        );
        const width = element.offsetWidth + left + right;
        const height = element.offsetHeight + top + bottom;
        return Math.min(width, height) < least
          ? [`small target: "${name}" is ${width}×${height}`]
          : [];
      }),
    TARGET_POINTS
  );
}
