import type { ComponentType } from 'react';
import { BookingsScreen } from '../screens/booking/BookingsScreen';
import { ClassDetailScreen } from '../screens/booking/ClassDetailScreen';
import { ChildCardScreen } from '../screens/family/ChildCardScreen';
import { ChildFormScreen } from '../screens/family/ChildFormScreen';
import { ContactDetailsScreen } from '../screens/family/ContactDetailsScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { MembershipScreen } from '../screens/membership/MembershipScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NoticesScreen } from '../screens/notice/NoticesScreen';
import { PassScreen } from '../screens/pass/PassScreen';
import { BuyPackageScreen } from '../screens/payment/BuyPackageScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import type { ScreenProps, StackRoutes } from './routes';

export const STACK_SCREENS: {
  [Name in keyof StackRoutes]: ComponentType<ScreenProps<Name>>;
} = {
  Schedule: ScheduleScreen,
  ClassDetail: ClassDetailScreen,
  Bookings: BookingsScreen,
  Family: FamilyScreen,
  ChildCard: ChildCardScreen,
  ChildForm: ChildFormScreen,
  ContactDetails: ContactDetailsScreen,
  Pass: PassScreen,
  Membership: MembershipScreen,
  BuyPackage: BuyPackageScreen,
  Notices: NoticesScreen,
  More: MoreScreen,
};
