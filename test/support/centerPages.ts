import { addSampleContent } from '../../dev/sample/sampleContent';
import { expect } from './browserTests';
import { getTestUrls } from './stackCenter';

export async function publishSampleContent(center) {
  await center.sync();
  await addSampleContent(center.context, getTestUrls().appUrl);
}

/** Opens a page of the More tab. Links that it opens are recorded and never loaded. */
export async function openCenterPage(phone, title) {
  await phone.page.evaluate(() => {
    window.open = () => null;
  });
  await phone.tap(new RegExp(`^${phone.t('more.title')}`), 'tab');
  await phone.tap(title);
}

export function expectOpenedUrl(phone, expectedUrl) {
  return expect(phone.page.locator('body')).toHaveAttribute('data-opened-url', expectedUrl);
}
