import { programsListener } from '../../store/slices/centerSlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';

/** Returns the live programs, or null until they have loaded. */
export function usePrograms() {
  useListener(programsListener);
  return useAppSelector(state => state.center.programs);
}
