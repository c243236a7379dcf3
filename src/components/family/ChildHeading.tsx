import { getAgeInMonths } from '../../../domain/family/age';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectToday } from '../../store/selectors/device';
import type { FamilyChild } from '../../store/selectors/family';
import { Column, Row, Text } from '../ui';
import { AgeLevelBadge } from './AgeLevelBadge';
import { AnimalAvatar } from './AnimalAvatar';

export function ChildHeading({ child }: { child: FamilyChild }) {
  const { formatAge } = useLocalization();
  const today = useAppSelector(selectToday);
  return (
    <Row gap="lg">
      <AnimalAvatar appearance={child} size={68} />
      <Column gap="xxs" align="flex-start" isFlexible>
        <Text preset="section">{child.name}</Text>
        <Text preset="detail" isMuted>
          {formatAge(getAgeInMonths(child.birthDate, today))}
        </Text>
        <AgeLevelBadge birthDate={child.birthDate} />
      </Column>
    </Row>
  );
}
