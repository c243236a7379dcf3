import { runSync } from '../../../server/src/services/sync/runSync';
import { STAFF_MEMBER } from '../../support/crmDesk';
import { enrollWithInvoice } from '../../support/payments';
import { getOutcome, setUpCenter } from '../../support/serverTests';
import { FunctionInstance } from '../simulation/functionInstance';

const center = setUpCenter();

test('the last class of a package cannot be booked again at any step of the sync that reports its use', async () => {
  const family = await center.enrollFamily({ membership: { remaining: 1 } });
  const nextLesson = center.desk.addClass();
  const lesson = await center.publishClass({ day: '2027-03-01' });
  await center.bookClass(family, lesson);
  center.crm.setBookingStatus(family.child.crmId, lesson.id, 'attended');
  const outcomes = new Set();
  const { context } = new FunctionInstance(center.context, async () =>
    outcomes.add(await getOutcome(center.bookClass(family, nextLesson))),
  );

  await runSync(context, 'full');

  expect([...outcomes]).toEqual(['no_classes_left']);
});

describe('the last class of a package that the desk has charged since the last sync', () => {
  let family;
  let bookingId;
  let nextLesson;

  beforeEach(async () => {
    family = await center.enrollFamily({ membership: { remaining: 1 } });
    nextLesson = center.desk.addClass();
    const lesson = await center.publishClass({ day: '2027-03-01' });
    ({ bookingId } = await center.bookClass(family, lesson));
    center.crm.setBookingStatus(family.child.crmId, lesson.id, 'attended');
  });

  test('cannot be booked again after a check-in', async () => {
    await center.call('checkIn', { bookingId }, await center.signIn(STAFF_MEMBER.phone));

    expect(await getOutcome(center.bookClass(family, nextLesson))).toBe('no_classes_left');
  });

  test('cannot be booked again after a cancellation', async () => {
    await center.call('cancelBooking', { bookingId }, family);

    expect(await getOutcome(center.bookClass(family, nextLesson))).toBe('no_classes_left');
  });
});

test('a sale whose confirmation is lost still follows the classes that the CRM charges', async () => {
  const { invoice } = await enrollWithInvoice(center);
  await center.payme.payInvoice(invoice);
  center.crmTransport.fault = 'dropWriteResponse';
  await center.sync();
  center.crm.memberships[0].remaining = 7;

  await center.sync();

  expect(await center.readCollection('memberships')).toMatchObject([{ remaining: 7 }]);
});
