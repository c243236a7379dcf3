import { countBy, mapAsync, range } from 'es-toolkit';
import { setActivityDocuments } from '../../../server/src/services/family/activityWrites';
import { buildMembership } from '../../support/entities';
import { getOutcome, saveChild, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

describe('a successful booking', () => {
  test('stands in the CRM and in Firestore', async () => {
    const family = await center.enrollFamily();
    const lesson = await center.publishClass();

    const { bookingId } = await center.bookClass(family, lesson);

    expect(center.crm.findBooking(family.child.crmId, lesson.id).status).toBe('booked');
    expect(await center.readDocument('bookings', bookingId)).toMatchObject({
      status: 'booked',
      pendingAction: null,
      parentId: family.uid,
    });
  });

  test('takes one place at once', async () => {
    const family = await center.enrollFamily();
    const lesson = await center.publishClass({ booked: 4 });

    await center.bookClass(family, lesson);

    expect((await center.readDocument('sessions', lesson.id)).booked).toBe(5);
  });

  test('makes one CRM call', async () => {
    const family = await center.enrollFamily();
    const lesson = await center.publishClass();
    center.crmTransport.calls = [];

    await center.bookClass(family, lesson);

    expect(center.crmTransport.calls).toEqual(['bookClasses']);
  });

  test('leaves remaining to the CRM', async () => {
    const family = await center.enrollFamily();
    await center.bookClass(family, await center.publishClass());

    expect(await center.readCollection('memberships')).toMatchObject([{ remaining: 8 }]);
  });
});

test.each([
  ['no_membership', { membership: null }, {}],
  ['no_classes_left', { membership: { remaining: 0 } }, {}],
  ['membership_expired', { membership: { validTo: '2027-03-01' } }, {}],
  ['membership_frozen', { membership: { suspension: 'frozen' } }, {}],
  ['membership_not_started', { membership: { validFrom: '2027-03-03' } }, {}],
  ['wrong_age', {}, { ageLevelId: 'age-6-8' }],
  ['class_full', {}, { booked: 8 }],
  ['class_cancelled', {}, { isCancelled: true }],
  ['class_started', {}, { day: '2027-03-01', time: '09:00' }],
])('refuses with %s and stores nothing', async (reason, familyFields, classFields) => {
  const family = await center.enrollFamily(familyFields);
  const lesson = await center.publishClass(classFields);

  expect(await getOutcome(center.bookClass(family, lesson))).toBe(reason);
  expect(await center.readCollection('bookings')).toEqual([]);
});

test("refuses another family's child", async () => {
  const [family, stranger] = [await center.enrollFamily(), await center.enrollFamily()];
  const lesson = await center.publishClass();

  expect(await getOutcome(center.bookClass(stranger, lesson, family.child))).toBe(
    'child_not_found',
  );
});

test('a class that filled in the CRM is refused and shown as full', async () => {
  const family = await center.enrollFamily();
  const lesson = await center.publishClass({ booked: 7 });
  lesson.booked = 8;

  expect(await getOutcome(center.bookClass(family, lesson))).toBe('class_full');
  expect((await center.readDocument('sessions', lesson.id)).booked).toBe(8);
  expect(await center.readCollection('bookings')).toEqual([]);
});

test('a new family is saved to the CRM before its first booking', async () => {
  const parent = await center.signIn('+998901234567');
  const lesson = await center.publishClass();
  await saveChild(center, 'child1', {
    parentId: parent.uid,
    name: 'Aziz',
    birthDate: '2023-09-01',
  });
  const batch = center.context.db.batch();
  setActivityDocuments(center.context, batch, 'memberships', [
    buildMembership({ parentId: parent.uid }),
  ]);
  await batch.commit();

  await center.bookClass(parent, lesson, { id: 'child1' });

  expect(center.crm.families).toMatchObject([
    { phones: ['+998901234567'], children: [{ name: 'Aziz' }] },
  ]);
  expect(center.crm.findBooking(center.crm.families[0].children[0].id, lesson.id).status).toBe(
    'booked',
  );
});

describe('concurrent requests', () => {
  test('the same request 5 times gives one booking on each side', async () => {
    const family = await center.enrollFamily();
    const lesson = await center.publishClass();

    await Promise.all(range(5).map(() => center.bookClass(family, lesson)));

    expect(await center.readCollection('bookings')).toMatchObject([
      { status: 'booked', pendingAction: null },
    ]);
    expect(lesson.booked).toBe(1);
  });

  test("with 1 class remaining, one of two of tomorrow's classes is booked", async () => {
    const family = await center.enrollFamily({ membership: { remaining: 1 } });
    const lessons = [
      center.desk.addClass({ time: '10:00' }),
      await center.publishClass({ time: '12:00' }),
    ];

    const outcomes = await Promise.all(
      lessons.map(lesson => getOutcome(center.bookClass(family, lesson))),
    );

    expect(outcomes.sort()).toEqual(['accepted', 'no_classes_left']);
  });

  test('200 children race for the last 5 places', async () => {
    const children = range(10).map(index => ({ name: `Child ${index}` }));
    const families = await mapAsync(range(20), () => center.enrollFamily({ children }), {
      concurrency: 4,
    });
    const lesson = await center.publishClass({ capacity: 8, booked: 3 });

    const outcomes = await Promise.all(
      families.flatMap(family =>
        family.children.map(child => getOutcome(center.bookClass(family, lesson, child))),
      ),
    );

    expect(countBy(outcomes, outcome => outcome)).toEqual({ accepted: 5, class_full: 195 });
    expect(await center.readCollection('bookings')).toHaveLength(5);
    expect(center.crm.bookings.size).toBe(5);
  });
});
