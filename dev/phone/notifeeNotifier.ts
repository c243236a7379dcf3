import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';
import type { Notifier } from '../../src/services/notifier';

// Notifee rejects a trigger that is not in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

export const notifeeNotifier: Notifier = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async scheduleReminder(bookingId, at, text) {
    const channelId = await notifee.createChannel({ id: 'reminders', name: 'Reminders' });
    await notifee.createTriggerNotification(
      {
        id: bookingId,
        ...text,
        android: { channelId, smallIcon: 'doira_monochrome', pressAction: { id: 'default' } },
      },
      { type: TriggerType.TIMESTAMP, timestamp: Math.max(at, Date.now() + MIN_TRIGGER_DELAY_MS) },
    );
  },

  cancel: bookingId => notifee.cancelNotification(bookingId),
};
