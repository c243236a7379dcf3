import { flushPendingQueues } from '../../../server/src/services/crmQueue/flushQueue';
import { retryReversals } from '../../../server/src/services/payment/reversals';
import { STAFF_MEMBER } from '../../support/crmDesk';
import { enrollWithInvoice, readMemberships } from '../../support/payments';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();
let family, invoice, lesson, laterLesson, staff;

beforeEach(async () => {
  lesson = center.desk.addClass({ day: '2027-03-02', time: '10:00' });
  laterLesson = center.desk.addClass({ day: '2027-03-16' });
  ({ family, invoice } = await enrollWithInvoice(center));
  staff = await center.signIn(STAFF_MEMBER.phone);
});

const readInvoice = () => center.readDocument('invoices', invoice.id);
const getCrmStatus = ({ id }) => center.crm.findBooking(family.child.crmId, id)?.status;
const setCrmStatus = ({ id }, status) =>
  center.crm.setBookingStatus(family.child.crmId, id, status);

async function runWithCrmDown(action) {
  center.crmTransport.fault = 'down';
  await action();
  center.crmTransport.fault = 'none';
}

describe("a refund from Payme's cabinet", () => {
  let transactionId;
  const refundPayment = () => center.payme.refundPayment(transactionId);

  async function expectRefundRefused() {
    await expect(refundPayment()).rejects.toMatchObject({ code: -31007 });
    expect(await readMemberships(center, family)).toHaveLength(1);
  }

  beforeEach(async () => {
    transactionId = await center.payme.payInvoice(invoice);
  });

  test('withdraws the membership at once', async () => {
    await refundPayment();

    expect(await readMemberships(center, family)).toEqual([]);
    expect(await center.readCollection('notices')).toContainEqual(
      expect.objectContaining({ kind: 'payment_refunded' }),
    );
  });

  test('leaves no membership on either side once syncs have run', async () => {
    await refundPayment();

    await center.sync();
    await center.sync();

    expect(center.crm.memberships).toEqual([]);
    expect(await center.readCollection('memberships')).toEqual([]);
    expect((await readInvoice()).pendingCrmWriteCount).toBe(0);
  });

  test('is not undone by a pull in flight', async () => {
    center.crmTransport.beforeResponse = async name => {
      if (name !== 'listMemberships') return;
      await refundPayment();
      await flushPendingQueues(center.context);
    };

    await center.sync();

    expect(await readMemberships(center, family)).toEqual([]);
  });

  test('cancels only the bookings that no other membership covers', async () => {
    center.desk.addMembership(family.child.crmId, { remaining: 1 });
    await center.sync();
    await center.bookClass(family, lesson);
    await center.bookClass(family, laterLesson);

    await refundPayment();
    await center.sync();

    expect([lesson, laterLesson].map(getCrmStatus)).toEqual(['booked', 'cancelled']);
  });

  test('keeps a booking made at the desk', async () => {
    setCrmStatus(laterLesson, 'booked');
    await center.sync();

    await refundPayment();
    await center.sync();

    expect(getCrmStatus(laterLesson)).toBe('booked');
  });

  test('cancels a booking that the CRM had not confirmed', async () => {
    await runWithCrmDown(() => center.bookClass(family, laterLesson));

    await refundPayment();
    await center.sync();

    expect(getCrmStatus(laterLesson)).toBe('cancelled');
    expect(await center.readCollection('bookings')).toMatchObject([
      { status: 'cancelled', pendingAction: null },
    ]);
  });

  test('keeps a booking that it is about to cancel from being confirmed', async () => {
    await runWithCrmDown(() => center.bookClass(family, laterLesson));
    await refundPayment();

    expect(await getOutcome(center.bookClass(family, laterLesson))).toBe('confirmation_pending');
  });

  test('reaches the CRM although the CRM refuses the pending booking', async () => {
    await runWithCrmDown(() => center.bookClass(family, laterLesson));
    laterLesson.booked = laterLesson.capacity;

    await refundPayment();
    await center.sync();

    expect(center.crm.memberships).toEqual([]);
    expect(await center.readCollection('bookings')).toEqual([]);
  });

  test('reaches the CRM although the desk rebooks a refused class between two attempts', async () => {
    await runWithCrmDown(async () => {
      await center.bookClass(family, lesson);
      await center.bookClass(family, laterLesson);
    });
    laterLesson.capacity = 0;
    await refundPayment();
    center.crmTransport.beforeResponse = name => {
      if (name === 'voidSale') center.crmTransport.fault = 'dropWriteResponse';
    };
    await center.sync();
    setCrmStatus(laterLesson, 'booked');
    await center.sync();
    Object.assign(center.crmTransport, { fault: 'none', beforeResponse: undefined });

    await center.sync();

    expect((await readInvoice()).pendingCrmWriteCount).toBe(0);
  });

  test('is refused and flagged once a class is used', async () => {
    await center.bookClass(family, lesson);
    setCrmStatus(lesson, 'attended');
    await center.sync();

    await expectRefundRefused();
    expect((await readInvoice()).flags).toMatchObject([{ reason: 'refund_refused' }]);
  });

  test('is refused once a booked class has started, before the CRM reports it', async () => {
    await center.bookClass(family, lesson);
    center.setTime('2027-03-02', '10:05');

    await expectRefundRefused();
  });

  test('is refused if a pull reported the visit before its charge', async () => {
    await center.bookClass(family, lesson);
    center.crmTransport.beforeResponse = name => {
      if (name === 'listMemberships') setCrmStatus(lesson, 'attended');
    };
    await center.sync();

    await expectRefundRefused();
  });

  test('is refused after a late cancellation that the CRM has not confirmed', async () => {
    const { bookingId } = await center.bookClass(family, lesson);
    center.setTime('2027-03-02', '08:00');
    await runWithCrmDown(() => center.call('cancelBooking', { bookingId }, family));

    await expectRefundRefused();
  });

  test('is refused after a check-in that the CRM has not confirmed', async () => {
    await center.bookClass(family, lesson);
    center.setTime('2027-03-02', '09:50');
    const mark = { sessionId: lesson.id, attendeeId: family.child.crmId, status: 'attended' };
    await runWithCrmDown(() => center.call('markAttendance', mark, staff));

    await expectRefundRefused();
  });

  test('is accepted after staff delete the used membership in the CRM', async () => {
    await center.bookClass(family, lesson);
    setCrmStatus(lesson, 'attended');
    await center.sync();
    await expectRefundRefused();
    center.crm.memberships = [];
    await center.sync();
    await center.sync();

    await refundPayment();

    expect(await readInvoice()).toMatchObject({ refundedAt: center.now, isFlagged: false });
  });

  test('cannot be started from the app', async () => {
    expect(await getOutcome(center.call('refundInvoice', { invoiceId: invoice.id }, staff))).toBe(
      'not_refundable',
    );
  });
});

