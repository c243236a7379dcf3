import { test as base, expect } from '@playwright/test';
import { Phone } from './phone';
import { startStackCenter } from './stackCenter';

export { expect };

export const test = base.extend({
  // Playwright requires the destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  center: async ({}, provide) => {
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
