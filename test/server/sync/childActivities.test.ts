// After every server test, `setUpCenter` also compares the copies with their originals.
import { rebuildActivities } from '../../../server/src/services/sync/rebuildActivities';
import { setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

const readActivity = child => center.readDocument('childActivities', child.id);
const getActivityReference = child => center.context.db.collection('childActivities').doc(child.id);

async function enrollAndBook() {
  const family = await center.enrollFamily();
  const { bookingId } = await center.bookClass(family, await center.publishClass());
  return { family, child: family.child, bookingId };
}

test('a booking from before the window is not copied', async () => {
  const crmFamily = center.desk.addFamily();
  const [{ id: crmId }] = crmFamily.children;
  center.crm.setBookingStatus(crmId, center.desk.addClass({ day: '2027-02-14' }).id, 'attended');

  await center.signIn(crmFamily.phones[0]);

  expect(await center.readCollection('bookings')).toHaveLength(1);
  expect((await readActivity({ id: `crm-${crmId}` })).bookings ?? {}).toEqual({});
});

test('a membership that the desk passes to a sibling changes documents', async () => {
  const { children } = await center.enrollFamily({
    children: [{ name: 'Madina' }, { name: 'Timur' }],
  });
  children[0].crmMembership.childId = children[1].crmId;

  await center.sync();

  expect((await readActivity(children[0])).memberships).toEqual({});
  expect(Object.keys((await readActivity(children[1])).memberships)).toHaveLength(2);
});

describe('the audit', () => {
  test('drops the copy of a booking that left the window', async () => {
    const { child } = await enrollAndBook();
    center.setTime('2027-03-17', '03:05');

    await center.sync('audit');

    expect((await readActivity(child)).bookings).toEqual({});
  });

  test('deletes the document of a child with nothing current', async () => {
    await enrollAndBook();
    center.setTime('2028-03-01', '03:05');

    await center.sync('audit');

    expect(await center.readCollection('childActivities')).toEqual([]);
  });

  test('restores a deleted document', async () => {
    const { child } = await enrollAndBook();
    const expected = await readActivity(child);
    await getActivityReference(child).delete();

    await center.sync('audit');

    expect(await readActivity(child)).toEqual(expected);
  });

  test('keeps a booking that is made after it has read the originals', async () => {
    const { family, child } = await enrollAndBook();
    const lesson = await center.publishClass({ time: '12:00' });

    await rebuildActivities(center.context, async () => {
      await center.bookClass(family, lesson);
      return { bookings: [], memberships: [] };
    });

    expect(Object.keys((await readActivity(child)).bookings)).toHaveLength(2);
  });
});
