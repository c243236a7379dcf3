import { STAFF_MEMBER, TEACHER } from '../../support/crmDesk';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

async function readRoles(uid) {
  const { customClaims } = await center.context.auth.getUser(uid);
  return { claim: customClaims.role, document: (await center.readDocument('users', uid)).role };
}

test.each([
  ['parent', '+998901234567'],
  ['teacher', TEACHER.phone],
  ['staff', STAFF_MEMBER.phone],
])('sign-in sets the %s role', async (role, phone) => {
  const { uid } = await center.signIn(phone);

  expect(await readRoles(uid)).toEqual({ claim: role, document: role });
});

test('a known user keeps their role while the CRM is down', async () => {
  await center.signIn(TEACHER.phone);
  center.crmTransport.fault = 'down';

  expect((await center.signIn(TEACHER.phone)).role).toBe('teacher');
});

test.each([
  ['dismissed', crm => (crm.employees[0].isActive = false)],
  ['removed from the list', crm => crm.employees.shift()],
  ['given another number', crm => (crm.employees[0].phone = '+998905550000')],
])('a teacher who is %s loses the role at the next sync', async (_, changeCrm) => {
  const { uid } = await center.signIn(TEACHER.phone);
  changeCrm(center.crm);

  await center.sync();

  expect(await readRoles(uid)).toEqual({ claim: 'parent', document: 'parent' });
});

test('a dismissed teacher whose account was deleted in the console loses the role', async () => {
  const { uid } = await center.signIn(TEACHER.phone);
  await center.context.auth.deleteUser(uid);
  center.crm.employees[0].isActive = false;

  await center.sync();

  expect(await readRoles(uid)).toEqual({ claim: 'parent', document: 'parent' });
});

test('a parent who is hired gets the role at the next sync', async () => {
  const { uid, phone } = await center.enrollFamily();
  center.crm.employees.push({ ...STAFF_MEMBER, id: 'staff-2', phone });

  await center.sync();

  expect(await readRoles(uid)).toEqual({ claim: 'staff', document: 'staff' });
});

test("a class's teacherId is the uid that the teacher later signs in with", async () => {
  const lesson = await center.publishClass();

  const teacher = await center.signIn(TEACHER.phone);

  expect((await center.readDocument('sessions', lesson.id)).teacherId).toBe(teacher.uid);
});

test('a token without a role counts as signed out', async () => {
  expect(await getOutcome(center.call('syncCrm', {}, { uid: 'anonymous' }))).toBe('signed_out');
});
