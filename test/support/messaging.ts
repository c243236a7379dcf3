import { randomUUID } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import { getThreadId } from '../../domain/message/message';
import { STAFF_MEMBER, TEACHER } from './crmDesk';

/** Enrolls a family and books it into a class. Returns the people involved and the keys of the family's two threads. */
export async function setUpMessaging(center) {
  const family = await center.enrollFamily({ children: [{ name: 'Madina' }, { name: 'Amir' }] });
  const lesson = await center.publishClass();
  const { bookingId } = await center.bookClass(family, lesson);
  const teacher = await center.signIn(TEACHER.phone);
  return {
    family,
    lesson,
    bookingId,
    teacher,
    staff: await center.signIn(STAFF_MEMBER.phone),
    deskKey: { parentId: family.uid, teacherId: null },
    teacherKey: { parentId: family.uid, teacherId: teacher.uid },
  };
}

export async function addSecondAdult(center, family, { isCarer }) {
  const adult = await center.signIn('+998907770001');
  await center.context.db
    .collection('users')
    .doc(adult.uid)
    .update({ name: 'Rustam Karimov', familyId: family.uid, isCarer });
  return adult;
}

export function addOtherTeacher(center) {
  const phone = '+998902220002';
  center.crm.employees.push({ ...TEACHER, id: 'teacher-2', name: 'Olga Kim', phone });
  return center.signIn(phone);
}

export function dismissEmployee(center, { phone }) {
  center.crm.employees.find(employee => employee.phone === phone).isActive = false;
  return center.sync();
}

export function sendText(center, caller, threadKey, text = 'Hello') {
  return center.call('sendMessage', { ...threadKey, text, requestId: randomUUID() }, caller);
}

export function announceText(center, caller, fields = {}) {
  return center.call(
    'sendAnnouncement',
    { text: 'Bring an apron', requestId: randomUUID(), ...fields },
    caller,
  );
}

export function readThread(center, threadKey) {
  return center.readDocument('threads', getThreadId(threadKey));
}

/** Oldest first. */
export async function readMessageTexts(center) {
  const messages = await center.readCollection('messages');
  return sortBy(messages, ['createdAt']).map(message => message.text);
}