describe('a Click refund by staff', () => {
  let transaction;
  const refundInvoice = (caller = staff) =>
    getOutcome(center.call('refundInvoice', { invoiceId: invoice.id }, caller));

  async function expectRefundedOnce() {
    await center.sync();
    expect(center.clickApi.reversedPaydocIds).toEqual([transaction.click_paydoc_id]);
    expect(await readMemberships(center, family)).toEqual([]);
    expect(center.crm.memberships).toEqual([]);
    expect(await readInvoice()).toMatchObject({
      refundedAt: center.now,
      isFlagged: false,
      pendingCrmWriteCount: 0,
    });
  }

  beforeEach(async () => {
    transaction = await center.click.payInvoice(invoice);
  });

  test('returns the money and withdraws the membership', async () => {
    expect(await refundInvoice()).toBe('accepted');

    await expectRefundedOnce();
  });

  test('happens once if two staff members ask at once', async () => {
    await Promise.all([refundInvoice(), refundInvoice()]);

    await expectRefundedOnce();
  });

  test('is refused for a visit that the desk marked after the last sync', async () => {
    await center.sync();
    setCrmStatus(lesson, 'attended');

    expect(await refundInvoice()).toBe('class_used');
    expect(center.clickApi.reversedPaydocIds).toEqual([]);
  });

  test('keeps the membership if Click refuses', async () => {
    center.clickApi.fault = 'refuse';

    expect(await refundInvoice()).toBe('reversal_refused');
    expect(await readMemberships(center, family)).toHaveLength(1);
  });

  test('is completed by a retry if Click does not answer', async () => {
    center.clickApi.fault = 'down';
    expect(await refundInvoice()).toBe('reversal_unconfirmed');
    center.clickApi.fault = 'none';

    await retryReversals(center.context);

    await expectRefundedOnce();
  });

  test('is left to staff if a class is used while Click is down', async () => {
    center.clickApi.fault = 'down';
    await refundInvoice();
    setCrmStatus(lesson, 'attended');
    await center.sync();
    center.clickApi.fault = 'none';

    await retryReversals(center.context);

    expect(center.clickApi.reversedPaydocIds).toEqual([]);
    expect((await readInvoice()).isFlagged).toBe(true);
  });

  test('is left to staff if the child changes family while Click is down', async () => {
    center.clickApi.fault = 'down';
    await refundInvoice();
    center.desk.addFamily().children.push(family.crmFamily.children.pop());
    await center.sync();
    center.clickApi.fault = 'none';

    await retryReversals(center.context);

    expect(center.clickApi.reversedPaydocIds).toEqual([]);
  });

  test('is forbidden to a parent', async () => {
    expect(await refundInvoice(family)).toBe('forbidden');
  });
});
