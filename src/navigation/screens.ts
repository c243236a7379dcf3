import type { ComponentType } from 'react';
import { BookingsScreen } from '../screens/booking/BookingsScreen';
import { ClassDetailScreen } from '../screens/booking/ClassDetailScreen';
import { MoveBookingScreen } from '../screens/booking/MoveBookingScreen';
import { CalendarLinkScreen } from '../screens/calendar/CalendarLinkScreen';
import { AboutUsScreen } from '../screens/center/AboutUsScreen';
import { CenterInfoFormScreen } from '../screens/center/CenterInfoFormScreen';
import { ContentFormScreen } from '../screens/center/ContentFormScreen';
import { ContentMenuScreen } from '../screens/center/ContentMenuScreen';
import { DevelopmentScreen } from '../screens/center/DevelopmentScreen';
import { ProgramFormScreen } from '../screens/center/ProgramFormScreen';
import { ProgramScreen } from '../screens/center/ProgramScreen';
import { AdultsScreen } from '../screens/family/AdultsScreen';
import { ChildCardScreen } from '../screens/family/ChildCardScreen';
import { ChildFormScreen } from '../screens/family/ChildFormScreen';
import { ContactDetailsScreen } from '../screens/family/ContactDetailsScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { InviteAdultScreen } from '../screens/family/InviteAdultScreen';
import { MaterialFormScreen } from '../screens/material/MaterialFormScreen';
import { MembershipScreen } from '../screens/membership/MembershipScreen';
import { VisitScreen } from '../screens/membership/VisitScreen';
import { AnnouncementFormScreen } from '../screens/message/AnnouncementFormScreen';
import { AnnouncementsScreen } from '../screens/message/AnnouncementsScreen';
import { MessageReportsScreen } from '../screens/message/MessageReportsScreen';
import { ThreadScreen } from '../screens/message/ThreadScreen';
import { ThreadsScreen } from '../screens/message/ThreadsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PrivacyScreen } from '../screens/more/PrivacyScreen';
import { NoticesScreen } from '../screens/notice/NoticesScreen';
import { PassScreen } from '../screens/pass/PassScreen';
import { BuyPackageScreen } from '../screens/payment/BuyPackageScreen';
import { InvoiceScreen } from '../screens/payment/InvoiceScreen';
import { PaymentHistoryScreen } from '../screens/payment/PaymentHistoryScreen';
import { StaffInboxScreen } from '../screens/payment/StaffInboxScreen';
import { RateVisitScreen } from '../screens/review/RateVisitScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { CheckInScreen } from '../screens/staff/CheckInScreen';
import { ClassesScreen } from '../screens/teacher/ClassesScreen';
import { EarningsScreen } from '../screens/teacher/EarningsScreen';
import { FeedbackScreen } from '../screens/teacher/FeedbackScreen';
import { RosterScreen } from '../screens/teacher/RosterScreen';
import type { ScreenProps, StackRoutes } from './routes';

export const STACK_SCREENS: { [Name in keyof StackRoutes]: ComponentType<ScreenProps<Name>> } = {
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
  Invoice: InvoiceScreen,
  PaymentHistory: PaymentHistoryScreen,
  StaffInbox: StaffInboxScreen,
  Development: DevelopmentScreen,
  Program: ProgramScreen,
  AboutUs: AboutUsScreen,
  ContentMenu: ContentMenuScreen,
  ContentForm: ContentFormScreen,
  ProgramForm: ProgramFormScreen,
  CenterInfoForm: CenterInfoFormScreen,
  MaterialForm: MaterialFormScreen,
  CalendarLink: CalendarLinkScreen,
  Threads: ThreadsScreen,
  Thread: ThreadScreen,
  Announcements: AnnouncementsScreen,
  AnnouncementForm: AnnouncementFormScreen,
  MessageReports: MessageReportsScreen,
  Classes: ClassesScreen,
  Roster: RosterScreen,
  Earnings: EarningsScreen,
  Feedback: FeedbackScreen,
  CheckIn: CheckInScreen,
  RateVisit: RateVisitScreen,
  Visit: VisitScreen,
  Adults: AdultsScreen,
  InviteAdult: InviteAdultScreen,
  MoveBooking: MoveBookingScreen,
  Privacy: PrivacyScreen,
  More: MoreScreen,
};
