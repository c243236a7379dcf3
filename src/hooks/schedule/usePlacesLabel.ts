import { countFreePlaces, type ClassSession } from '../../../domain/schedule/session';
import { selectNow } from '../../store/selectors/device';
import { tones, type ColorSet } from '../../theme';
import { useAppSelector } from '../useAppSelector';
import { useLocalization } from '../useLocalization';

const FEW_PLACES_COUNT = 3;

export function usePlacesLabel(session: ClassSession): { label: string; colorSet: ColorSet } {
  const { t } = useLocalization();
  const count = useAppSelector(state => countFreePlaces(session, selectNow(state)));
  if (count === 0) return { label: t('schedule.full'), colorSet: tones.danger };
  return {
    label: t('schedule.placesLeft', { count }),
    colorSet: count <= FEW_PLACES_COUNT ? tones.warning : tones.success,
  };
}
