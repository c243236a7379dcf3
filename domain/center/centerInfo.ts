import type { Language } from '../language';
import { pickText, type LocalizedText } from './localizedText';

export const CENTER_INFO_ID = 'current';
export const MAX_ADDRESS_LENGTH = 300;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface CenterInfo extends Coordinates {
  id: string;
  name: string;
  /** E.164. */
  phone: string;
  /** Empty if the center has none. */
  website: string;
  addressText: LocalizedText;
}

/** The link opens the Google Maps app where it is installed, and a browser elsewhere. */
export function createMapUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`;
}

export function formatSharedLocation(info: CenterInfo, language: Language): string {
  const address = pickText(info.addressText, language);
  return [info.name, address, createMapUrl(info)].join('\n');
}
