import type { ClassSession } from '../../../domain/schedule/session';
import { selectSession } from '../../store/selectors/schedule';
import { sessionListener } from '../../store/slices/scheduleSlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';

/** Returns the live class: undefined until it has loaded, null if it does not exist. */
export function useSession(sessionId: string): ClassSession | null | undefined {
  useListener(sessionListener, sessionId);
  return useAppSelector(state => selectSession(state, sessionId));
}
