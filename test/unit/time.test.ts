import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  getCenterDay,
  getWeekday,
  getWeekStart,
  isValidDay,
} from '../../domain/time';
import { evaluateInTimeZone } from '../support/timeZones';

test('a class on Tuesday 10:00 reads Tuesday 10:00 in Los Angeles', () => {
  const start = Date.parse('2027-03-02T05:00:00Z');
  const expression = `[time.getWeekday(time.getCenterDay(${start})), time.formatCenterTime(${start})]`;

  expect(evaluateInTimeZone('America/Los_Angeles', expression)).toBe('2,10:00');
});

test.each(['America/Los_Angeles', 'Asia/Tashkent', 'Pacific/Kiritimati'])(
  '10 March 2021 picked in %s is 2021-03-10',
  timeZone => {
    expect(evaluateInTimeZone(timeZone, 'time.fromLocalDate(new Date(2021, 2, 10))')).toBe(
      '2021-03-10',
    );
  },
);

test("the center's day begins at 19:00 UTC", () => {
  expect(getCenterDay(Date.parse('2026-12-31T18:59:59Z'))).toBe('2026-12-31');
  expect(getCenterDay(Date.parse('2026-12-31T19:00:00Z'))).toBe('2027-01-01');
});

test.each(['2027-02-29', '2027-13-01', '10.03.2021', ''])('"%s" is not a day', text => {
  expect(isValidDay(text)).toBe(false);
});

test('every week starts on the Monday on or before the day', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), offset => {
      const day = addDays('2027-03-01', offset);

      expect(getWeekday(getWeekStart(day))).toBe(1);
      expect(countDaysBetween(getWeekStart(day), day)).toBe(((offset % 7) + 7) % 7);
    }),
  );
});
