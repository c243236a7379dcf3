import { delay } from 'es-toolkit';
import { MINUTE_MS, toInstant } from '../../../domain/time';
import { runSyncIfIdle } from '../../../server/src/services/sync/runSync';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

/** Runs `action` once, after the CRM has computed its answer to `operationName` and before it sends it. */
function interleaveWith(operationName, action) {
  center.crmTransport.beforeResponse = async name => {
    if (name !== operationName) return;
    center.crmTransport.beforeResponse = undefined;
    await action();
  };
}

test.each([
  ['without an offset as center time', '2027-03-02 10:00'],
  ['with an offset as given', '2027-03-02T05:00:00Z'],
])('reads a time %s', async (_, start) => {
  const lesson = await center.publishClass({ start });

  expect((await center.readDocument('sessions', lesson.id)).start).toBe(
    Date.parse('2027-03-02T05:00:00Z'),
  );
});

test('reads every page of a throttling CRM', async () => {
  center.desk.addWeeklyClasses(5);
  Object.assign(center.crmTransport, { maxPageSize: 2, fault: 'throttle' });

  await center.sync();

  expect(await center.readCollection('sessions')).toHaveLength(5);
});

test.each(['down', 'failPageTwo', 'malformed'])(
  'a pull with the fault "%s" changes nothing',
  async fault => {
    center.desk.addWeeklyClasses(5);
    await center.sync();
    const readState = async () => [
      await center.readCollection('sessions'),
      await center.readCollection('syncStatus'),
    ];
    const expected = await readState();
    Object.assign(center.crmTransport, { maxPageSize: 2, fault });
    center.advanceTime(10 * MINUTE_MS);

    await expect(center.sync()).rejects.toThrow(/^crm\./);
    await expect(center.sync()).rejects.toThrow(/^crm\./);

    expect(await readState()).toEqual(expected);
  },
);

test('a booking made while a pull is under way survives that pull', async () => {
  const family = await center.enrollFamily();
  const lesson = await center.publishClass();
  const { bookingId } = await center.bookClass(family, lesson);
  await center.call('cancelBooking', { bookingId }, family);
  interleaveWith('listFamilies', () => center.bookClass(family, lesson));

  await center.sync();

  expect((await center.readDocument('bookings', bookingId)).status).toBe('booked');
  expect((await center.readDocument('sessions', lesson.id)).booked).toBe(1);
});

test('the audit repairs a document that changed without a mark', async () => {
  const lesson = await center.publishClass({ booked: 4 });
  await center.context.db.collection('sessions').doc(lesson.id).set({ booked: 7 }, { merge: true });

  await center.sync('audit');

  expect((await center.readDocument('sessions', lesson.id)).booked).toBe(4);
});

describe('the catalog', () => {
  async function readRoomNames() {
    const [catalog] = await center.readCollection('catalog');
    return catalog.rooms.map(({ name }) => name);
  }

  test("lists the rooms in the CRM's order", async () => {
    await center.sync();
    center.crm.catalog.rooms.reverse();

    await center.sync();

    expect(await readRoomNames()).toEqual(center.crm.catalog.rooms.map(({ name }) => name));
  });

  test.each([
    ['keeps a room that one pull lacks', 1, true],
    ['drops a room that two pulls lack', 2, false],
  ])('%s', async (_, pullCount, isListed) => {
    await center.sync();
    const { name } = center.crm.catalog.rooms.pop();

    for (let count = 0; count < pullCount; count++) await center.sync();

    expect((await readRoomNames()).includes(name)).toBe(isListed);
  });
});

describe('the lease', () => {
  test('a second sync does not run beside the first', async () => {
    interleaveWith('getCatalog', () => runSyncIfIdle(center.context, 'full'));

    await center.sync();

    expect(center.crmTransport.calls.filter(name => name === 'getCatalog')).toHaveLength(1);
  });

  test('a scheduled sync waits for a pull of the schedule', async () => {
    let scheduledSync;
    interleaveWith('getCatalog', async () => {
      scheduledSync = center.sync();
      while (!center.logEntries.some(({ event }) => event === 'sync.skipped')) await delay(10);
    });

    await center.sync('schedule');
    await scheduledSync;

    expect(center.crmTransport.calls).toContain('listBookings');
  });

  test('the lease of a sync that died expires', async () => {
    await center.context.db
      .collection('syncLeases')
      .doc('current')
      .set({ holderId: 'dead', expiresAt: center.now });

    await center.sync();

    expect(await center.readCollection('syncStatus')).toMatchObject([
      { syncedAt: toInstant('2027-03-01', '09:00') },
    ]);
  });
});

describe('pull-to-refresh', () => {
  test('needs sign-in', async () => {
    expect(await getOutcome(center.call('syncCrm', {}))).toBe('signed_out');
  });

  test('brings new classes', async () => {
    center.desk.addClass();

    await center.call('syncCrm', {}, await center.enrollFamily());

    expect(await center.readCollection('sessions')).toHaveLength(1);
  });

  test("updates the caller's family and no other", async () => {
    const [family, otherFamily] = [await center.enrollFamily(), await center.enrollFamily()];
    family.child.crmMembership.remaining = 5;
    otherFamily.child.crmMembership.remaining = 5;

    await center.call('syncCrm', {}, family);

    expect((await center.readCollection('memberships')).map(({ remaining }) => remaining)).toEqual([
      5, 8,
    ]);
  });

  test('shares a recent schedule pull', async () => {
    const family = await center.enrollFamily();
    await center.sync();
    center.crmTransport.calls = [];

    await center.call('syncCrm', {}, family);

    expect(center.crmTransport.calls).not.toContain('getCatalog');
  });

  test('names a CRM outage', async () => {
    const family = await center.enrollFamily();
    center.crmTransport.fault = 'down';

    expect(await getOutcome(center.call('syncCrm', {}, family))).toBe('crm_unavailable');
  });
});
