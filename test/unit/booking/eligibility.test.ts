import fc from 'fast-check';
import { computeCoverage, RELEASE_LEAD_MS } from '../../../domain/booking/coverage';
import { addBooking, checkEligibility } from '../../../domain/booking/eligibility';
import { addDays } from '../../../domain/time';
import {
  buildBooking,
  buildChild,
  buildMembership,
  buildSession,
  MONDAY_MORNING,
} from '../../support/entities';

function buildRecord(fields = {}) {
  return { child: buildChild(), memberships: [buildMembership()], bookings: [], ...fields };
}

function getVerdict(recordFields, session) {
  const eligibility = checkEligibility(buildRecord(recordFields), session, MONDAY_MORNING);
  return eligibility.reason ?? eligibility.outcome;
}

test.each([
  ['10:30', 'time_clash'],
  ['10:45', 'eligible'],
  ['09:15', 'eligible'],
])('a child in 10:00–10:45 who asks for %s gets %s', (time, expected) => {
  expect(getVerdict({ bookings: [buildBooking(buildSession())] }, buildSession({ time }))).toBe(
    expected,
  );
});

test.each([
  [499, 'eligible'],
  [500, 'too_many_bookings'],
])('a child with %i current bookings gets %s', (bookingCount, expected) => {
  const bookings = Array.from({ length: bookingCount }, (_, index) =>
    buildBooking(buildSession({ id: `class-${index}` }), { status: 'cancelled' }),
  );

  expect(getVerdict({ bookings }, buildSession())).toBe(expected);
});

test('age is measured on the day of the class', () => {
  const child = buildChild({ birthDate: '2024-03-09' });

  expect(getVerdict({ child }, buildSession({ day: '2027-03-08' }))).toBe('wrong_age');
  expect(getVerdict({ child }, buildSession({ day: '2027-03-09' }))).toBe('eligible');
});

test('a class on the last valid day can be booked', () => {
  expect(getVerdict({}, buildSession({ day: '2027-05-29', time: '23:00' }))).toBe('eligible');
});

test("an earlier class cannot take the last class from tomorrow's booking", () => {
  const recordFields = {
    memberships: [buildMembership({ remaining: 1 })],
    bookings: [buildBooking(buildSession())],
  };

  expect(getVerdict(recordFields, buildSession({ day: '2027-03-01', time: '17:00' }))).toBe(
    'no_classes_left',
  );
});

test('a child who cancelled late can take the place back in a full class', () => {
  const session = buildSession({ booked: 8 });
  const bookings = [buildBooking(session, { status: 'cancelled', isCancelledLate: true })];

  expect(getVerdict({ bookings, memberships: [buildMembership({ remaining: 1 })] }, session)).toBe(
    'eligible',
  );
});

test('no order of requests leaves a class within 48 hours uncovered', () => {
  const sessionArbitrary = fc
    .tuple(fc.nat(5), fc.constantFrom('10:00', '10:30', '12:00', '15:00'))
    .map(([dayOffset, time]) => buildSession({ day: addDays('2027-03-01', dayOffset), time }));

  fc.assert(
    fc.property(fc.nat(4), fc.array(sessionArbitrary, { maxLength: 15 }), (remaining, sessions) => {
      let record = buildRecord({ memberships: [buildMembership({ remaining })] });
      for (const session of sessions) {
        const isEligible = checkEligibility(record, session, MONDAY_MORNING).outcome === 'eligible';
        if (isEligible) record = addBooking(record, buildBooking(session));
      }

      const { uncoveredIds } = computeCoverage(record.bookings, record.memberships);
      const imminent = record.bookings.filter(
        ({ start }) => start - MONDAY_MORNING <= RELEASE_LEAD_MS,
      );
      expect(imminent.filter(({ id }) => uncoveredIds.has(id))).toEqual([]);
    }),
  );
});
