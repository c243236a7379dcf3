import { expect, test } from '../support/browserTests';
import { expectOpenedUrl, openCenterPage, publishSampleContent } from '../support/centerPages';

const MAP_URL = 'https://www.google.com/maps/search/?api=1&query=41.3111%2C69.2797';
const SHARED_TEXT = `Doira\n12 Amir Temur Avenue, Tashkent. Entrance from the courtyard.\n${MAP_URL}`;
const PHONE_POSITION = { latitude: 41.287654, longitude: 69.204321 };
const PHONE_POSITION_PATTERN = /41\.28[78]|69\.204/;

let phone;

test.beforeEach(async ({ center, openPhone }) => {
  await publishSampleContent(center);
  const family = await center.enrollFamily();
  phone = await openPhone(family.phone, { geolocation: PHONE_POSITION, permissions: [] });
});

test('the phone number and the website are tap actions', async () => {
  await openCenterPage(phone, 'About us');

  await phone.tap('+998 71 000 00 00, Call us');
  await expectOpenedUrl(phone, 'tel:+998710000000');

  await phone.tap('doira.example, Open our website');
  await expectOpenedUrl(phone, 'https://doira.example');
});

test('with location refused, the pin, "Open in maps" and sharing still work', async () => {
  await openCenterPage(phone, 'About us');
  await phone.tap('How far is it from me?');
  await expect(phone.getByText('We could not tell where you are')).toBeVisible();

  await phone.tap('Open in maps');
  await phone.tap('Share location');

  await expect(phone.getByRole('img', 'The center on the map')).toHaveText('41.311100, 69.279700');
  await expectOpenedUrl(phone, MAP_URL);
  expect(await phone.readSharedText()).toBe(SHARED_TEXT);
});

test('the position is requested only after a tap', async () => {
  await phone.page.evaluate(() => {
    window.positionRequestCount = 0;
    navigator.geolocation.getCurrentPosition = () => window.positionRequestCount++;
  });
  const readRequestCount = () => phone.page.evaluate(() => window.positionRequestCount);

  await openCenterPage(phone, 'About us');
  await expect(phone.getByText('Amir Temur')).toBeVisible();
  expect(await readRequestCount()).toBe(0);

  await phone.tap('How far is it from me?');
  await expect.poll(readRequestCount).toBe(1);
});

test("the phone's position appears in no request, saved state or shared text", async () => {
  const requests = [];
  phone.page.on('request', request => requests.push([request.url(), request.postData()]));
  await phone.page.context().grantPermissions(['geolocation']);
  await openCenterPage(phone, 'About us');

  await phone.tap('How far is it from me?');
  await expect(phone.getByText('About 7 km from you')).toBeVisible();
  await phone.tap('Open in maps');
  await phone.tap('Share location');
  // Loading another page proves that requests and saves after the measurement have completed.
  await phone.tap('Back');
  await phone.tap('Development');
  await phone.waitUntilSaved('Doira is a drum');

  expect(requests).not.toEqual([]);
  expect(JSON.stringify(requests)).not.toMatch(PHONE_POSITION_PATTERN);
  expect(JSON.stringify(await phone.readStorage())).not.toMatch(PHONE_POSITION_PATTERN);
  expect(await phone.readSharedText()).toBe(SHARED_TEXT);
  await expectOpenedUrl(phone, MAP_URL);
});

test('the saved address shows after a restart with no answer', async () => {
  await openCenterPage(phone, 'About us');
  await phone.waitUntilSaved('Amir Temur');

  await phone.restartWithHangingBackend();
  await openCenterPage(phone, 'About us');

  await expect(phone.getByText('Amir Temur')).toBeVisible();
});
