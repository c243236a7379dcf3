import { getDetachedParentId } from '../../../server/src/services/family/childOwnership';
import { STAFF_MEMBER } from '../../support/crmDesk';
import { createInvoice } from '../../support/payments';
import { getOutcome, saveChild, setUpCenter } from '../../support/serverTests';

/** The child of these tests has one document in each. */
const CHILD_COLLECTIONS = [
  'children',
  'bookings',
  'memberships',
  'childActivities',
  'series',
  'passes',
  'crmQueues',
  'waitlistEntries',
];

const center = setUpCenter();

let source;
let child;
let lesson;

beforeEach(async () => {
  source = await center.enrollFamily({ children: [{ name: 'Madina' }] });
  ({ child } = source);
  lesson = await center.publishClass();
  await center.call('bookSeries', { childId: child.id, sessionId: lesson.id }, source);
  const fullLesson = await center.publishClass({ time: '12:00', capacity: 8, booked: 8 });
  await center.call('joinWaitlist', { childId: child.id, sessionId: fullLesson.id }, source);
  await center.call('issuePass', { childId: child.id }, source);
  await saveChild(center, child.id, { notes: 'Allergic to nuts', areNotesShared: true });
  await center.sync();
});

function moveChild(fromCrmFamily, toCrmFamily) {
  toCrmFamily.children.push(fromCrmFamily.children.pop());
}

function mergeInto(crmFamily) {
  moveChild(source.crmFamily, crmFamily);
  center.crm.families = [crmFamily];
}

async function syncTwice() {
  await center.sync();
  await center.sync();
}

async function listOwned({ uid }, collectionNames = CHILD_COLLECTIONS) {
  const documents = await Promise.all(collectionNames.map(name => center.readCollection(name)));
  return documents.flat().filter(({ parentId }) => parentId === uid);
}

const DESK_CHANGES = [
  ['moves a child to', crmFamily => moveChild(source.crmFamily, crmFamily)],
  ['merges a family into', mergeInto],
];

describe.each(DESK_CHANGES)('when the desk %s a family that uses the app', (_, changeFamilies) => {
  let target;
  let previousBookings;

  beforeEach(async () => {
    target = await center.enrollFamily({ children: [] });
    previousBookings = await center.readCollection('bookings');
    changeFamilies(target.crmFamily);
    await center.sync();
  });

  test("the new family has each of the child's documents", async () => {
    expect(await listOwned(target)).toHaveLength(CHILD_COLLECTIONS.length);
  });

  test('the bookings change only their owner', async () => {
    await syncTwice();

    expect(await center.readCollection('bookings')).toEqual(
      previousBookings.map(booking => ({ ...booking, parentId: target.uid })),
    );
  });

  test("the previous family's notes are removed", async () => {
    expect((await center.readDocument('children', child.id)).notes).toBeUndefined();
  });

  test("deleting the previous family's account keeps the booking", async () => {
    await center.call('deleteAccount', { isConfirmed: true }, source);

    expect(center.crm.findBooking(child.crmId, lesson.id).status).toBe('booked');
  });
});

describe.each(DESK_CHANGES)('when the desk %s a family without the app', (_, changeFamilies) => {
  let crmFamily;

  beforeEach(async () => {
    crmFamily = center.desk.addFamily({ children: [] });
    changeFamilies(crmFamily);
    await syncTwice();
  });

  test('the previous family has nothing about the child', async () => {
    await syncTwice();

    expect(await listOwned(source, [...CHILD_COLLECTIONS, 'notices'])).toEqual([]);
  });

  test('the new family gets the child when it signs in', async () => {
    const target = await center.signIn(crmFamily.phones[0]);

    expect(await listOwned(target, ['children', 'bookings'])).toMatchObject([
      { name: 'Madina' },
      { status: 'booked' },
    ]);
  });

  test("deleting the previous family's account removes the child's documents", async () => {
    await center.call('deleteAccount', { isConfirmed: true }, source);

    expect(await listOwned({ uid: getDetachedParentId(source.uid) })).toEqual([]);
  });
});

