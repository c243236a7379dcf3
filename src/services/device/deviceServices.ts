import type { ComponentType } from 'react';
import type { Language } from '../../../domain/language';
import type { Day } from '../../../domain/time';
import type { Unsubscribe } from '../watch';
import type { GetPosition, MapPinProps, VideoPlayerProps } from './centerServiceTypes';
import type { PickedFile } from './pickedFile';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DatePickerProps {
  label: string;
  value: Day;
  minDay?: Day;
  maxDay?: Day;
  language: Language;
  onChange: (day: Day) => void;
  /** Called by a picker that is a dialog when it closes. An inline picker never calls it. */
  onClose: () => void;
}

export interface QrScannerProps {
  onScan: (text: string) => void;
}

/** What the app needs from the device that it runs on. */
export interface DeviceServices {
  storage: KeyValueStorage;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  watchConnectivity(onChange: (hasNetwork: boolean) => void): Unsubscribe;
  /** Resolves to a function that restores the previous brightness. */
  maximizeBrightness(): Promise<() => void>;
  /** Rendered while the picker is open. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Opens `url` outside the app. Rejects if nothing on the device can. */
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  getPosition: GetPosition;
  MapPin: ComponentType<MapPinProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Fills its parent, and stays transparent without the camera permission. */
  QrScanner: ComponentType<QrScannerProps>;
}
