import { cloneDeep } from 'es-toolkit';
import { getBookingId } from '../../domain/booking/booking';
import { toInstant } from '../../domain/time';
import { flushPendingQueues } from '../../server/src/services/crmQueue/flushQueue';
import { STAFF_MEMBER, TEACHER } from './crmDesk';
import { uploadFile } from './materials';
import { addOtherTeacher, dismissEmployee, sendText } from './messaging';
import { createInvoice } from './payments';
import { TestCenter } from './testCenter';

const NEW_PHONE = '+998905550001';
const INVITED_PHONE = '+998905550002';
const DELETED_PHONE = '+998905550003';
const DEMOTED_EMPLOYEE = {
  ...STAFF_MEMBER,
  id: 'staff-2',
  name: 'Jasur Aliyev',
  phone: '+998903330002',
};

/** Returns a caller for `center.call` by actor name. Each former right is lost the way it is in real use. */
async function createCallers(center) {
  center.crm.employees.push({ ...DEMOTED_EMPLOYEE });
  const owner = await center.enrollFamily({ children: [{ name: 'Madina' }, { name: 'Amir' }] });
  const callers = {
    signedOut: undefined,
    noRole: { uid: owner.uid },
    owner,
    coparent: await center.addAdult(owner, 'coparent'),
    carer: await center.addAdult(owner, 'carer'),
    revokedAdult: await center.addAdult(owner, 'coparent'),
    invitee: await center.signIn(INVITED_PHONE),
    otherParent: await center.enrollFamily({ name: 'Olga Petrova', children: [{ name: 'Sofia' }] }),
    deletedAccount: await center.signIn(DELETED_PHONE),
    teacher: await center.signIn(TEACHER.phone),
    otherTeacher: await addOtherTeacher(center),
    staff: await center.signIn(STAFF_MEMBER.phone),
    demotedStaff: await center.signIn(DEMOTED_EMPLOYEE.phone),
  };
  await center.call('removeAdult', { adultId: callers.revokedAdult.adultId }, owner);
  await center.call('deleteAccount', { isConfirmed: true }, callers.deletedAccount);
  await dismissEmployee(center, DEMOTED_EMPLOYEE);
  return callers;
}

async function createBookings(center, owner) {
  const childId = owner.child.id;
  const todayClass = center.desk.addClass({ day: '2027-03-01', time: '15:00' });
  const openClass = center.desk.addClass({ day: '2027-03-03' });
  const laterClass = center.desk.addClass({ day: '2027-03-04' });
  const fullClass = center.desk.addClass({ day: '2027-03-05', booked: 8 });
  const [firstWeek, secondWeek] = center.desk.addWeeklyClasses(3);
  await center.sync();

  const { bookingId } = await center.bookClass(owner, todayClass);
  const { seriesId } = await center.call(
    'bookSeries',
    { childId, sessionId: firstWeek.id, until: '2027-03-09' },
    owner,
  );
  await center.call('joinWaitlist', { childId, sessionId: fullClass.id }, owner);
  return {
    childId,
    todayClass,
    openClass,
    laterClass,
    fullClass,
    bookingId,
    seriesId,
    weeklyBookingIds: [firstWeek, secondWeek].map(({ id }) => getBookingId(childId, id)),
  };
}

async function createPurchases(center, owner) {
  const paidInvoice = await createInvoice(center, owner, { packageId: 'package-24' });
  await center.click.payInvoice(paidInvoice);
  await flushPendingQueues(center.context);
  const { requestId } = await center.call(
    'requestPurchase',
    { childId: owner.child.id, packageId: 'package-8' },
    owner,
  );
  return { paidInvoice, pendingInvoice: await createInvoice(center, owner), requestId };
}

/** Gives the owner's family and the teacher one record of each kind that a function takes the id of. */
async function createRecords(center, { owner, teacher }) {
  const bookings = await createBookings(center, owner);
  const purchases = await createPurchases(center, owner);
  const material = await uploadFile(center, teacher, { sessionId: bookings.todayClass.id });
  const threadKey = { parentId: owner.uid, teacherId: teacher.uid };
  await sendText(center, owner, threadKey);
  const { messageId } = await sendText(center, teacher, threadKey);
  await center.call('reportMessage', { messageId }, owner);
  const { adultId } = await center.call(
    'inviteAdult',
    { phone: INVITED_PHONE, access: 'carer' },
    owner,
  );
  const pass = await center.call('issuePass', { childId: owner.child.id }, owner);
  await center.call('requestCode', { phone: NEW_PHONE });
  return {
    ...bookings,
    ...purchases,
    attendeeId: owner.child.crmId,
    siblingId: owner.children[1].id,
    materialId: material.id,
    threadKey,
    messageId,
    adultId,
    passToken: pass.token,
    pendingSignIn: { phone: NEW_PHONE, code: center.readLastCode(NEW_PHONE) },
  };
}

/** A center on Monday 2027-03-01 09:00 in which every function has a valid call. */
export class ContractScenario {
  async start() {
    this.center = await new TestCenter().start({ now: toInstant('2027-03-01', '09:00') });
    this.callers = await createCallers(this.center);
    this.records = await createRecords(this.center, this.callers);
  }

  stop() {
    return this.center.stop();
  }

  callAs(actor, name, input) {
    return this.center.call(name, input, this.callers[actor]);
  }

  /** Returns everything that a request can change. */
  async readState() {
    const { crm, sms, clickApi, context } = this.center;
    const [database, { users }] = await Promise.all([
      this.center.readDatabase(),
      context.auth.listUsers(),
    ]);
    return {
      database,
      accounts: users.map(user => user.toJSON()),
      ...cloneDeep({ crm, sms, clickApi }),
    };
  }
}

/** Gives the tests of the file one scenario to share. */
export function setUpScenario() {
  const scenario = new ContractScenario();
  beforeAll(() => scenario.start());
  afterAll(() => scenario.stop());
  return scenario;
}

/** Like `setUpScenario`, and fails each test that changes Firestore, Auth, the CRM, the sent SMS or Click. */
export function setUpReadOnlyScenario() {
  const scenario = setUpScenario();
  let state;
  beforeAll(async () => {
    state = await scenario.readState();
  });
  afterEach(async () => {
    const previousState = state;
    state = await scenario.readState();
    expect(state).toEqual(previousState);
  });
  return scenario;
}