test('a parent whose family is merged into another with their number keeps everything', async () => {
  const expected = await listOwned(source);
  mergeInto(center.desk.addFamily({ phones: [source.phone], children: [] }));

  await syncTwice();

  expect(await listOwned(source)).toEqual(expected);
});

test('a family that is merged before its first sync follows the merge', async () => {
  const duplicate = await center.enrollFamily();
  const merged = center.desk.addFamily({ phones: [duplicate.phone], children: [] });
  moveChild(duplicate.crmFamily, merged);
  center.crm.families = [merged];

  await syncTwice();

  expect((await center.readDocument('users', duplicate.uid)).crmId).toBe(merged.id);
});

test('a second adult follows a merge into a family that uses the app', async () => {
  source.crmFamily.phones.push('+998901234567');
  const adult = await center.signIn('+998901234567');
  const target = await center.enrollFamily({ children: [] });
  target.crmFamily.phones.push(...source.crmFamily.phones);
  mergeInto(target.crmFamily);

  await syncTwice();

  expect((await center.readDocument('users', adult.uid)).familyId).toBe(target.uid);
});

test("deleting the previous family's account before the next sync keeps the booking", async () => {
  moveChild(source.crmFamily, center.desk.addFamily());

  await center.call('deleteAccount', { isConfirmed: true }, source);

  expect(center.crm.findBooking(child.crmId, lesson.id).status).toBe('booked');
});

test('a child that the desk removes and adds again returns unchanged', async () => {
  const expected = await listOwned(source);
  const crmChild = source.crmFamily.children.pop();
  await syncTwice();
  source.crmFamily.children.push(crmChild);

  await center.sync();

  expect(await listOwned(source)).toEqual(expected);
});

test('a family that one pull lacks keeps everything', async () => {
  const expected = await listOwned(source);
  center.crm.families = [];

  await center.sync();

  expect(await listOwned(source)).toEqual(expected);
});

test('a moved child that the desk enters again in its first family is in both', async () => {
  const crmFamily = center.desk.addFamily({ children: [] });
  moveChild(source.crmFamily, crmFamily);
  source.crmFamily.children.push({ ...crmFamily.children[0], id: 'entered-again' });
  await center.sync();

  const target = await center.signIn(crmFamily.phones[0]);

  expect(await listOwned(source, ['children'])).toMatchObject([{ crmId: 'entered-again' }]);
  expect(await listOwned(target, ['children'])).toMatchObject([{ crmId: child.crmId }]);
});

describe('a child that two families list', () => {
  let target;

  beforeEach(async () => {
    target = await center.enrollFamily({ children: [] });
    target.crmFamily.children.push(source.crmFamily.children[0]);
    await syncTwice();
  });

  test('stays with the first', async () => {
    expect(await listOwned(target)).toEqual([]);
  });

  test('moves once the first no longer lists it', async () => {
    source.crmFamily.children.pop();

    await center.sync();

    expect(await listOwned(target)).toHaveLength(CHILD_COLLECTIONS.length);
  });
});

describe("the previous family's invoice", () => {
  let target;
  let invoice;

  beforeEach(async () => {
    target = await center.enrollFamily({ children: [] });
    invoice = await createInvoice(center, source);
    moveChild(source.crmFamily, target.crmFamily);
    await center.sync();
  });

  test('is not reused for the new family', async () => {
    expect((await createInvoice(center, { ...target, child })).parentId).toBe(target.uid);
  });

  test("buys a membership that belongs to the child's new family", async () => {
    await center.click.payInvoice(invoice);

    expect(await listOwned(target, ['memberships'])).toHaveLength(2);
  });

  test('is not refunded from the app', async () => {
    await center.click.payInvoice(invoice);
    const staff = await center.signIn(STAFF_MEMBER.phone);

    const refund = center.call('refundInvoice', { invoiceId: invoice.id }, staff);

    expect(await getOutcome(refund)).toBe('not_refundable');
  });
});
