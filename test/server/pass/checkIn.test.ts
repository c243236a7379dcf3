import { HOUR_MS } from '../../../domain/time';
import { flushPendingQueues } from '../../../server/src/services/crmQueue/flushQueue';
import { STAFF_MEMBER } from '../../support/crmDesk';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

let family;
let staff;
let token;

const checkPass = (scannedText = token) => center.call('checkPass', { token: scannedText }, staff);
const checkIn = bookingId => center.call('checkIn', { bookingId }, staff);
const bookOn = async day =>
  (await center.bookClass(family, await center.publishClass({ day }))).bookingId;

beforeEach(async () => {
  family = await center.enrollFamily();
  staff = await center.signIn(STAFF_MEMBER.phone);
  ({ token } = await center.call('issuePass', { childId: family.child.id }, family));
});

test("a valid pass shows the child, today's booking and the classes left", async () => {
  const bookingId = await bookOn('2027-03-01');

  expect(await checkPass(`${token}\r\n`)).toMatchObject({
    verdict: 'ready',
    child: { name: 'Madina' },
    memberships: [{ remaining: 8 }],
    visits: [{ bookingId, isCovered: true }],
  });
});

test('checking in twice at once counts one visit', async () => {
  const bookingId = await bookOn('2027-03-01');

  await Promise.all([checkIn(bookingId), checkIn(bookingId)]);

  expect(await checkPass()).toMatchObject({
    verdict: 'already_checked_in',
    memberships: [{ remaining: 7 }],
  });
});

test('a booking for tomorrow is not one for today', async () => {
  const bookingId = await bookOn('2027-03-02');

  expect((await checkPass()).verdict).toBe('nothing_booked');
  expect(await getOutcome(checkIn(bookingId))).toBe('class_not_today');
});

test('a booking that the desk has just made in the CRM is found without a sync', async () => {
  center.crm.bookClass(family.child.crmId, (await center.publishClass({ day: '2027-03-01' })).id);

  expect((await checkPass()).verdict).toBe('ready');
});

describe('a booking that the CRM has not confirmed', () => {
  let bookingId;

  beforeEach(async () => {
    const lesson = await center.publishClass({ day: '2027-03-01' });
    center.crmTransport.fault = 'dropWriteResponse';
    ({ bookingId } = await center.bookClass(family, lesson));
  });

  test('cannot be checked in', async () => {
    expect(await getOutcome(checkIn(bookingId))).toBe('confirmation_pending');
  });

  test('is confirmed by scanning the pass once the CRM answers', async () => {
    center.crmTransport.fault = 'none';

    await checkPass();

    expect(await checkIn(bookingId)).toEqual({ isConfirmed: true });
  });
});

test('a booking with an unconfirmed cancellation cannot be checked in', async () => {
  const bookingId = await bookOn('2027-03-01');
  center.crmTransport.fault = 'dropWriteResponse';
  await center.call('cancelBooking', { bookingId }, family);

  expect(await getOutcome(checkIn(bookingId))).toBe('confirmation_pending');
});

test('the late confirmation of a check-in does not return classes used since', async () => {
  const bookingId = await bookOn('2027-03-01');
  center.crmTransport.fault = 'dropWriteResponse';
  await checkIn(bookingId);
  family.child.crmMembership.remaining = 0;
  await center.sync();
  center.crmTransport.fault = 'none';

  await flushPendingQueues(center.context);

  expect(await center.readCollection('memberships')).toMatchObject([{ remaining: 0 }]);
});

test('a pass expires after 24 hours', async () => {
  center.advanceTime(24 * HOUR_MS);

  expect(await checkPass()).toEqual({ verdict: 'expired' });
});

test.each(['https://example.com', '1234567890', ''])('"%s" is forged', async text => {
  expect(await checkPass(text)).toEqual({ verdict: 'forged' });
});
