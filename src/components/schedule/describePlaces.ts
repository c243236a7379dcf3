import type { TFunction } from 'i18next';
import {
  countFreePlaces,
  type ClassSession,
} from '../../../domain/schedule/session';
import { tones, type ColorSet } from '../../theme';

const FEW_PLACES_COUNT = 3;

export function describePlaces(
  session: ClassSession,
  t: TFunction,
): { label: string; colorSet: ColorSet } {
  const count = countFreePlaces(session);
  if (count === 0) return { label: t('schedule.full'), colorSet: tones.danger };
  return {
    label: t('schedule.placesLeft', { count }),
    colorSet: count <= FEW_PLACES_COUNT ? tones.warning : tones.success,
  };
}
