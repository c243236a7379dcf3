import { range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { computeCoverage } from '../../../domain/booking/coverage';
import { addDays } from '../../../domain/time';
import { buildBooking, buildMembership, buildSession } from '../../support/entities';

const buildBookingOn = (day, fields) => buildBooking(buildSession({ day }), fields);

test('the membership that ends first is used first', () => {
  const memberships = [
    buildMembership({ id: 'long', remaining: 1 }),
    buildMembership({ id: 'short', remaining: 1, validTo: '2027-03-05' }),
  ];

  const { uncoveredIds } = computeCoverage(
    [buildBookingOn('2027-03-02'), buildBookingOn('2027-03-09')],
    memberships,
  );

  expect(uncoveredIds.size).toBe(0);
});

test.each([
  [{ status: 'booked' }, 1],
  [{ status: 'cancelled', isCancelledLate: true }, 1],
  [{ status: 'cancelled' }, undefined],
  [{ status: 'attended' }, undefined],
  [{ status: 'missed' }, undefined],
])('a booking with %j takes %s class', (fields, expected) => {
  const { bookedCounts } = computeCoverage(
    [buildBookingOn('2027-03-02', fields)],
    [buildMembership()],
  );

  expect(bookedCounts.get('membership1')).toBe(expected);
});

test('with overlapping memberships, exactly the bookings beyond the remaining classes are uncovered', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(5), { maxLength: 3 }),
      fc.nat(20),
      (remainingCounts, bookingCount) => {
        const memberships = remainingCounts.map((remaining, index) =>
          buildMembership({ id: `m${index}`, remaining }),
        );
        const bookings = range(bookingCount).map(index =>
          buildBookingOn(addDays('2027-03-02', index)),
        );

        const { uncoveredIds } = computeCoverage(bookings.toReversed(), memberships);

        expect([...uncoveredIds]).toEqual(bookings.slice(sum(remainingCounts)).map(({ id }) => id));
      },
    ),
  );
});
