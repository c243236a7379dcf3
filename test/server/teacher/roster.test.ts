import { listRosterEntries } from '../../../domain/teacher/roster';
import { TEACHER } from '../../support/crmDesk';
import { getOutcome, saveChild, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

let family;
let lesson;
let bookingId;
let teacher;

const readEntries = async () => listRosterEntries(await center.readDocument('rosters', lesson.id));
const markAttendance = (status, attendeeId = family.child.crmId, caller = teacher) =>
  center.call('markAttendance', { sessionId: lesson.id, attendeeId, status }, caller);

async function bookChildWithoutApp() {
  const [child] = center.desk.addFamily({ children: [{ name: 'Aziz' }] }).children;
  center.crm.bookClass(child.id, lesson.id);
  center.crm.findBooking(child.id, lesson.id).isFirstVisit = true;
  await center.sync();
  return child;
}

// The class is today at 15:00.
beforeEach(async () => {
  family = await center.enrollFamily();
  lesson = await center.publishClass({ day: '2027-03-01', time: '15:00' });
  ({ bookingId } = await center.bookClass(family, lesson));
  teacher = await center.signIn(TEACHER.phone);
});

describe('the roster', () => {
  test('shows an app booking at once', async () => {
    expect(await readEntries()).toMatchObject([
      { name: 'Madina', ageInMonths: 37, status: 'booked' },
    ]);
  });

  test('drops a cancelled booking at once', async () => {
    await center.call('cancelBooking', { bookingId }, family);

    expect(await readEntries()).toEqual([]);
  });

  test('names children whose families do not use the app', async () => {
    await bookChildWithoutApp();

    expect(await readEntries()).toMatchObject([
      { name: 'Aziz', isFirstVisit: true },
      { name: 'Madina' },
    ]);
  });

  test('keeps "running late" through a sync', async () => {
    await center.call('reportRunningLate', { bookingId }, family);
    await center.sync();

    expect(await readEntries()).toMatchObject([{ isRunningLate: true }]);
  });
});

test('"running late" is refused on another day', async () => {
  center.setTime('2027-02-28', '15:00');

  expect(await getOutcome(center.call('reportRunningLate', { bookingId }, family))).toBe(
    'class_not_today',
  );
});

describe('notes', () => {
  const saveNotes = areNotesShared =>
    saveChild(center, family.child.id, { notes: 'Allergic to nuts', areNotesShared });
  const readNotes = async () => (await readEntries())[0].notes;

  test('are hidden by default', async () => {
    await saveChild(center, family.child.id, { notes: 'Allergic to nuts' });
    await center.sync('audit');

    expect(await readNotes()).toBeUndefined();
  });

  test('appear while the parent shares them', async () => {
    await saveNotes(true);
    await center.sync();

    expect(await readNotes()).toBe('Allergic to nuts');
  });

  test('go without waiting for a sync when the parent stops', async () => {
    await saveNotes(true);
    await center.sync();

    await saveNotes(false);

    expect(await readNotes()).toBeUndefined();
  });

  test('go when the day of the class has ended', async () => {
    await saveNotes(true);
    center.setTime('2027-03-02', '00:10');

    await center.sync();

    expect(await readNotes()).toBeUndefined();
  });
});

describe('markAttendance', () => {
  test("goes to the CRM and brings back the CRM's remaining", async () => {
    await markAttendance('attended');

    expect(center.crm.findBooking(family.child.crmId, lesson.id).status).toBe('attended');
    expect(await center.readCollection('memberships')).toMatchObject([{ remaining: 7 }]);
  });

  test('can be undone', async () => {
    await markAttendance('attended');

    await markAttendance('booked');

    expect(await center.readCollection('memberships')).toMatchObject([{ remaining: 8 }]);
  });

  test('works for a child whose family does not use the app', async () => {
    const child = await bookChildWithoutApp();

    await markAttendance('missed', child.id);

    expect((await readEntries())[0]).toMatchObject({
      name: 'Aziz',
      status: 'missed',
      isPending: false,
    });
  });

  test('does not count the visit until the CRM confirms it', async () => {
    center.crmTransport.fault = 'down';

    await markAttendance('attended');

    expect(await readEntries()).toMatchObject([{ isPending: true }]);
    expect((await center.readDocument('bookings', bookingId)).status).toBe('booked');
  });

  test('counts a visit once when its response is lost', async () => {
    center.crmTransport.fault = 'dropWriteResponse';
    await markAttendance('attended');
    center.crmTransport.fault = 'none';

    await center.sync();

    expect(await readEntries()).toMatchObject([{ status: 'attended', isPending: false }]);
    expect(family.child.crmMembership.remaining).toBe(7);
  });

  test("is refused in another teacher's class", async () => {
    center.crm.employees.push({ ...TEACHER, id: 'teacher-2', phone: '+998902220002' });

    expect(
      await getOutcome(
        markAttendance('attended', family.child.crmId, await center.signIn('+998902220002')),
      ),
    ).toBe('forbidden');
  });

  test("is refused to a dismissed teacher's old token", async () => {
    center.crm.employees[0].isActive = false;
    await center.sync();

    expect(await getOutcome(markAttendance('attended'))).toBe('forbidden');
  });

  test('is refused before the day of the class', async () => {
    center.setTime('2027-02-28', '23:59');

    expect(await getOutcome(markAttendance('attended'))).toBe('register_closed');
  });
});

test("a mark just after a family's first sign-in leaves the membership with that family", async () => {
  const child = await bookChildWithoutApp();
  const { id } = center.desk.addMembership(child.id);
  const { uid } = await center.signIn(center.crm.families.at(-1).phones[0]);

  await markAttendance('attended', child.id);

  expect(await center.readDocument('memberships', `crm-${id}`)).toMatchObject({
    parentId: uid,
    remaining: 7,
  });
});

test('nobody can be charged for a cancelled class', async () => {
  lesson.isCancelled = true;
  await center.sync();

  expect(await getOutcome(markAttendance('missed'))).toBe('class_cancelled');
});
