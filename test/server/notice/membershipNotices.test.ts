import { MINUTE_MS } from '../../../domain/time';
import { setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

test.each([
  [{ remaining: 3 }, []],
  [{ remaining: 2 }, ['membership_low']],
  [{ validTo: '2027-03-09' }, []],
  [{ validTo: '2027-03-08' }, ['membership_ending']],
  [{ total: 1, remaining: 1 }, []],
])('a membership with %j gives the notices %j', async (membership, expectedKinds) => {
  await center.enrollFamily({ membership });

  await center.sync();

  expect((await center.readCollection('notices')).map(notice => notice.kind)).toEqual(
    expectedKinds,
  );
});

test('a later sync does not repeat the notice', async () => {
  await center.enrollFamily({ membership: { remaining: 2 } });
  await center.sync();
  const expected = await center.readCollection('notices');
  center.advanceTime(10 * MINUTE_MS);

  await center.sync('audit');

  expect(await center.readCollection('notices')).toEqual(expected);
});

test('a family that has renewed gets none', async () => {
  const { child } = await center.enrollFamily({
    membership: { remaining: 2, validTo: '2027-03-05' },
  });
  center.desk.addMembership(child.crmId);

  await center.sync();

  expect(await center.readCollection('notices')).toEqual([]);
});
