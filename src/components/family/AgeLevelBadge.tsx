import { findAgeLevel } from '../../../domain/family/age';
import type { Day } from '../../../domain/time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectToday } from '../../store/selectors/device';
import { tones } from '../../theme';
import { Badge } from '../ui';

export function AgeLevelBadge({ birthDate }: { birthDate: Day }) {
  const { t } = useLocalization();
  const today = useAppSelector(selectToday);
  const ageLevels = useAppSelector(state => state.schedule.ageLevels);
  if (!ageLevels) return null;

  const level = findAgeLevel(ageLevels, birthDate, today);
  return level ? (
    <Badge
      icon="sprout-outline"
      colorSet={tones.info}
      label={t('family.ageLevel', { label: level.label })}
    />
  ) : (
    <Badge colorSet={tones.warning} label={t('family.noAgeLevel')} />
  );
}
