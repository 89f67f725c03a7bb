import { source as axeSource } from 'axe-core';
import type { Page } from 'playwright-core';

const WCAG_21_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'] as const;

const LIST_ITEM_SELECTOR = '[data-testid$="-item"]';

/** Returns one line for each element that violates a rule. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axeSource);
  // axe reads all text of a row as one phrase: rank and badges included, and without the lines that
  // have scrolled out of view. findUnlabelledItemTexts checks rows line by line instead.
  await page.evaluate((spec) => window.axe.configure(spec), {
    rules: [{ id: 'label-content-name-mismatch', selector: `*:not(${LIST_ITEM_SELECTOR})` }],
  });
  const { violations } = await page.evaluate((options) => window.axe.run(options), {
    runOnly: WCAG_21_AA_TAGS,
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)} ${failureSummary}`),
  );
}

/** Returns each line of a list item, badges of up to two letters aside, that its label lacks. */
export function findUnlabelledItemTexts(page: Page): Promise<string[]> {
  return page.locator(`${LIST_ITEM_SELECTOR}:visible`).evaluateAll((items: HTMLElement[]) =>
    items.flatMap((item) => {
      const label = item.ariaLabel.replace(/\s/g, ' ');
      const lines = item.innerText.split(/\n|\s·\s/).map((line) => line.replace(/\s/g, ' '));
      return lines.filter((line) => /[a-z]{3}/i.test(line) && !label.includes(line));
    }),
  );
}

/** Returns the label and size of each control that is smaller than 44 x 44. */
export async function findSmallTargets(page: Page): Promise<string[]> {
  const controls = CONTROL_ROLES.reduce(
    (locator, role) => locator.or(page.getByRole(role)),
    page.locator('input:visible'),
  );
  const targets = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map((element) => ({
      label: element.ariaLabel,
      width: element.offsetWidth,
      height: element.offsetHeight,
    })),
  );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ label, width, height }) => `${label}: ${width} x ${height}`);
}

/** Returns each text of the screen on top that is wider than its box or leaves the window. */
export function findOverflowingTexts(page: Page): Promise<string[]> {
  return page.locator('[dir="auto"]:visible').evaluateAll((elements) =>
    elements
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
        const exceedsBox = !isTruncated && element.scrollWidth > element.clientWidth + 1;
        return exceedsBox || left < 0 || right > window.innerWidth;
      })
      .map((element) => element.textContent),
  );
}
