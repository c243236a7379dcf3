import { useIsFocused } from '@react-navigation/native';
import { selectIsOffline } from '../../store/selectors/device';
import { useAppSelector } from '../useAppSelector';
import { useIsAppActive } from '../useIsAppActive';

/** True while the screen is visible and the server is reachable. A screen stays mounted behind another tab. */
export function useCanMarkRead(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useAppSelector(selectIsOffline);
  return isFocused && isAppActive && !isOffline;
}
