/** Keyed by the uid of the adult who subscribes. */
export interface CalendarLink {
  id: string;
  url: string;
}
