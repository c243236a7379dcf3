import { range } from 'es-toolkit';
import { HOUR_MS } from '../../domain/time';
import { expect, test } from '../support/browserTests';
import {
  addSecondAdult,
  readMessageTexts,
  readThread,
  sendText,
  setUpMessaging,
} from '../support/messaging';

let family, teacher, staff, deskKey, teacherKey;

test.beforeEach(async ({ center }) => {
  ({ family, teacher, staff, deskKey, teacherKey } = await setUpMessaging(center));
});

async function openInboxRow(phone, rowName) {
  await phone.tap(/^More/, 'tab');
  await phone.tap(/^Messages/);
  await phone.tap(rowName);
}

async function sendFromComposer(phone, text) {
  await phone.fill('Message', text);
  await phone.tap('Send');
}

const getComposer = phone => phone.getByRole('textbox', 'Message');

test('a parent and a teacher exchange messages live', async ({ openPhone }) => {
  const parentPhone = await openPhone(family.phone);
  const teacherPhone = await openPhone(teacher.phone);
  const messagesTab = teacherPhone.getByRole('tab', /^Messages/);

  await openInboxRow(parentPhone, /^Malika Yusupova/);
  await sendFromComposer(parentPhone, 'What should we bring?');
  await expect(messagesTab).toContainText('1');

  await messagesTab.tap();
  await teacherPhone.tap(/^Dilnoza Karimova, Madina, 1 unread/);
  await sendFromComposer(teacherPhone, 'Only socks');

  await expect(parentPhone.getByText('Only socks')).toBeVisible();
  await expect(getComposer(parentPhone)).toHaveValue('');
  await expect(messagesTab).not.toContainText('1');
});

test("a co-parent sees the desk's reply to the owner", async ({ center, openPhone }) => {
  const coParent = await addSecondAdult(center, family, { isCarer: false });
  await sendText(center, family, deskKey, 'Did we leave a hat?');
  const coParentPhone = await openPhone(coParent.phone);
  const staffPhone = await openPhone(staff.phone);

  await openInboxRow(staffPhone, /^Dilnoza Karimova/);
  await sendFromComposer(staffPhone, 'Yes, a blue one');
  await openInboxRow(coParentPhone, /^Front desk, 1 unread/);

  await expect(
    coParentPhone.getByRole('button', /^Dilnoza Karimova, Did we leave a hat/),
  ).toBeVisible();
  await expect(
    coParentPhone.getByRole('button', /^Nargiza Rahimova, Yes, a blue one/),
  ).toBeVisible();
});

