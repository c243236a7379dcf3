import { EMPTY_TEXT } from '../../domain/center/localizedText';
import { saveContent } from '../../server/src/services/center/saveContent';
import { expect, test } from '../support/browserTests';
import { expectOpenedUrl, openCenterPage } from '../support/centerPages';
import { STAFF_MEMBER } from '../support/crmDesk';

let phone;

test.beforeEach(async ({ center, openPhone }) => {
  await center.sync();
  phone = await openPhone(STAFF_MEMBER.phone);
  await phone.tap('Content', 'tab');
});

async function saveForm() {
  await phone.tap('Save');
  await expect(phone.getByRole('heading', 'Content')).toBeVisible();
}

test('with no content, every page tells a parent so', async ({ center, openPhone }) => {
  const parentPhone = await openPhone((await center.enrollFamily()).phone);

  await openCenterPage(parentPhone, 'About us');
  await expect(parentPhone.getByText('No contact details yet')).toBeVisible();

  await parentPhone.tap('Back');
  await parentPhone.tap('Development');
  await expect(parentPhone.getByText('We have not written this yet')).toBeVisible();

  await parentPhone.tap('Art');
  await expect(parentPhone.getByText('We have not described this program')).toBeVisible();
});

test('a philosophy written only in Russian is shown to an English reader', async () => {
  await phone.tap('Our philosophy, Not filled in yet');
  await phone.fill('Text, Русский', 'Учимся играя');
  await saveForm();
  await expect(phone.getByText('Missing: Oʻzbekcha, English')).toBeVisible();

  await openCenterPage(phone, 'Development');

  await expect(phone.getByText('Учимся играя')).toBeVisible();
});

test('staff describe an age level', async () => {
  await phone.tap(/2–3, Not filled in yet/);
  await phone.fill('Text, English', 'Simple choices');
  await saveForm();

  await openCenterPage(phone, 'Development');

  await expect(phone.page.getByRole('listitem').filter({ hasText: 'Simple choices' })).toHaveText([
    /2–3/,
  ]);
});

test('staff fill a program from nothing', async () => {
  await phone.tap('Art, Not filled in yet');
  await phone.fill('Headline, English', 'Messy hands');
  await phone.fill('Text, English', 'Paint and clay');
  await phone.tap(/4–6/, 'checkbox');
  await phone.fill('Links, one per line', 'videos.example/watch?v=1\n');
  await saveForm();

  await openCenterPage(phone, 'Development');
  await phone.tap('Art, Messy hands');

  for (const text of ['Paint and clay', '4–6 yrs', 'Watch on videos.example']) {
    await expect(phone.getByText(text)).toBeVisible();
  }
});

test('staff enter contacts with decimal commas and a website without a scheme', async () => {
  await phone.tap('Contacts and address, Not filled in yet');
  await phone.fill('Name of the center', 'Doira');
  await phone.fill('Phone number', '71 000-00-00');
  await phone.fill('Website (optional)', 'doira.example');
  await phone.fill('Address, English', '12 Amir Temur Avenue');
  await phone.fill('Latitude and longitude', '41,31 69,28');
  await saveForm();

  await openCenterPage(phone, 'About us');
  await phone.tap('doira.example, Open our website');

  await expectOpenedUrl(phone, 'https://doira.example');
  await expect(phone.getByRole('img', 'The center on the map')).toHaveText('41.310000, 69.280000');
});

test('each invalid contact field names its cause', async () => {
  await phone.tap('Contacts and address, Not filled in yet');
  await phone.fill('Website (optional)', 'doira');
  await phone.fill('Latitude and longitude', '41,31');

  await phone.tap('Save');

  await expect(phone.page.getByRole('alert')).toHaveText([
    /Enter a name/,
    /whole number/,
    /web address/,
    /at least one language/,
    /latitude, then the longitude/,
  ]);
});

test('a text over the limit is kept and focused', async () => {
  const text = 'a'.repeat(4001);
  await phone.tap('Our philosophy, Not filled in yet');
  await phone.fill('Text, English', text);

  await phone.tap('Save');

  await expect(phone.getByText('4001 characters out of 4000')).toBeVisible();
  await expect(phone.getByRole('textbox', 'Text, English')).toHaveValue(text);
  await expect(phone.getByRole('textbox', 'Text, English')).toBeFocused();
});

test("staff are warned before they replace a colleague's change", async ({ center }) => {
  await phone.tap('Our philosophy, Not filled in yet');
  await phone.fill('Text, English', 'We learn by playing');

  await saveContent(center.context, { body: { ...EMPTY_TEXT, ru: 'Учимся играя' } });

  await expect(phone.getByText('This page has changed')).toBeVisible();
});
