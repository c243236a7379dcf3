import { range } from 'es-toolkit';
import { deleteUserMessages } from '../../../server/src/services/message/deleteUserMessages';
import {
  addSecondAdult,
  announceText,
  readMessageTexts,
  sendText,
  setUpMessaging,
} from '../../support/messaging';
import { setUpCenter } from '../../support/serverTests';

const COLLECTION_NAMES = ['threads', 'messages', 'messageReports', 'announcements'];

const center = setUpCenter();
let family, coParent, teacher, staff, teacherKey;

async function readAllDocuments() {
  const collections = await Promise.all(COLLECTION_NAMES.map(name => center.readCollection(name)));
  return collections.flat();
}

beforeEach(async () => {
  ({ family, teacher, staff, teacherKey } = await setUpMessaging(center));
  coParent = await addSecondAdult(center, family, { isCarer: false });
  const question = await sendText(center, coParent, teacherKey, 'Question');
  const answer = await sendText(center, teacher, teacherKey, 'Answer');
  await center.call('reportMessage', question, teacher);
  await center.call('reportMessage', answer, coParent);
});

test("deleting the owner removes the family's threads, messages and reports", async () => {
  await deleteUserMessages(center.context, family.uid);

  expect(await readAllDocuments()).toEqual([]);
});

test("deleting the owner keeps another family's messages", async () => {
  const otherFamily = await center.enrollFamily();
  await sendText(center, otherFamily, { parentId: otherFamily.uid, teacherId: null }, 'Unrelated');

  await deleteUserMessages(center.context, family.uid);

  expect(await readMessageTexts(center)).toEqual(['Unrelated']);
});

test('deleting a co-parent erases their id, name and text', async () => {
  await deleteUserMessages(center.context, coParent.uid);

  expect(JSON.stringify(await readAllDocuments())).not.toMatch(
    new RegExp(`Rustam|Question|${coParent.uid}`),
  );
  expect(await readMessageTexts(center)).toEqual(['', 'Answer']);
});

test('deleting a teacher erases their name and text', async () => {
  await deleteUserMessages(center.context, teacher.uid);

  expect(JSON.stringify(await readAllDocuments())).not.toMatch(/Malika|Answer/);
  expect(await readMessageTexts(center)).toEqual(['Question', '']);
});

test('deleting a staff member removes their announcements', async () => {
  await announceText(center, staff);

  await deleteUserMessages(center.context, staff.uid);

  expect(await center.readCollection('announcements')).toEqual([]);
});

test('a second run changes nothing', async () => {
  await deleteUserMessages(center.context, teacher.uid);
  const expectedDocuments = await readAllDocuments();

  await deleteUserMessages(center.context, teacher.uid);

  expect(await readAllDocuments()).toEqual(expectedDocuments);
});

test('a history longer than one batch is removed', async () => {
  const { db } = center.context;
  const batch = db.batch();
  for (const index of range(500)) {
    batch.set(db.collection('messages').doc(`message-${index}`), teacherKey);
  }
  await batch.commit();

  await deleteUserMessages(center.context, family.uid);

  expect(await center.readCollection('messages')).toEqual([]);
});
