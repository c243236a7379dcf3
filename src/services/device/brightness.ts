import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';

/** On Android the previous level is -1, which returns the window to the system's brightness. */
export async function maximizeBrightness(): Promise<() => void> {
  const previousLevel = await getBrightnessLevel();
  await setBrightnessLevel(1);
  return () => void setBrightnessLevel(previousLevel);
}
