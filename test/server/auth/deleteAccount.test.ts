import { TEACHER } from '../../support/crmDesk';
import { getOutcome, saveChild, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

let family;
let lesson;

const deleteAccount = (caller = family) =>
  center.call('deleteAccount', { isConfirmed: true }, caller);

beforeEach(async () => {
  family = await center.enrollFamily();
  lesson = await center.publishClass();
  await center.bookClass(family, lesson);
});

test('cancels future bookings in the CRM', async () => {
  await deleteAccount();

  expect(lesson.booked).toBe(0);
});

test('leaves no name, number or note in any collection, also after a sync', async () => {
  await saveChild(center, family.child.id, { notes: 'Allergic to nuts', areNotesShared: true });
  await center.addAdult(family, 'carer');
  await center.sync();

  await deleteAccount();
  await center.sync('audit');

  expect(JSON.stringify(await center.readDatabase())).not.toMatch(
    new RegExp(`Madina|Dilnoza|Allergic|${family.phone.slice(1)}`),
  );
});

test('removes the sign-in account', async () => {
  await deleteAccount();

  await expect(center.context.auth.getUser(family.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('is refused while the CRM cannot confirm the cancellations', async () => {
  center.crmTransport.fault = 'down';

  expect(await getOutcome(deleteAccount())).toBe('crm_unavailable');
  expect((await center.readDocument('children', family.child.id)).isArchived).toBeUndefined();
});

test('signing in again brings back the unused classes from the CRM', async () => {
  await deleteAccount();

  const { uid } = await center.signIn(family.phone);
  await center.sync();

  expect(await center.readCollection('memberships')).toMatchObject([
    { parentId: uid, remaining: 8 },
  ]);
});

test("by a co-parent leaves the family's bookings", async () => {
  await deleteAccount(await center.addAdult(family, 'coparent'));

  expect(await center.readCollection('bookings')).toMatchObject([{ status: 'booked' }]);
  expect(await center.readCollection('familyAdults')).toEqual([]);
});

test('by a teacher keeps the uid that their classes refer to', async () => {
  const teacher = await center.signIn(TEACHER.phone);

  await deleteAccount(teacher);
  await center.sync();

  expect((await center.readDocument('sessions', lesson.id)).teacherId).toBe(teacher.uid);
});
