import { StyleSheet, View } from 'react-native';
import type { AgeLevel } from '../../../domain/family/age';
import { useLocalization } from '../../hooks/useLocalization';
import type { FamilyChild } from '../../store/selectors/family';
import { colors, space, tones } from '../../theme';
import { ChildBadge } from '../family/ChildBadge';
import { Column, IconDisc, Row, Text } from '../ui';

const MARKED_COLORS = { ...tones.brand, ink: colors.onBrand, wash: colors.brand };

interface Props {
  level: AgeLevel;
  description: string;
  /** The family's children who are in this level today. */
  familyChildren: readonly FamilyChild[];
  isLast: boolean;
}

export function AgeLevelRow({ level, description, familyChildren, isLast }: Props) {
  const { t, formatAgeRange } = useLocalization();
  const isMarked = familyChildren.length > 0;
  return (
    <Row role="listitem" align="stretch">
      <Column gap="none" align="center">
        <IconDisc
          name={isMarked ? 'heart' : 'sprout-outline'}
          size={32}
          colorSet={isMarked ? MARKED_COLORS : tones.brand}
        />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column gap="xs" isFlexible style={[styles.details, !isLast && styles.spaced]}>
        <Row gap="none" align="baseline" isWrapping style={styles.heading}>
          <Text preset="cardTitle">{t('family.ageLevel', { label: level.label })}</Text>
          <Text preset="caption" isMuted>
            {formatAgeRange(level)}
          </Text>
        </Row>
        {isMarked && (
          <Row gap="xs" isWrapping>
            {familyChildren.map(child => (
              <ChildBadge key={child.id} child={child} />
            ))}
          </Row>
        )}
        {description !== '' && (
          <Text preset="detail" isMuted>
            {description}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, backgroundColor: colors.brandWash },
  details: { paddingTop: space.xs },
  spaced: { paddingBottom: space.lg },
  heading: { justifyContent: 'space-between', columnGap: space.sm },
});
