import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical fault that axe finds on the screen as it is now. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] }),
  );
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect(faults).toEqual([]);
}

/** Fails on anything that takes the keyboard's focus and has no role. axe checks the names of those that do. */
export async function expectRoles(page: Page) {
  const roleless = await page
    .locator('[tabindex="0"]:not([role], a, button, input, textarea, [aria-label]):visible')
    .evaluateAll((elements) =>
      elements
        .filter((element) => !/auto|scroll/.test(getComputedStyle(element).overflow))
        .map((element) => element.outerHTML.slice(0, 300)),
    );
  expect(roleless).toEqual([]);
}

/** Fails on a box that leaves the screen sideways, or a text that leaves its box or its lines. A map and a strip may. */
export async function expectNoOverflow(page: Page) {
  const overflowing = await page
    .locator('body *:not(svg *, .leaflet-container *):visible')
    .evaluateAll((elements) => {
      const strips = elements.filter((element) => getComputedStyle(element).overflowX === 'auto');
      return elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const { overflowX, webkitLineClamp, lineHeight } = getComputedStyle(element);
          const isText = element.hasAttribute('dir') && overflowX === 'visible';
          if (element.clientHeight > parseInt(webkitLineClamp) * parseFloat(lineHeight) + 1) return true;
          if (isText && element.scrollWidth > element.clientWidth + 1) return true;
          return (left < -1 || right > innerWidth + 1) && !strips.some((strip) => strip.contains(element));
        })
        .map((element) => element.outerHTML.slice(0, 300));
    });
  expect(overflowing).toEqual([]);
}
