import { test as base, expect } from '@playwright/test';
import { delay } from 'es-toolkit';
import { addDays, getCenterDay, MINUTE_MS, toInstant } from '../../domain/time';
import { Phone } from './phone';
import { startStackCenter } from './stackCenter';

export { expect };

/** A test names days relative to its start, so it must not run across the center's midnight. */
async function waitOutMidnight() {
  const msUntilMidnight = toInstant(addDays(getCenterDay(Date.now()), 1)) - Date.now();
  if (msUntilMidnight < 1.5 * MINUTE_MS) await delay(msUntilMidnight + 1);
}

export const test = base.extend({
  // Playwright requires the destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  center: async ({}, provide) => {
    await waitOutMidnight();
    const center = await startStackCenter();
    await provide(center);
    await center.stop();
  },

  /** Opens a phone, signed in if `phoneNumber` is given. An uncaught error on any phone fails the test. */
  openPhone: async ({ browser, center }, provide) => {
    const phones = [];
    await provide(async (phoneNumber, contextOptions) => {
      const phone = await Phone.open(browser, center, contextOptions);
      phones.push(phone);
      if (phoneNumber) await phone.signIn(phoneNumber);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(phones.flatMap(phone => phone.pageErrors)).toEqual([]);
  },
});
