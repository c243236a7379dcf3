import type { Notice } from '../../../domain/notice/notice';
import type { Localization } from '../../hooks/useLocalization';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

export const NOTICE_STYLES: Record<Notice['kind'], { icon: IconName; tone: Tone }> = {
  reminder: { icon: 'alarm', tone: 'brand' },
  class_cancelled: { icon: 'calendar-remove-outline', tone: 'danger' },
  booking_cancelled: { icon: 'calendar-remove-outline', tone: 'danger' },
  booking_refused: { icon: 'calendar-alert-outline', tone: 'danger' },
  booking_released: { icon: 'calendar-remove-outline', tone: 'warning' },
  class_moved: { icon: 'calendar-arrow-right', tone: 'info' },
  teacher_changed: { icon: 'account-switch-outline', tone: 'info' },
  week_skipped: { icon: 'calendar-minus-outline', tone: 'warning' },
  waitlist_booked: { icon: 'calendar-check-outline', tone: 'success' },
  place_open: { icon: 'seat-outline', tone: 'success' },
  waitlist_removed: { icon: 'timer-sand-empty', tone: 'warning' },
  renewal_needed: { icon: 'autorenew', tone: 'warning' },
  membership_low: { icon: 'ticket-confirmation-outline', tone: 'warning' },
  membership_ending: { icon: 'timer-sand', tone: 'warning' },
  payment_received: { icon: 'cash-check', tone: 'success' },
  payment_refunded: { icon: 'cash-refund', tone: 'info' },
  request_answered: { icon: 'face-agent', tone: 'info' },
};

/** Returns the sentence that follows a notice's title. */
export function describeNotice(
  notice: Notice,
  { t, formatDate, formatMoney }: Localization,
): string {
  switch (notice.kind) {
    case 'booking_refused':
    case 'week_skipped':
    case 'waitlist_removed':
      return t(`booking.ineligibility.${notice.reason}`);
    case 'teacher_changed':
      return t('notice.details.teacher_changed', { name: notice.teacherName });
    case 'membership_low':
      return t('membership.classesLeft', { count: notice.remaining });
    case 'membership_ending':
      return t('membership.validUntil', { date: formatDate(notice.validTo) });
    case 'payment_received':
    case 'payment_refunded':
      return `${notice.packageTitle} · ${formatMoney(notice.amount)}`;
    case 'request_answered':
      return notice.staffNote || notice.packageTitle;
    default:
      return t(`notice.details.${notice.kind}`);
  }
}
