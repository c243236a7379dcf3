import type { IconName } from '../components/ui';
import type { TextKey } from '../i18n/resources';
import type { AppView } from '../store/selectors/role';
import type { StackRoutes, TabName } from './routes';

export interface TabDefinition {
  name: TabName;
  rootScreen: keyof StackRoutes;
  labelKey: TextKey;
  /** The outline icon, then the filled one for the focused tab. */
  icons: [IconName, IconName];
}

function defineTab(
  name: TabName,
  rootScreen: keyof StackRoutes,
  labelKey: TextKey,
  icons: TabDefinition['icons'],
): TabDefinition {
  return { name, rootScreen, labelKey, icons };
}

const CALENDAR_ICONS: TabDefinition['icons'] = ['calendar-month-outline', 'calendar-month'];

const PASS_TAB = defineTab('PassTab', 'Pass', 'pass.title', ['qrcode', 'qrcode']);
const MORE_TAB = defineTab('MoreTab', 'More', 'more.title', [
  'dots-horizontal-circle-outline',
  'dots-horizontal-circle',
]);

export const TAB_SETS: Record<AppView, readonly TabDefinition[]> = {
  parent: [
    defineTab('ScheduleTab', 'Schedule', 'schedule.title', CALENDAR_ICONS),
    defineTab('ChildrenTab', 'Family', 'family.title', [
      'emoticon-happy-outline',
      'emoticon-happy',
    ]),
    PASS_TAB,
    defineTab('MembershipTab', 'Membership', 'membership.title', [
      'ticket-confirmation-outline',
      'ticket-confirmation',
    ]),
    MORE_TAB,
  ],
  carer: [defineTab('BookingsTab', 'Bookings', 'more.classes', CALENDAR_ICONS), PASS_TAB, MORE_TAB],
  teacher: [
    defineTab('ClassesTab', 'Classes', 'teacher.myClassesTab', CALENDAR_ICONS),
    defineTab('EarningsTab', 'Earnings', 'teacher.earnings', ['wallet-outline', 'wallet']),
    defineTab('FeedbackTab', 'Feedback', 'teacher.feedback', ['star-outline', 'star']),
    defineTab('MessagesTab', 'Threads', 'more.messages', ['message-outline', 'message']),
    MORE_TAB,
  ],
  staff: [
    defineTab('RequestsTab', 'StaffInbox', 'payment.inbox.title', ['inbox-outline', 'inbox']),
    defineTab('CheckInTab', 'CheckIn', 'staff.checkIn', ['qrcode-scan', 'qrcode-scan']),
    defineTab('ClassesTab', 'Classes', 'more.classes', CALENDAR_ICONS),
    defineTab('ContentTab', 'ContentMenu', 'staff.content', ['book-edit-outline', 'book-edit']),
    MORE_TAB,
  ],
};
