import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

let source;
let target;
let lesson;

beforeEach(async () => {
  source = await center.enrollFamily({ children: [{ name: 'Madina' }] });
  target = await center.enrollFamily({ children: [] });
  lesson = await center.publishClass();
  await center.bookClass(source, lesson);
});

function moveChild(from, to) {
  to.crmFamily.children.push(from.crmFamily.children.pop());
}

async function listOwned(collectionName, family) {
  const documents = await center.readCollection(collectionName);
  return documents.filter(({ parentId, isArchived }) => parentId === family.uid && !isArchived);
}

describe.each([
  ['moves a child to another family', () => moveChild(source, target)],
  [
    'merges a family into another',
    () => {
      moveChild(source, target);
      center.crm.families = [target.crmFamily];
    },
  ],
])('when the desk %s', (_, changeFamilies) => {
  beforeEach(async () => {
    changeFamilies();
    await center.sync();
  });

  test('the new family has the child with its membership and booking', async () => {
    const [{ id: childId }] = await listOwned('children', target);

    expect(await listOwned('memberships', target)).toMatchObject([{ childId }]);
    expect(await listOwned('bookings', target)).toMatchObject([{ childId, status: 'booked' }]);
  });

  test('the previous family no longer sees the child', async () => {
    expect(await listOwned('children', source)).toEqual([]);
  });

  test('the previous family cannot cancel its booking', async () => {
    const bookingId = `${source.child.id}_${lesson.id}`;

    await getOutcome(center.call('cancelBooking', { bookingId }, source));

    expect(center.crm.findBooking(source.child.crmId, lesson.id).status).toBe('booked');
  });

  test("deleting the previous family's account keeps the booking", async () => {
    await center.call('deleteAccount', { isConfirmed: true }, source);

    expect(center.crm.findBooking(source.child.crmId, lesson.id).status).toBe('booked');
  });
});

test('a child that the desk moves to a family without the app is archived', async () => {
  center.desk.addFamily().children.push(source.crmFamily.children.pop());

  await center.sync();

  expect(await listOwned('children', source)).toEqual([]);
});

test('a child that one pull lacks returns with its booking', async () => {
  const expectedBookings = await listOwned('bookings', source);
  const crmChild = source.crmFamily.children.pop();
  await center.sync();
  source.crmFamily.children.push(crmChild);

  await center.sync();

  expect(await listOwned('children', source)).toMatchObject([{ id: source.child.id }]);
  expect(await listOwned('bookings', source)).toEqual(expectedBookings);
});

test('a transferred child brings its history', async () => {
  const pastLesson = center.desk.addClass({ day: '2026-12-01' });
  center.crm.setBookingStatus(source.child.crmId, pastLesson.id, 'attended');
  moveChild(source, target);

  await center.sync();

  expect(await listOwned('bookings', target)).toContainEqual(
    expect.objectContaining({ sessionId: pastLesson.id }),
  );
});

test('a child that the desk moves back is restored', async () => {
  moveChild(source, target);
  await center.sync();
  moveChild(target, source);

  await center.sync();

  expect(await listOwned('children', source)).toMatchObject([{ id: source.child.id }]);
  expect(await listOwned('children', target)).toEqual([]);
});

test('a child that two families list stays with the first', async () => {
  target.crmFamily.children.push(source.crmFamily.children[0]);

  await center.sync();

  expect(await listOwned('memberships', source)).toHaveLength(1);
  expect(await listOwned('children', target)).toEqual([]);
});
