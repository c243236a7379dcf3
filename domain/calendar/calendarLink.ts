/** Keyed by the uid of the adult who subscribes. */
export interface CalendarLink {
  id: string;
  /** The secret part of `url`. */
  token: string;
  url: string;
}

/** A calendar app subscribes to a webcal URL, while it would import an https one only once. */
export function toWebcalUrl(feedUrl: string): string {
  return feedUrl.replace(/^https?:/, 'webcal:');
}

export function toGoogleCalendarUrl(feedUrl: string): string {
  return `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(toWebcalUrl(feedUrl))}`;
}
