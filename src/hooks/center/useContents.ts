import { contentsListener } from '../../store/slices/centerSlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';

/** Returns the live philosophy and age level descriptions, or null until they have loaded. */
export function useContents() {
  useListener(contentsListener);
  return useAppSelector(state => state.center.contents);
}
