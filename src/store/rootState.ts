import { accountSlice } from './slices/accountSlice';
import { bookingSlice } from './slices/bookingSlice';
import { clockSlice } from './slices/clockSlice';
import { connectionSlice } from './slices/connectionSlice';
import { familySlice } from './slices/familySlice';
import { membershipSlice } from './slices/membershipSlice';
import { noticeSlice } from './slices/noticeSlice';
import { passSlice } from './slices/passSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { reminderSlice } from './slices/reminderSlice';
import { scheduleSlice } from './slices/scheduleSlice';

export const slices = {
  account: accountSlice,
  preferences: preferencesSlice,
  clock: clockSlice,
  connection: connectionSlice,
  family: familySlice,
  schedule: scheduleSlice,
  booking: bookingSlice,
  membership: membershipSlice,
  pass: passSlice,
  notice: noticeSlice,
  reminder: reminderSlice,
};

export type RootState = {
  [Name in keyof typeof slices]: ReturnType<(typeof slices)[Name]['reducer']>;
};
