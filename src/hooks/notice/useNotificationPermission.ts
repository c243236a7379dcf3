import { reminderSlice } from '../../store/slices/reminderSlice';
import { useAppStore } from '../useAppSelector';
import { useServices } from '../useServices';

/** Returns a function that asks for permission to notify, the first time that it is called on this phone. */
export function useNotificationPermission(): () => void {
  const { notifier } = useServices();
  const store = useAppStore();

  return () => {
    if (!notifier || store.getState().reminder.hasAskedPermission) return;
    store.dispatch(reminderSlice.setFields({ hasAskedPermission: true }));
    notifier.requestPermission().catch(console.warn);
  };
}
