import { sum } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { computeAverageStars, STAR_VALUES, type StarCounts } from '../../../domain/review/review';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, radii } from '../../theme';
import { Column, Icon, Row, Text } from '../ui';

interface Props {
  label: string;
  counts: StarCounts;
}

export function StarSummary({ label, counts }: Props) {
  const { t, formatDecimal } = useLocalization();
  const ratingCount = sum(counts);

  return (
    <Row gap="lg">
      <Column gap="none" style={styles.average}>
        <Text preset="label">{label}</Text>
        <Row gap="xs">
          <Text preset="pageTitle">{formatDecimal(computeAverageStars(counts) ?? 0)}</Text>
          <Icon name="star" size={26} color={colors.star} />
        </Row>
        <Text preset="caption" isMuted>
          {t('teacher.ratingCount', { count: ratingCount })}
        </Text>
      </Column>
      <Column gap="none" isFlexible>
        {[...STAR_VALUES].reverse().map(stars => {
          const count = counts[stars - 1] ?? 0;
          return (
            <Row
              key={stars}
              gap="sm"
              accessible
              role="img"
              aria-label={`${t('review.stars', { count: stars })}: ${count}`}
            >
              <Text preset="caption">{`${stars}★`}</Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / ratingCount}%` }]} />
              </View>
              <Text preset="caption" isMuted style={styles.count}>
                {count}
              </Text>
            </Row>
          );
        })}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  average: { minWidth: '34%' },
  track: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.fill },
  bar: { height: 6, borderRadius: radii.round, backgroundColor: colors.star },
  count: { minWidth: 22 },
});
