import { useEffect } from 'react';
import { REMINDER_LEAD_MS } from '../../../domain/notice/notice';
import { formatCenterTime } from '../../../domain/time';
import { selectUpcomingBookings } from '../../store/selectors/booking';
import { selectNow } from '../../store/selectors/device';
import { reminderSlice } from '../../store/slices/reminderSlice';
import { useAppSelector, useAppStore } from '../useAppSelector';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';

/** Keeps one notifier reminder per confirmed booking. After sign-out there are no bookings, so all are cancelled. */
export function useDeviceReminders(): void {
  const { notifier } = useServices();
  const { t } = useLocalization();
  const store = useAppStore();
  const bookings = useAppSelector(state => notifier && selectUpcomingBookings(state));

  useEffect(() => {
    if (!notifier || !bookings) return;
    const state = store.getState();
    const previousTimes = state.reminder.scheduledTimes;
    const scheduledTimes: typeof previousTimes = {};

    for (const { id, start, title, child, pendingAction } of bookings) {
      if (pendingAction || start <= selectNow(state)) continue;
      const remindAt = start - REMINDER_LEAD_MS;
      scheduledTimes[id] = remindAt;
      if (previousTimes[id] === remindAt) continue;
      const body = t('notice.deviceReminder', { name: child.name, time: formatCenterTime(start) });
      notifier.scheduleReminder(id, remindAt, { title, body }).catch(console.warn);
    }
    for (const id of Object.keys(previousTimes)) {
      if (!(id in scheduledTimes)) notifier.cancel(id).catch(console.warn);
    }
    store.dispatch(reminderSlice.setFields({ scheduledTimes }));
  }, [notifier, bookings, store, t]);
}
