import type { LocalizedText } from './localizedText';

export const CENTER_INFO_ID = 'current';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface CenterInfo extends Coordinates {
  id: string;
  name: string;
  /** E.164. */
  phone: string;
  website: string;
  addressText: LocalizedText;
}
