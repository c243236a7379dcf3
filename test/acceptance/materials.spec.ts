import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { MEGABYTE } from '../../domain/material/validation';
import { expect, test } from '../support/browserTests';
import { STAFF_MEMBER, TEACHER } from '../support/crmDesk';
import { uploadFile } from '../support/materials';

const UPLOAD_URL_PATTERN = '**/materialFiles';

async function publishClassWithMaterial(center) {
  const lesson = await center.publishClass();
  const teacher = await center.signIn(TEACHER.phone);
  const { id } = await uploadFile(center, teacher, { sessionId: lesson.id });
  return { teacher, materialId: id };
}

async function openClass(openPhone, phoneNumber) {
  const phone = await openPhone(phoneNumber);
  await phone.tap(/^(Schedule|Classes|My classes)/, 'tab');
  await phone.tap('Tomorrow', 'radio');
  await phone.tap(/^Doira Rhythms, 10:00/);
  return phone;
}

async function openMaterialForm(openPhone) {
  const phone = await openClass(openPhone, TEACHER.phone);
  await phone.tap('Add a material');
  return phone;
}

async function chooseFile(phone, name, buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(/^File: /);
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/pdf' });
}

test('check 11: cancelling keeps a material, and confirming removes it', async ({
  center,
  openPhone,
}) => {
  const { teacher, materialId } = await publishClassWithMaterial(center);
  const readMaterial = () => center.readDocument('materials', materialId);
  const phone = await openClass(openPhone, TEACHER.phone);

  await phone.tap('Delete Song sheet');
  await expect(phone.getByText('Delete this material?')).toBeVisible();
  await phone.tapInDialog('Cancel');

  await expect(phone.getByRole('button', /^Song sheet/)).toBeVisible();
  expect((await readMaterial()).deletedAt).toBeNull();

  await phone.tap('Delete Song sheet');
  await phone.tapInDialog('Delete');

  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await expect(phone.getByText('No materials yet')).toBeVisible();
  expect((await readMaterial()).deletedBy).toBe(teacher.uid);
});

test("staff delete a teacher's material", async ({ center, openPhone }) => {
  const { materialId } = await publishClassWithMaterial(center);
  const staff = await center.signIn(STAFF_MEMBER.phone);
  const phone = await openClass(openPhone, STAFF_MEMBER.phone);

  await phone.tap('Delete Song sheet');
  await phone.tapInDialog('Delete');

  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await expect(phone.getByText('No materials yet')).toBeVisible();
  const material = await center.readDocument('materials', materialId);
  expect(material.deletedBy).toBe(staff.uid);
});

test('a teacher adds a 10 MB file with a Cyrillic name, and a booked family downloads it unchanged', async ({
  center,
  openPhone,
}) => {
  const content = randomBytes(10 * MEGABYTE);
  const family = await center.enrollFamily();
  await center.bookClass(family, await center.publishClass());
  const parentPhone = await openClass(openPhone, family.phone);
  const teacherPhone = await openMaterialForm(openPhone);

  await chooseFile(teacherPhone, 'Весёлая песенка.pdf', content);
  await teacherPhone.tap('Save');
  await expect(teacherPhone.page.getByRole('progressbar')).toBeVisible();
  const downloadEvent = parentPhone.page.waitForEvent('download');
  await parentPhone.tap('Весёлая песенка, PDF · 10.0 MB');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Весёлая песенка.pdf');
  expect(content.equals(await readFile(await download.path()))).toBe(true);
});

test('an 11 MB file is refused before uploading', async ({ center, openPhone }) => {
  await center.publishClass();
  const phone = await openMaterialForm(openPhone);

  await chooseFile(phone, 'concert.pdf', Buffer.alloc(11 * MEGABYTE));

  await expect(phone.getByText('That file is larger than 10 MB')).toBeVisible();
  await expect(phone.getByRole('button', 'File: Choose a file')).toBeVisible();
});

test('a failed upload keeps the form, and saving again adds the file', async ({
  center,
  openPhone,
}) => {
  await center.publishClass();
  const phone = await openMaterialForm(openPhone);
  await phone.fill('Title', 'Our song');
  await chooseFile(phone, 'scan.pdf', Buffer.from('bum, bak'));
  await phone.page.route(UPLOAD_URL_PATTERN, route => route.abort());
  await phone.tap('Save');
  await expect(phone.getByText('No answer from the server')).toBeVisible();
  await phone.page.unroute(UPLOAD_URL_PATTERN);

  await phone.tap('Save');

  await expect(phone.getByRole('button', 'Our song, PDF · 1 KB')).toBeVisible();
});

test.describe('a link', () => {
  async function saveLink(center, openPhone, text) {
    await center.publishClass();
    const phone = await openMaterialForm(openPhone);
    await phone.tap('Link', 'radio');
    await phone.fill('Link', text);
    await phone.fill('Title', 'Our song');
    await phone.tap('Save');
    return phone;
  }

  test('typed without a scheme is saved as https', async ({ center, openPhone }) => {
    const phone = await saveLink(center, openPhone, 'example.com/song ');

    await expect(phone.getByRole('button', 'Our song, example.com')).toBeVisible();
    expect(await center.readCollection('materials')).toMatchObject([
      { url: 'https://example.com/song' },
    ]);
  });

  test('with http is refused with the reason', async ({ center, openPhone }) => {
    const phone = await saveLink(center, openPhone, 'http://example.com');

    await expect(phone.getByText('Only https links')).toBeVisible();
  });

  test('that was refused does not block saving a file instead', async ({ center, openPhone }) => {
    const phone = await saveLink(center, openPhone, 'song');

    await phone.tap('File', 'radio');
    await chooseFile(phone, 'scan.pdf', Buffer.from('bum, bak'));
    await phone.tap('Save');

    await expect(phone.getByRole('button', /^Our song, PDF/)).toBeVisible();
  });
});
