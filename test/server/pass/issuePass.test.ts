import { HOUR_MS } from '../../../domain/time';
import { parsePassToken } from '../../../server/src/services/pass/passToken';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const center = setUpCenter();

const issuePass = (caller, child) => center.call('issuePass', { childId: child.id }, caller);

test("the token holds the child's id and an expiry 24 hours ahead", async () => {
  const family = await center.enrollFamily();

  const { token } = await issuePass(family, family.child);

  expect(parsePassToken(center.context.settings, token)).toEqual({
    childId: family.child.id,
    expiresAt: center.now + 24 * HOUR_MS,
  });
});

test('the family can read the issued pass', async () => {
  const family = await center.enrollFamily();

  const { token } = await issuePass(family, family.child);

  expect(await center.readCollection('passes')).toMatchObject([{ token, parentId: family.uid }]);
});

test('a new token does not void the last', async () => {
  const family = await center.enrollFamily();
  const first = await issuePass(family, family.child);
  center.advanceTime(HOUR_MS);

  await issuePass(family, family.child);

  expect(parsePassToken(center.context.settings, first.token).expiresAt).toBe(first.expiresAt);
});

test("another family's child is refused", async () => {
  const [family, stranger] = [await center.enrollFamily(), await center.enrollFamily()];

  expect(await getOutcome(issuePass(stranger, family.child))).toBe('child_not_found');
});
