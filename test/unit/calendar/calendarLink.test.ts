import { toGoogleCalendarUrl, toWebcalUrl } from '../../../domain/calendar/calendarLink';

const FEED_URL = 'https://example.com/calendar/abc.ics';

test('the subscription URL differs from the feed URL only in its scheme', () => {
  expect(toWebcalUrl(FEED_URL)).toBe('webcal://example.com/calendar/abc.ics');
});

test('the Google Calendar URL carries the subscription URL as its cid', () => {
  const { searchParams } = new URL(toGoogleCalendarUrl(FEED_URL));

  expect(searchParams.get('cid')).toBe('webcal://example.com/calendar/abc.ics');
});
