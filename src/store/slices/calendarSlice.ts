import { defineSlice } from '../defineSlice';
import { defineListener } from '../listener';

// The link itself is a credential, so it stays out of the store and off the phone's disk.
export const calendarSlice = defineSlice<{ hasLink: boolean | null }>({
  name: 'calendar',
  owner: 'user',
  initialState: { hasLink: null },
  savedFields: ['hasLink'],
});

export const calendarLinkListener = defineListener(
  (backend, uid: string) => backend.watchCalendarLink(uid),
  link => calendarSlice.setFields({ hasLink: link !== null }),
);
