import { centerInfoListener } from '../../store/slices/centerSlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';

/** Returns the live center info: undefined until loaded, null if staff have not entered it. */
export function useCenterInfo() {
  useListener(centerInfoListener);
  return useAppSelector(({ center }) => (center.isInfoLoaded ? center.info : undefined));
}
