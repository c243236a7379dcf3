import ICAL from 'ical.js';

/** Fetches the feed at `url` and parses it with a library other than the one that wrote it. */
export async function fetchCalendarEvents(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Feed failed: status=${response.status}`);
  return new ICAL.Component(ICAL.parse(await response.text()))
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
}
