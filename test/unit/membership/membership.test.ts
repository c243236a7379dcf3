import { getMembershipStatus, getValidTo } from '../../../domain/membership/membership';
import { buildMembership } from '../../support/entities';

test('30 days from 03-01 are valid to 03-30', () => {
  expect(getValidTo('2027-03-01', 30)).toBe('2027-03-30');
});

test.each([
  ['active', '2027-03-30', {}],
  ['expired', '2027-03-31', {}],
  ['used_up', '2027-03-10', { remaining: 0 }],
  ['used_up', '2027-03-31', { remaining: 0 }],
  ['frozen', '2027-03-10', { suspension: 'frozen' }],
  ['not_started', '2027-02-28', {}],
])('the status is %s on %s with %j', (expected, day, fields) => {
  expect(getMembershipStatus(buildMembership({ validTo: '2027-03-30', ...fields }), day)).toBe(
    expected,
  );
});
