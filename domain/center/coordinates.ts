import { getDistance, isSexagesimal, isValidCoordinate, sexagesimalToDecimal } from 'geolib';
import type { Coordinates } from './centerInfo';

const METERS_PER_KM = 1000;

// Both numbers need a fraction, or the lone latitude "41,31" would parse as a pair.
const DECIMAL_PAIR_PATTERN = /^\(?(-?\d+[.,]\d+)°? ?N?[\s,;]+(-?\d+[.,]\d+)°? ?E?\)?$/;
const SEXAGESIMAL_PAIR_PATTERN = /^(.+[NS])[\s,;]+(.+[EW])$/;

function parseDegrees(text: string): number {
  const normalizedText = text.replace(',', '.');
  return isSexagesimal(normalizedText)
    ? sexagesimalToDecimal(normalizedText)
    : Number(normalizedText);
}

/** Parses a typed or pasted pair, latitude first. Returns null if `text` is not a point on Earth. */
export function parseCoordinates(text: string): Coordinates | null {
  const pair = text.trim();
  const [, latText, lngText] =
    DECIMAL_PAIR_PATTERN.exec(pair) ?? SEXAGESIMAL_PAIR_PATTERN.exec(pair) ?? [];
  if (!latText || !lngText) return null;

  const coordinates = { lat: parseDegrees(latText), lng: parseDegrees(lngText) };
  return isValidCoordinate(coordinates) ? coordinates : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

/** The straight line in whole kilometers, because a phone may report only an approximate position. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return Math.round(getDistance(from, to) / METERS_PER_KM);
}
