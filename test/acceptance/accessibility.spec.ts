import AxeBuilder from '@axe-core/playwright';
import { findSmallTargets } from '../support/walk/layoutChecks';
import { expect, test, WALKS_BY_ROLE } from '../support/walk/walkTests';

const MIN_TARGET_SIZE = 44;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** These check the order of a browser's Tab key, which the phone's views do not have. */
const BROWSER_ONLY_RULES = [
  // In a browser, React Navigation leaves covered tabs focusable; on a phone it detaches them.
  'aria-hidden-focus',
  // A phone's screen reader scrolls a view that holds no control.
  'scrollable-region-focusable',
];

const SMALLEST_PHONE = { viewport: { width: 320, height: 568 } };

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    // The default mode opens a second page for each check, which only cross-origin frames need.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

for (const role of Object.keys(WALKS_BY_ROLE)) {
  test(`every ${role} screen meets WCAG AA and has 44-point targets`, async ({ walkScreens }) => {
    test.slow();

    await walkScreens(role, SMALLEST_PHONE, async (page, stateName) => {
      expect.soft(await findViolations(page), stateName).toEqual([]);
      expect.soft(await findSmallTargets(page, MIN_TARGET_SIZE), stateName).toEqual([]);
    });
  });
}
