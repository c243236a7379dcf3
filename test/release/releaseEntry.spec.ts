import { expect, test } from '@playwright/test';
import { collection, doc, getDoc, getDocs, limit, query } from 'firebase/firestore';
import { SYNC_STATUS_ID } from '../../domain/schedule/session';
import { CrmDesk, STAFF_MEMBER } from '../support/crmDesk';
import { ReleaseStack } from './releaseStack';

const START_TIMEOUT_MS = 10 * 60_000;

const stack = new ReleaseStack();

// The tests follow one new project from its first sign-in to its first booking.
test.describe.configure({ mode: 'serial' });
test.beforeAll(async () => {
  test.setTimeout(START_TIMEOUT_MS);
  await stack.start();
});
test.afterAll(() => stack.stop());

test('the first staff member gets the role from the CRM, before any sync', async () => {
  stack.crm.employees.push(STAFF_MEMBER);

  const staff = await stack.signIn(STAFF_MEMBER.phone);

  expect(staff.role).toBe('staff');
  const staffOnlyQuery = query(collection(staff.firestore, 'purchaseRequests'), limit(1));
  expect((await getDocs(staffOnlyQuery)).size).toBe(0);
});

test('a new parent syncs a center that has no content', async () => {
  const parent = await stack.signIn('+998901234567');

  await parent.callFunction('syncCrm', {});

  const status = await getDoc(doc(parent.firestore, 'syncStatus', SYNC_STATUS_ID));
  expect(status.exists()).toBe(true);
});

test('an enrolled parent signs in and books a class', async () => {
  const desk = new CrmDesk(stack.crm, Date.now);
  const family = desk.addFamily();
  const crmChildId = family.children[0].id;
  desk.addMembership(crmChildId);
  const crmClass = desk.addClass();
  const parent = await stack.signIn(family.phones[0]);
  await stack.runScheduledSync();

  const { bookingId } = await parent.callFunction('bookClass', {
    childId: `crm-${crmChildId}`,
    sessionId: crmClass.id,
  });

  const booking = await getDoc(doc(parent.firestore, 'bookings', bookingId));
  expect(booking.data()).toMatchObject({ parentId: parent.uid, status: 'booked' });
  expect(stack.crm.findBooking(crmChildId, crmClass.id).status).toBe('booked');
});
