import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useIsAppActive } from '../useIsAppActive';
import { useServices } from '../useServices';

/** Holds the screen at full brightness while `isEnabled` and the calling screen is in front. */
export function useFullBrightness(isEnabled: boolean): void {
  const { device } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isNeeded = isEnabled && isFocused && isAppActive;
  // Each change waits for the previous restore, or it would save full brightness as the level to restore.
  const lastRestore = useRef(Promise.resolve());

  useEffect(() => {
    if (!isNeeded) return;
    const change = lastRestore.current.then(() => device.maximizeBrightness()).catch(console.warn);
    return () => {
      lastRestore.current = change.then(restoreBrightness => restoreBrightness?.());
    };
  }, [device, isNeeded]);
}
