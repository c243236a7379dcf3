import type { ParseKeys } from 'i18next';
import type { IconName } from '../components/ui';
import type { StackRoutes, TabName } from './routes';

export interface TabDefinition {
  name: TabName;
  rootScreen: keyof StackRoutes;
  labelKey: ParseKeys;
  icon: IconName;
  focusedIcon: IconName;
}

export const PARENT_TABS: readonly TabDefinition[] = [
  {
    name: 'ScheduleTab',
    rootScreen: 'Schedule',
    labelKey: 'schedule.title',
    icon: 'calendar-month-outline',
    focusedIcon: 'calendar-month',
  },
  {
    name: 'ChildrenTab',
    rootScreen: 'Family',
    labelKey: 'family.title',
    icon: 'emoticon-happy-outline',
    focusedIcon: 'emoticon-happy',
  },
  {
    name: 'PassTab',
    rootScreen: 'Pass',
    labelKey: 'pass.title',
    icon: 'qrcode',
    focusedIcon: 'qrcode',
  },
  {
    name: 'MembershipTab',
    rootScreen: 'Membership',
    labelKey: 'membership.title',
    icon: 'ticket-confirmation-outline',
    focusedIcon: 'ticket-confirmation',
  },
  {
    name: 'MoreTab',
    rootScreen: 'More',
    labelKey: 'more.title',
    icon: 'dots-horizontal-circle-outline',
    focusedIcon: 'dots-horizontal-circle',
  },
];
