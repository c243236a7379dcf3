import { getBrightnessLevel, setBrightnessLevel } from '@adrianso/react-native-device-brightness';
import { Platform } from 'react-native';

/** Removes the window's override, so that the system's brightness applies again. */
const ANDROID_SYSTEM_LEVEL = -1;

/** Android overrides the brightness of the app's window. iOS changes that of the whole device. */
export async function maximizeBrightness(): Promise<() => void> {
  const previousLevel =
    Platform.OS === 'android' ? ANDROID_SYSTEM_LEVEL : await getBrightnessLevel();
  await setBrightnessLevel(1);
  return () => void setBrightnessLevel(previousLevel);
}
