import { test as base, expect } from '@playwright/test';
import { MINUTE_MS } from '../../../domain/time';
import { Phone } from '../phone';
import { walkAsCarer } from './carerWalk';
import { walkAsNewParent } from './newParentWalk';
import { walkAsParent } from './parentWalk';
import { walkAsPayer } from './payerWalk';
import { startSampleCenter } from './sampleCenter';
import { walkAsStaff } from './staffWalk';
import { walkAsTeacher } from './teacherWalk';

export { expect };

export const WALKS_BY_ROLE = {
  parent: walkAsParent,
  carer: walkAsCarer,
  teacher: walkAsTeacher,
  staff: walkAsStaff,
  'new-parent': walkAsNewParent,
  payer: walkAsPayer,
};

async function waitUntilLoaded(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
}

function waitForAnimations(page) {
  return page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
        .map(animation => animation.finished),
    ),
  );
}

export const test = base.extend({
  sample: [
    // Playwright requires the destructuring pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const sample = await startSampleCenter();
      await provide(sample);
      await sample.center.stop();
    },
    { scope: 'worker', timeout: 3 * MINUTE_MS },
  ],

  /** Walks through the screens of `role` on a new phone, and calls `inspectState(page, stateName)` in each state. */
  walkScreens: async ({ browser, sample }, provide) => {
    await provide(async (role, contextOptions, inspectState) => {
      // A number gets one sign-in code a minute.
      sample.center.advanceTime(MINUTE_MS);
      const phone = await Phone.open(browser, sample.center, contextOptions);
      const { page, t } = phone;

      async function captureState(stateName, { isLoading = false } = {}) {
        if (isLoading) await page.getByRole('progressbar').first().waitFor();
        else await waitUntilLoaded(page);
        await waitForAnimations(page);
        await base.step(stateName, () => inspectState(page, stateName));
      }

      await WALKS_BY_ROLE[role]({ ...sample, phone, t, captureState });
      await page.context().close();
      expect(phone.pageErrors).toEqual([]);
    });
  },
});
