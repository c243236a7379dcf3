import { getAgeInMonths } from '../../domain/family/age';
import { expect, test } from '../support/browserTests';

async function openChildCard(center, openPhone) {
  const family = await center.enrollFamily();
  await center.sync();
  const phone = await openPhone(family.phone);
  await phone.tap('Children', 'tab');
  await phone.tap(/^Madina,/);
  return { family, phone };
}

test('check 2: an added child appears with the right age level', async ({ center, openPhone }) => {
  // Three adjacent one-month levels, so that an age that is off by a month shows another label.
  const ageInMonths = getAgeInMonths('2021-03-10', center.desk.getDayFromToday(0));
  center.crm.catalog.ageLevels = ['Younger', 'Owls', 'Older'].map((label, index) => ({
    id: label,
    label,
    minMonths: ageInMonths + index - 1,
    maxMonths: ageInMonths + index - 1,
  }));
  await center.sync();
  const phone = await openPhone('+998901234567', { timezoneId: 'America/Los_Angeles' });

  await phone.tap('Children', 'tab');
  await phone.tap('Add a child');
  await phone.fill("Child's name", " G'ayrat ");
  await phone.pickDate('Birth date', '2021-03-10');
  await phone.tap('Save');

  await expect(phone.getByRole('button', /^G'ayrat,/)).toContainText('Level Owls');
  expect(await center.readCollection('children')).toMatchObject([
    { name: "G'ayrat", birthDate: '2021-03-10' },
  ]);
});

test('an empty child form names what is missing', async ({ openPhone }) => {
  const phone = await openPhone('+998901234567');
  await phone.tap(/^Add your child to start/);

  await phone.tap('Save');

  await expect(phone.page.getByRole('alert')).toHaveText([
    'Enter a name.',
    'Choose the birth date.',
  ]);
});

test('an edited name reaches the CRM with the next sync', async ({ center, openPhone }) => {
  const { family, phone } = await openChildCard(center, openPhone);

  await phone.tap('Edit');
  await phone.fill("Child's name", 'Madinabonu');
  await phone.tap('Save');

  await expect(async () => {
    await center.sync();
    expect(family.crmFamily.children[0].name).toBe('Madinabonu');
  }).toPass();
});

test('leaving an edited form asks first', async ({ center, openPhone }) => {
  const { phone } = await openChildCard(center, openPhone);
  await phone.tap('Edit');
  await phone.fill('Notes', 'Allergic to nuts');

  await phone.tap('Back');
  await phone.tapInDialog('Keep editing');

  await expect(phone.getByRole('textbox', 'Notes')).toHaveValue('Allergic to nuts');
});

test('deleting a child warns about unused classes first', async ({ center, openPhone }) => {
  const { phone } = await openChildCard(center, openPhone);

  await phone.tap('Delete this card');
  await expect(phone.getByText('8 paid classes are unused')).toBeVisible();
  await phone.tapInDialog('Delete');

  await expect(phone.getByRole('heading', 'Add your child to start')).toBeVisible();
});

test('contact details are saved', async ({ center, openPhone }) => {
  const phone = await openPhone('+998901234567');
  await phone.tap('More', 'tab');
  await phone.tap(/^Add your name/);

  await phone.fill('Your name', 'Ра’но');
  await phone.fill('Email (optional)', 'rano@example.com ');
  await phone.tap('Save');

  await expect(phone.getByRole('button', /^Ра’но,/)).toBeVisible();
  expect(await center.readCollection('users')).toMatchObject([{ email: 'rano@example.com' }]);
});
