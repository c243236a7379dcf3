import { range } from 'es-toolkit';
import { MINUTE_MS } from '../../../domain/time';
import { addOtherTeacher, addSecondAdult, sendText, setUpMessaging } from '../../support/messaging';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();
let family, teacher, staff, teacherKey, messageId;

beforeEach(async () => {
  ({ family, teacher, staff, teacherKey } = await setUpMessaging(center));
  ({ messageId } = await sendText(center, teacher, teacherKey, 'Pay me in cash'));
});

const reportMessage = caller => center.call('reportMessage', { messageId }, caller);
const resolveReport = caller =>
  center.call('resolveMessageReport', { reportId: messageId }, caller);
const readReports = () => center.readCollection('messageReports');

test('a report gives staff the text, its author and the reporter', async () => {
  await reportMessage(family);

  expect(await readReports()).toMatchObject([
    {
      text: 'Pay me in cash',
      authorName: 'Malika Yusupova',
      reporterName: 'Dilnoza Karimova',
      status: 'open',
    },
  ]);
});

test('reporting twice gives one report', async () => {
  await Promise.all([reportMessage(family), reportMessage(family)]);

  expect(await readReports()).toHaveLength(1);
});

test.each([
  ['its author', () => teacher],
  ['another family', () => center.enrollFamily()],
  ['another teacher', () => addOtherTeacher(center)],
  ['a carer', () => addSecondAdult(center, family, { isCarer: true })],
])('a message cannot be reported by %s', async (_, getCaller) => {
  expect(await getOutcome(reportMessage(await getCaller()))).toBe('message_not_found');
});

test('the 21st report in a day is refused', async () => {
  async function reportNewMessage() {
    center.advanceTime(MINUTE_MS);
    return center.call('reportMessage', await sendText(center, teacher, teacherKey), family);
  }
  for (const _ of range(20)) await reportNewMessage();

  expect(await getOutcome(reportNewMessage())).toBe('too_many_requests');
});

test('staff resolve a report', async () => {
  await reportMessage(family);

  await resolveReport(staff);

  expect(await readReports()).toMatchObject([{ status: 'resolved' }]);
});

test('a teacher cannot resolve a report', async () => {
  await reportMessage(family);

  expect(await getOutcome(resolveReport(teacher))).toBe('forbidden');
});

test('reporting again reopens a resolved report', async () => {
  await reportMessage(family);
  await resolveReport(staff);

  await reportMessage(family);

  expect(await readReports()).toMatchObject([{ status: 'open' }]);
});
