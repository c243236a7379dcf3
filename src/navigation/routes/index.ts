import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ScheduleFilter } from '../../hooks/schedule/useDaySessions';
import type { CenterRoutes } from './centerRoutes';
import type { MaterialRoutes } from './materialRoutes';
import type { MessageRoutes } from './messageRoutes';
import type { PaymentRoutes } from './paymentRoutes';

export type SignInRoutes = {
  Phone: undefined;
  Privacy: undefined;
  Code: { phone: string; resendAfterSeconds: number };
};

/** Every tab's stack can show all of these, so "back" always returns to where the user came from. */
export type StackRoutes = {
  Schedule: ScheduleFilter | undefined;
  ClassDetail: { sessionId: string; childId?: string };
  Bookings: { childId?: string } | undefined;
  Family: undefined;
  ChildCard: { childId: string };
  ChildForm: { childId: string } | undefined;
  ContactDetails: undefined;
  Pass: undefined;
  Membership: undefined;
  Notices: undefined;
  Adults: undefined;
  InviteAdult: undefined;
  MoveBooking: { bookingId: string };
  Privacy: undefined;
  Visit: { bookingId: string };
  RateVisit: { bookingId: string };
  Classes: undefined;
  Roster: { sessionId: string };
  Earnings: undefined;
  Feedback: undefined;
  CheckIn: undefined;
  CalendarLink: undefined;
  More: undefined;
} & PaymentRoutes &
  CenterRoutes &
  MaterialRoutes &
  MessageRoutes;

export type TabName =
  | 'ScheduleTab'
  | 'ChildrenTab'
  | 'PassTab'
  | 'MembershipTab'
  | 'BookingsTab'
  | 'ClassesTab'
  | 'EarningsTab'
  | 'FeedbackTab'
  | 'MessagesTab'
  | 'RequestsTab'
  | 'CheckInTab'
  | 'ContentTab'
  | 'MoreTab';

export type TabRoutes = Record<TabName, NavigatorScreenParams<StackRoutes> | undefined>;

type AllRoutes = SignInRoutes & StackRoutes & TabRoutes;

export type ScreenProps<Name extends keyof AllRoutes> = StackScreenProps<AllRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllRoutes {}
  }
}
