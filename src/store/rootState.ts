import { accountSlice } from './slices/accountSlice';
import { activitySlice } from './slices/activitySlice';
import { bookingSlice } from './slices/bookingSlice';
import { calendarSlice } from './slices/calendarSlice';
import { centerSlice } from './slices/centerSlice';
import { clockSlice } from './slices/clockSlice';
import { connectionSlice } from './slices/connectionSlice';
import { familySlice } from './slices/familySlice';
import { materialSlice } from './slices/materialSlice';
import { membershipSlice } from './slices/membershipSlice';
import { messageSlice } from './slices/messageSlice';
import { noticeSlice } from './slices/noticeSlice';
import { passSlice } from './slices/passSlice';
import { paymentSlice } from './slices/paymentSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { reminderSlice } from './slices/reminderSlice';
import { reviewSlice } from './slices/reviewSlice';
import { scheduleSlice } from './slices/scheduleSlice';
import { teacherSlice } from './slices/teacherSlice';

export const slices = {
  account: accountSlice,
  preferences: preferencesSlice,
  clock: clockSlice,
  connection: connectionSlice,
  family: familySlice,
  schedule: scheduleSlice,
  activity: activitySlice,
  booking: bookingSlice,
  membership: membershipSlice,
  pass: passSlice,
  notice: noticeSlice,
  reminder: reminderSlice,
  review: reviewSlice,
  teacher: teacherSlice,
  message: messageSlice,
  calendar: calendarSlice,
  material: materialSlice,
  center: centerSlice,
  payment: paymentSlice,
};

export type RootState = {
  [Name in keyof typeof slices]: ReturnType<(typeof slices)[Name]['reducer']>;
};
