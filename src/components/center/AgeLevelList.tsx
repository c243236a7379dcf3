import { getContentBody, type Content } from '../../../domain/center/content';
import { pickText } from '../../../domain/center/localizedText';
import { findAgeLevel, type AgeLevel } from '../../../domain/family/age';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectToday } from '../../store/selectors/device';
import { selectChildren } from '../../store/selectors/family';
import { selectAppView } from '../../store/selectors/role';
import { Card, Column, Text } from '../ui';
import { AgeLevelRow } from './AgeLevelRow';

interface Props {
  ageLevels: readonly AgeLevel[];
  contents: readonly Content[];
}

export function AgeLevelList({ ageLevels, contents }: Props) {
  const { t, language } = useLocalization();
  const today = useAppSelector(selectToday);
  const familyChildren = useAppSelector(state =>
    selectAppView(state) === 'parent' ? selectChildren(state) : null,
  );
  const findChildren = (level: AgeLevel) =>
    (familyChildren ?? []).filter(
      child => findAgeLevel(ageLevels, child.birthDate, today) === level,
    );

  return (
    <Card gap="none">
      {ageLevels.length === 0 && <Text isMuted>{t('center.noAgeLevels')}</Text>}
      <Column role="list" gap="none">
        {ageLevels.map((level, index) => (
          <AgeLevelRow
            key={level.id}
            level={level}
            description={pickText(getContentBody(contents, level.id), language)}
            familyChildren={findChildren(level)}
            isLast={index === ageLevels.length - 1}
          />
        ))}
      </Column>
    </Card>
  );
}
