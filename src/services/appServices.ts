import type { DeviceServices } from './device/deviceServices';
import type { Backend } from './firebase/backend';
import type { Notifier } from './notifier';

export interface AppServices {
  backend: Backend;
  device: DeviceServices;
  /** Without one, the app asks for no permission and shows reminders only in its inbox. */
  notifier?: Notifier;
}
