import { StyleSheet, View } from 'react-native';
import type { Month } from '../../../domain/time';
import { useLocalization } from '../../hooks/useLocalization';
import { LIMITED_FONT_SCALE, colors, radii, space } from '../../theme';
import { Row, Text, Touchable } from '../ui';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;

interface Props {
  months: readonly Month[];
  totals: Partial<Record<Month, number>>;
  selectedMonth: Month;
  onSelect: (month: Month) => void;
}

export function EarningsChart({ months, totals, selectedMonth, onSelect }: Props) {
  const { t, formatMonth, formatShortMonth, formatMoney } = useLocalization();
  const maxTotal = Math.max(1, ...months.map(month => totals[month] ?? 0));

  return (
    <Row role="radiogroup" aria-label={t('teacher.earnings')} gap="xs" align="stretch">
      {months.map(month => {
        const total = totals[month] ?? 0;
        const isSelected = month === selectedMonth;
        const height = Math.max(MIN_BAR_HEIGHT, (total / maxTotal) * MAX_BAR_HEIGHT);
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={isSelected}
            label={`${formatMonth(month)}, ${formatMoney(total)}`}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            <View style={styles.track}>
              <View style={[styles.bar, { height }, isSelected && styles.selectedBar]} />
            </View>
            <Text
              preset={isSelected ? 'captionStrong' : 'caption'}
              isMuted={!isSelected}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              isCentered
            >
              {formatShortMonth(month)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.xs },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: space.xs },
  bar: { borderRadius: radii.tile, backgroundColor: colors.brandWash },
  selectedBar: { backgroundColor: colors.accent },
});
