import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ScheduleFilter } from '../hooks/schedule/useDaySessions';

export type SignInRoutes = {
  Phone: undefined;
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
  BuyPackage: { childId: string };
  Notices: undefined;
  More: undefined;
};

export type TabName =
  'ScheduleTab' | 'ChildrenTab' | 'PassTab' | 'MembershipTab' | 'MoreTab';

export type TabRoutes = Record<
  TabName,
  NavigatorScreenParams<StackRoutes> | undefined
>;

type AllRoutes = SignInRoutes & StackRoutes & TabRoutes;

export type ScreenProps<Name extends keyof AllRoutes> = StackScreenProps<
  AllRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllRoutes {}
  }
}
