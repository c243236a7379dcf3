import { expect } from '@playwright/test';
import { escapeRegExp, range } from 'es-toolkit';
import { resolveLanguage } from '../../domain/language';
import { createTranslator } from '../../src/i18n/translator';
import { applyFixedClock } from './fixedClock';
import { getTestUrls } from './stackCenter';

const GESTURE_STEP_COUNT = 12;

/** The app in a Chromium context of its own, with a phone's size and a touch screen. */
export class Phone {
  /** `contextOptions` are Playwright's, such as `locale`, `timezoneId` and `viewport`. */
  static async open(browser, center, contextOptions = {}) {
    const options = {
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      isMobile: true,
      locale: 'en-GB',
      ...contextOptions,
    };
    const context = await browser.newContext(options);
    if (center.now !== undefined) await applyFixedClock(context, center);
    const phone = new Phone(await context.newPage(), center, options.locale);
    await phone.page.goto(getTestUrls().appUrl);
    return phone;
  }

  constructor(page, center, locale) {
    this.page = page;
    this.center = center;
    this.t = createTranslator(resolveLanguage([locale])).t;
    this.pageErrors = [];
    page.on('pageerror', error => this.pageErrors.push(error.message));
  }

  /** A string `name` must match whole; covered screens are excluded, as they are for a screen reader. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Matches a part of the text, on the screen in front only. */
  getByText(text) {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  tap(name, role = 'button') {
    return this.getByRole(role, name).tap();
  }

  /** Taps the first control whose name starts with `prefix`. */
  tapFirst(prefix, role = 'button') {
    const name = new RegExp(`^${escapeRegExp(prefix)}`);
    return this.getByRole(role, name).first().tap();
  }

  goBack() {
    return this.tap(this.t('common.back'));
  }

  closeDialog() {
    return this.tapInDialog(this.t('common.close'));
  }

  tapInDialog(name) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
  }

  fill(label, text) {
    return this.getByRole('textbox', label).fill(text);
  }

  async pickDate(label, day) {
    await this.tap(new RegExp(`^${label}: `));
    await this.page.locator('input[type=date]').fill(day);
    await this.tap(new RegExp(`^${label}: `));
  }

  async requestCode(typedNumber) {
    await this.fill(this.t('auth.phone'), typedNumber);
    await this.tap(this.t('auth.getCode'));
    await this.tapInDialog(this.t('privacy.agree'));
  }

  async signIn(phoneNumber) {
    await this.requestCode(phoneNumber);
    await expect(this.getByRole('textbox', this.t('auth.code'))).toBeVisible();
    await this.fill(this.t('auth.code'), this.center.readLastCode(phoneNumber));
    // A new family opens on its profile. Every test starts from the first tab.
    const firstTab = this.page.getByRole('tab').first();
    if ((await firstTab.getAttribute('aria-selected')) !== 'true') await firstTab.tap();
  }

  /** Moves one finger along each of `paths`, given as `{ from: {x, y}, to: {x, y} }`. */
  async moveFingers(paths, beforeRelease) {
    this.cdpSession ??= await this.page.context().newCDPSession(this.page);
    const sendTouch = (type, touchPoints) =>
      this.cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
    const getPoints = progress =>
      paths.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      }));

    await sendTouch('touchStart', getPoints(0));
    for (const step of range(1, GESTURE_STEP_COUNT + 1)) {
      await sendTouch('touchMove', getPoints(step / GESTURE_STEP_COUNT));
    }
    await beforeRelease?.();
    await sendTouch('touchEnd', []);
  }

  async findCenterPoint(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  async drag(locator, { deltaX = 0, deltaY = 0 }, beforeRelease) {
    const { x, y } = await this.findCenterPoint(locator);
    await this.moveFingers(
      [
        {
          from: { x: x - deltaX / 2, y: y - deltaY / 2 },
          to: { x: x + deltaX / 2, y: y + deltaY / 2 },
        },
      ],
      beforeRelease,
    );
  }

  async pinch(locator, { fromDistance, toDistance }, beforeRelease) {
    const { x, y } = await this.findCenterPoint(locator);
    const paths = [-1, 1].map(side => ({
      from: { x: x + (side * fromDistance) / 2, y },
      to: { x: x + (side * toDistance) / 2, y },
    }));
    await this.moveFingers(paths, beforeRelease);
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Restarts the app with a network on which no request to Firebase is ever answered. */
  async restartWithHangingBackend() {
    const { appUrl } = getTestUrls();
    await this.page.route(
      url => url.origin !== appUrl,
      () => {},
    );
    await this.setOffline(false);
    await this.page.reload();
  }

  /** Waits for the app to open the share sheet, and returns the text that it shared. */
  async readSharedText() {
    const body = this.page.locator('body');
    await expect(body).toHaveAttribute('data-shared-text');
    return body.getAttribute('data-shared-text');
  }

  readStorage() {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  async waitUntilSaved(text) {
    await expect.poll(async () => JSON.stringify(await this.readStorage())).toContain(text);
  }

  async readNotifierState() {
    return JSON.parse(
      (await this.readStorage())['dev:notifier'] ?? '{"permissionRequestCount":0,"reminders":{}}',
    );
  }
}
