import { expect, test } from '../support/browserTests';

const PHONE_NUMBER = '+998901234567';

async function requestCode(phone, typedNumber) {
  await phone.requestCode(typedNumber);
  await expect(phone.getByText('We sent a 6-digit code to +998 90 123 45 67')).toBeVisible();
}

test('check 1: a new number opens an empty family profile', async ({ center, openPhone }) => {
  const phone = await openPhone();
  await requestCode(phone, '90 123-45-67');

  await phone
    .getByRole('textbox', 'Code from the SMS')
    .pressSequentially(center.readLastCode(PHONE_NUMBER));

  await expect(phone.getByRole('heading', 'Add your child to start')).toBeVisible();
  await expect(phone.getByRole('button', 'Add your name, +998 90 123 45 67')).toBeVisible();
});

test('pasting the whole SMS signs in', async ({ center, openPhone }) => {
  const phone = await openPhone();
  await requestCode(phone, PHONE_NUMBER);

  await phone.fill('Code from the SMS', center.sms.messages[0].text);

  await expect(phone.getByRole('tab', 'Schedule')).toBeVisible();
});

test('a wrong code is explained under the field', async ({ center, openPhone }) => {
  const phone = await openPhone();
  await requestCode(phone, PHONE_NUMBER);

  await phone.fill(
    'Code from the SMS',
    center.readLastCode(PHONE_NUMBER) === '000000' ? '111111' : '000000',
  );

  await expect(phone.getByText('That code is not right')).toBeVisible();
});

test('a new code can be requested when the timer ends', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.clock.install();
  await requestCode(phone, PHONE_NUMBER);
  await expect(phone.getByRole('button', /^New code in/)).toBeDisabled();

  await phone.page.clock.fastForward(61_000);

  await expect(phone.getByRole('button', 'Send a new code')).toBeEnabled();
});

test('the language follows the phone, and a chosen one survives a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone(undefined, { locale: 'ru-RU' });
  await expect(phone.getByRole('button', 'Получить код')).toBeVisible();

  await phone.tap('Oʻzbekcha', 'radio');
  await phone.waitUntilSaved('uz');
  await phone.page.reload();

  await expect(phone.getByRole('button', 'Kod olish')).toBeVisible();
});

test('signing out leaves no child, pass or reminder on the phone', async ({
  center,
  openPhone,
}) => {
  const family = await center.enrollFamily();
  await center.bookClass(family, await center.publishClass());
  const phone = await openPhone(family.phone);
  await phone.waitUntilSaved('issuedAt');
  await phone.waitUntilSaved("Madina's class starts");

  await phone.tap('More', 'tab');
  await phone.tap('Sign out');
  await phone.tapInDialog('Sign out');

  await expect(phone.getByRole('button', 'Get a code')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await phone.readStorage()))
    .not.toMatch(new RegExp(`Madina|issuedAt|${family.uid}|${family.child.id}`));
});