test('a lost response keeps the text, and sending again gives one message', async ({
  center,
  openPhone,
}) => {
  const phone = await openPhone(family.phone);
  await openInboxRow(phone, /^Front desk/);
  await phone.page.route(
    '**/sendMessage',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await sendFromComposer(phone, 'Are you open today?');
  await expect(phone.getByText('No answer from the server')).toBeVisible();
  await expect(getComposer(phone)).toHaveValue('Are you open today?');

  await phone.tap('Send');

  await expect(getComposer(phone)).toHaveValue('');
  expect(await readMessageTexts(center)).toEqual(['Are you open today?']);
});

test('text typed during a send becomes the next draft', async ({ openPhone }) => {
  const phone = await openPhone(family.phone);
  await openInboxRow(phone, /^Front desk/);
  await phone.page.route('**/sendMessage', async route => {
    await phone.fill('Message', 'Hello. One more thing');
    await route.continue();
  });

  await sendFromComposer(phone, 'Hello.');

  await expect(getComposer(phone)).toHaveValue('One more thing');
});

test("a staff member sees their own family's thread only in the family view", async ({
  center,
  openPhone,
}) => {
  await sendText(center, staff, { parentId: staff.uid, teacherId: null }, 'My son is ill');
  const phone = await openPhone(staff.phone);
  await phone.tap(/^More/, 'tab');
  await phone.tap(/^Messages/);
  await expect(phone.getByText('No messages yet')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Switch to my family');
  await openInboxRow(phone, /^Front desk/);

  await expect(phone.getByRole('button', /^You, My son is ill/)).toBeVisible();
});

test('a text over the limit is kept and cannot be sent', async ({ openPhone }) => {
  const phone = await openPhone(family.phone);
  await openInboxRow(phone, /^Front desk/);

  await phone.fill('Message', 'a'.repeat(2001));

  await expect(phone.getByText('2001 / 2000')).toBeVisible();
  await expect(phone.getByRole('button', 'Send')).toBeDisabled();
});

test('a thread and its draft show after a restart with no answer', async ({
  center,
  openPhone,
}) => {
  await sendText(center, staff, deskKey, 'The door code is 4512');
  const phone = await openPhone(family.phone);
  await openInboxRow(phone, /^Front desk/);
  await phone.fill('Message', 'Thank you');
  await phone.waitUntilSaved('Nargiza Rahimova');
  await phone.waitUntilSaved('Thank you');

  await phone.restartWithHangingBackend();
  await openInboxRow(phone, /^Front desk/);

  await expect(phone.getByText('The door code is 4512')).toBeVisible();
  await expect(getComposer(phone)).toHaveValue('Thank you');
  await expect(phone.getByRole('button', 'Send')).toBeDisabled();
});

test('scrolling up loads earlier messages', async ({ center, openPhone }) => {
  for (const hoursAgo of range(40, 0, -1)) {
    center.now = Date.now() - hoursAgo * HOUR_MS;
    await sendText(center, staff, deskKey, `Sent ${hoursAgo} h ago`);
  }
  center.now = undefined;
  const phone = await openPhone(family.phone);
  await openInboxRow(phone, /^Front desk/);
  await expect(phone.getByText('Sent 30 h ago')).toBeAttached();
  await expect(phone.getByText('Sent 31 h ago')).toBeHidden();

  await phone.getByText('Sent 30 h ago').scrollIntoViewIfNeeded();

  await expect(phone.getByText('Sent 40 h ago')).toBeAttached();
});

test('a message stays unread while its thread is open behind another tab', async ({
  center,
  openPhone,
}) => {
  const phone = await openPhone(family.phone);
  const moreTab = phone.getByRole('tab', /^More/);
  await openInboxRow(phone, /^Front desk/);
  await phone.tap('Schedule', 'tab');

  await sendText(center, staff, deskKey, 'Your card is ready');
  await phone.waitUntilSaved('Nargiza Rahimova');
  await expect(moreTab).toContainText('1');
  expect((await readThread(center, deskKey)).unreadCounts.family).toBe(1);

  await moreTab.tap();
  await expect(moreTab).not.toContainText('1');
});

test("a teacher's announcement reaches a booked family", async ({ openPhone }) => {
  const parentPhone = await openPhone(family.phone);
  const teacherPhone = await openPhone(teacher.phone);
  await teacherPhone.tap('Tomorrow', 'radio');
  await teacherPhone.tap(/Doira Rhythms/);
  await teacherPhone.tap('Announce to this class');

  await teacherPhone.fill('Announcement', 'Bring an apron');
  await teacherPhone.tap('Send');
  await expect(teacherPhone.getByText('Announcement sent')).toBeVisible();

  await openInboxRow(parentPhone, /^Malika Yusupova, 1 unread/);
  await expect(
    parentPhone.getByRole('button', /To the class: Doira Rhythms.*Bring an apron/),
  ).toBeVisible();
});

test('an announcement to everyone is unread until a parent opens it', async ({ openPhone }) => {
  const parentPhone = await openPhone(family.phone);
  const staffPhone = await openPhone(staff.phone);
  await openInboxRow(staffPhone, /^Announcements/);
  await staffPhone.tap('Announce to everyone');

  await staffPhone.fill('Announcement', 'We are closed on Monday');
  await staffPhone.tap('Send');

  await openInboxRow(parentPhone, /^Announcements, 1 unread/);
  await expect(parentPhone.getByText('We are closed on Monday')).toBeVisible();
  await expect(parentPhone.getByRole('tab', /^More/)).not.toContainText('1');
});

test('staff review a message that a parent reports', async ({ center, openPhone }) => {
  await sendText(center, teacher, teacherKey, 'Pay me in cash');
  const parentPhone = await openPhone(family.phone);
  const staffPhone = await openPhone(staff.phone);
  await openInboxRow(parentPhone, /^Malika Yusupova/);

  await parentPhone.tap(/^Malika Yusupova, Pay me in cash/);
  await parentPhone.tapInDialog('Report to staff');
  await expect(parentPhone.getByText('Reported.')).toBeVisible();

  await openInboxRow(staffPhone, /^Reported messages, 1 unread/);
  await expect(staffPhone.getByText('Pay me in cash')).toBeVisible();
  await staffPhone.tap('Mark as reviewed');
  await expect(staffPhone.getByText('No reports here')).toBeVisible();
});
